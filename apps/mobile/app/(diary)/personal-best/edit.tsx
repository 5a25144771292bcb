export { PersonalBestEditor as default } from '@/features/zones/PersonalBestForm';
