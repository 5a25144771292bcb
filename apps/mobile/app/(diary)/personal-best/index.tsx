export { PersonalBestScreen as default } from '@/features/zones/PersonalBestScreen';
