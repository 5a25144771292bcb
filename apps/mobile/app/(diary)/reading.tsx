export { ReadingEditor as default } from '@/features/readings/ReadingForm';
