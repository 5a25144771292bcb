export { AllergensScreen as default } from '@/features/pollen/AllergensScreen';
