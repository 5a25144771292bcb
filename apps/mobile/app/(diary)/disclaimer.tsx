export { DisclaimerScreen as default } from '@/features/welcome/DisclaimerScreen';
