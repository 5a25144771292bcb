export { PairScreen as default } from '@/features/devices/PairScreen';
