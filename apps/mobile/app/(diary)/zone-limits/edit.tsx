export { ZoneLimitsEditor as default } from '@/features/zones/ZoneLimitsForm';
