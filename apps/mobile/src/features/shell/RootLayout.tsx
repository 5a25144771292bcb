import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { ConfirmHost } from '@/ui/confirm';
import { startUp } from '../diary/diaries';
import { ReminderService } from '../reminders/ReminderService';
import { ShownReminders } from '../reminders/ShownReminders';
import { Appearance } from './Appearance';
import { queryClient } from './queryClient';

export function RootLayout() {
  useEffect(() => void startUp(), []);
  return (
    <QueryClientProvider client={queryClient}>
      <Appearance>
        <ReminderService />
        <ShownReminders />
        <Stack screenOptions={{ headerShown: false }} />
        <ConfirmHost />
      </Appearance>
    </QueryClientProvider>
  );
}
