import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { ConfirmHost } from '@/ui/confirm';
import { startUp } from '../diary/diaries';
import { ReminderService } from '../reminders/ReminderService';
import { ShownReminders } from '../reminders/ShownReminders';
import { Appearance } from './Appearance';
import { queryClient } from './queryClient';

// Before the first render, so that the database opens on its own thread meanwhile.
void startUp();

export function RootLayout() {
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
