export { AttackEditor as default } from '@/features/attacks/AttackForm';
