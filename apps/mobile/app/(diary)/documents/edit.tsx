export { DocumentEditor as default } from '@/features/documents/DocumentForm';
