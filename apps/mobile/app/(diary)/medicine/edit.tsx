export { MedicineEditor as default } from '@/features/medicines/form/MedicineForm';
