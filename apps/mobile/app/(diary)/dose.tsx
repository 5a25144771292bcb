export { DoseEditor as default } from '@/features/doses/DoseForm';
