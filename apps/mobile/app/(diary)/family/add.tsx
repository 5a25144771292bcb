export { AddPersonForm as default } from '@/features/family/AddPersonForm';
