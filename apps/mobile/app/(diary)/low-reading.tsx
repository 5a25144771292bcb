export { LowReadingEditor as default } from '@/features/readings/LowReadingForm';
