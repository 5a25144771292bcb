export { PlaceForm as default } from '@/features/pollen/PlaceForm';
