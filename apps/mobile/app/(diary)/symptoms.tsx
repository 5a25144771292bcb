export { SymptomsEditor as default } from '@/features/symptoms/SymptomsForm';
