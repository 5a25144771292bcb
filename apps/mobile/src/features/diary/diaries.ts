/** Opens the diary at start, and keeps the screens' queries and the server in step with it. */

import { createAccounts } from '@asthma-diary/client/account/accounts';
import { createRequest } from '@asthma-diary/client/api/request';
import { createDiaries, type DiaryState, type Platform } from '@asthma-diary/client/diary/openDiary';
import { createFileServer } from '@asthma-diary/client/files/fileServer';
import { CURSOR_NOTE } from '@asthma-diary/client/sync/exchange';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { create, useStore } from 'zustand';
import { databases } from '@/platform/database';
import { removeHandedOverFiles } from '@/platform/handOver';
import { keepAppOffline } from '@/platform/offline';
import { onConnectionChange, serverUrl } from '@/platform/server';
import { removeShownFiles } from '@/platform/shownFiles';
import { claimStorage } from '@/platform/storage';
import { followTimeZone } from '@/platform/timeZone';
import { checksum, sendTransfer } from '@/platform/transfer';
import { vault } from '@/platform/vault';
import { setPreferences, usePreferences } from '../shell/preferences';
import { queryClient } from '../shell/queryClient';

export const DIARY_QUERIES = 'diary';

/** For calls that need no sign-in. */
export const request = createRequest(serverUrl, (url, init) => fetch(url, init));

const platform: Platform = {
  databases,
  vault,
  request,
  fileServer: createFileServer(serverUrl, sendTransfer, checksum),
  random: Math.random,
  surroundings: () => ({
    now: () => Date.now(),
    newId: randomUUID,
    installationId: usePreferences.getState().installationId,
  }),
};

export const diaries = createDiaries(platform);
export const accounts = createAccounts(diaries, platform);

/** A first read that is under way is cancelled too: invalidating alone would let its older answer stand. */
function refreshScreens(): void {
  void queryClient.cancelQueries({ queryKey: [DIARY_QUERIES] });
  void queryClient.invalidateQueries({ queryKey: [DIARY_QUERIES] });
}

const storeOf = (diary: DiaryState) => (diary.status === 'open' ? diary.store : undefined);

diaries.state.subscribe((diary, previous) => {
  if (storeOf(diary) === storeOf(previous)) return;
  queryClient.removeQueries({ queryKey: [DIARY_QUERIES] });
  removeHandedOverFiles();
  removeShownFiles();
  storeOf(diary)?.subscribe((changed) => {
    if ([...changed].some((name) => name !== CURSOR_NOTE)) refreshScreens();
  });
});

export const useOpenDiary = (): DiaryState => useStore(diaries.state);

export const useStartUp = create<'starting' | 'waitingForOtherTab' | 'noStorage' | 'started'>(
  () => 'starting',
);

export async function startUp(): Promise<void> {
  try {
    await usePreferences.persist.rehydrate();
    await claimStorage(() => useStartUp.setState('waitingForOtherTab'));
    void keepAppOffline();
    // The other tab may have changed them while this one waited. Writing them keeps a new installation id.
    await usePreferences.persist.rehydrate();
    setPreferences({});
    await diaries.resume();
  } catch {
    return useStartUp.setState('noStorage');
  }
  const sync = () => void diaries.opened()?.sync?.syncNow();
  followTimeZone();
  onConnectionChange(sync);
  AppState.addEventListener('change', sync);
  useStartUp.setState('started');
}
