export { ProfileForm as default } from '@/features/settings/ProfileForm';
