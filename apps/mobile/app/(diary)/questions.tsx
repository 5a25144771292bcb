export { QuestionsForm as default } from '@/features/export/QuestionsForm';
