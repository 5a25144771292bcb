export { MedicineScreen as default } from '@/features/medicines/MedicineScreen';
