export { RemovePersonScreen as default } from '@/features/family/RemovePersonScreen';
