export { RefusedScreen as default } from '@/features/sync/RefusedScreen';
