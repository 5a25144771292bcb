/** Opens the diary at start, and keeps the screens' queries in step with it. */

import { createDiaries, type OpenDiary } from '@asthma-diary/client/diary/openDiary';
import { randomUUID } from 'expo-crypto';
import { create, useStore } from 'zustand';
import { databases } from '@/platform/database';
import { removeHandedOverFiles } from '@/platform/handOver';
import { keepAppOffline } from '@/platform/offline';
import { claimStorage } from '@/platform/storage';
import { setPreferences, usePreferences } from '../shell/preferences';
import { queryClient } from '../shell/queryClient';

export const DIARY_QUERIES = 'diary';

export const diaries = createDiaries(databases, () => ({
  now: () => Date.now(),
  newId: randomUUID,
  installationId: usePreferences.getState().installationId,
}));

diaries.state.subscribe((diary) => {
  queryClient.removeQueries({ queryKey: [DIARY_QUERIES] });
  removeHandedOverFiles();
  setPreferences({ lastDiary: diary.status === 'closed' ? undefined : diary.name });
  if (diary.status === 'open') diary.store.subscribe(refreshScreens);
});

/** A first read that is under way is cancelled too: invalidating alone would let its older answer stand. */
export function refreshScreens(): void {
  void queryClient.cancelQueries({ queryKey: [DIARY_QUERIES] });
  void queryClient.invalidateQueries({ queryKey: [DIARY_QUERIES] });
}

export const useOpenDiary = (): OpenDiary => useStore(diaries.state);

export const useStartUp = create<'starting' | 'waitingForOtherTab' | 'noStorage' | 'started'>(
  () => 'starting',
);

export async function startUp(): Promise<void> {
  await usePreferences.persist.rehydrate();
  try {
    await claimStorage(() => useStartUp.setState('waitingForOtherTab'));
  } catch {
    return useStartUp.setState('noStorage');
  }
  void keepAppOffline();
  // The other tab may have changed them while this one waited.
  await usePreferences.persist.rehydrate();
  const { lastDiary } = usePreferences.getState();
  if (lastDiary) await diaries.open(lastDiary);
  useStartUp.setState('started');
}
