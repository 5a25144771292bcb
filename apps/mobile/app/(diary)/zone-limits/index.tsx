export { ZoneLimitsScreen as default } from '@/features/zones/ZoneLimitsScreen';
