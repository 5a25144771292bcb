export { DiaryLayout as default } from '@/features/diary/DiaryLayout';
export { Crashed as ErrorBoundary } from '@/features/shell/Trouble';

// A screen opened by a link or a notification has Home behind it.
export const unstable_settings = { anchor: '(tabs)' };
