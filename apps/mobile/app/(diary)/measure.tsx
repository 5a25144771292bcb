export { MeasureScreen as default } from '@/features/devices/MeasureScreen';
