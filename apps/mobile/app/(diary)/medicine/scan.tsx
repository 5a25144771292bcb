export { ScanScreen as default } from '@/features/scanning/ScanScreen';
