/** Everything under `app/(diary)` can count on an open diary with a person in it. */

import type { OpenedDiary } from '@asthma-diary/client/diary/openDiary';
import { Redirect, Stack } from 'expo-router';
import { useMemo } from 'react';
import { ScreenOwner } from '../family/ScreenOwner';
import { usePeople } from '../family/usePeople';
import { PollenService } from '../pollen/PollenService';
import { PremiumService } from '../premium/PremiumService';
import { ReminderResponses } from '../reminders/ReminderService';
import { OnboardingScreen } from '../welcome/OnboardingScreen';
import { DiaryFailed } from './DiaryFailed';
import { useOpenDiary } from './diaries';
import { StartUpGate } from './StartUpGate';
import { DiaryContext } from './useDiary';

function PersonsDiary({ opened }: { opened: OpenedDiary }) {
  const { store, name, signIn } = opened;
  const { open: person, isPending, failure } = usePeople();
  const diary = useMemo(
    () => person && { store, person, personId: person.id, isSample: name === 'sample' },
    [store, person, name],
  );
  if (isPending) return null;
  if (failure) return <DiaryFailed error={failure} />;
  // An account's first person has the account's id, so that two devices never begin two.
  if (!diary) return <OnboardingScreen store={store} personId={signIn?.accountId} />;
  return (
    <DiaryContext value={diary}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => <ScreenOwner route={route.name}>{children}</ScreenOwner>}
      />
      <ReminderResponses />
      <PollenService />
      <PremiumService />
    </DiaryContext>
  );
}

function CurrentDiary() {
  const diary = useOpenDiary();
  if (diary.status === 'failed') return <DiaryFailed error={diary.error} />;
  if (diary.status === 'closed' || diary.signIn?.ended === 'signedOut') return <Redirect href="/welcome" />;
  return <PersonsDiary key={diary.name} opened={diary} />;
}

export const DiaryLayout = () => (
  <StartUpGate>
    <CurrentDiary />
  </StartUpGate>
);
