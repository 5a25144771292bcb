export { ReminderEditor as default } from '@/features/reminders/ReminderForm';
