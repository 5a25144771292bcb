export { PlanEditor as default } from '@/features/plan/PlanForm';
