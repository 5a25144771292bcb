export { PollenScreen as default } from '@/features/pollen/PollenScreen';
