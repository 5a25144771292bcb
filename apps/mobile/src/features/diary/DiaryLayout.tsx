/** Everything under `app/(diary)` can count on an open diary with a person in it. */
import type { DiaryName } from '@asthma-diary/client/diary/openDiary';
import type { Store } from '@asthma-diary/client/store/store';
import { useQuery } from '@tanstack/react-query';
import { Redirect, Stack } from 'expo-router';
import { useMemo } from 'react';
import { OnboardingScreen } from '../welcome/OnboardingScreen';
import { DiaryFailed } from './DiaryFailed';
import { DIARY_QUERIES, useOpenDiary } from './diaries';
import { StartUpGate } from './StartUpGate';
import { DiaryContext } from './useDiary';

function PersonsDiary({ name, store }: { name: DiaryName; store: Store }) {
  const people = useQuery({ queryKey: [DIARY_QUERIES, 'people'], queryFn: () => store.list('person') });
  const person = people.data?.[0];
  const diary = useMemo(
    () => person && { store, person, personId: person.id, isSample: name === 'sample' },
    [store, person, name],
  );
  if (people.isPending) return null;
  if (people.isLoadingError) return <DiaryFailed name={name} error={people.error} />;
  if (!diary) return <OnboardingScreen store={store} />;
  return (
    <DiaryContext value={diary}>
      <Stack screenOptions={{ headerShown: false }} />
    </DiaryContext>
  );
}

function OpenedDiary() {
  const diary = useOpenDiary();
  if (diary.status === 'closed') return <Redirect href="/welcome" />;
  if (diary.status === 'failed') return <DiaryFailed name={diary.name} error={diary.error} />;
  return <PersonsDiary key={diary.name} name={diary.name} store={diary.store} />;
}

export const DiaryLayout = () => (
  <StartUpGate>
    <OpenedDiary />
  </StartUpGate>
);
