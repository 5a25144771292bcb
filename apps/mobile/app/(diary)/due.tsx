export { DueScreen as default } from '@/features/doses/DueScreen';
