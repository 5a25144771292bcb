import type { Store } from '@asthma-diary/client/store/store';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { createContext, useContext, useEffect, useEffectEvent } from 'react';
import { queryClient } from '../shell/queryClient';
import { DIARY_QUERIES } from './diaries';

export interface Diary {
  store: Store;
  person: DiaryRecord<'person'>;
  personId: string;
  isSample: boolean;
}

export const DiaryContext = createContext<Diary | undefined>(undefined);

export function useDiary(): Diary {
  const diary = useContext(DiaryContext);
  if (!diary) throw new Error('This screen belongs under app/(diary)');
  return diary;
}

/**
 * Reads from the open diary, and again after every write. `key` names all that `load` uses. A screen in the
 * background reads only once it is in front again, so saving costs the same however many are open, unless
 * it is to be `keptFresh`.
 */
export function useDiaryQuery<Data>(
  key: unknown[],
  load: (diary: Diary) => Promise<Data>,
  { keptFresh = false } = {},
) {
  const diary = useDiary();
  const navigation = useNavigation();
  const queryKey = [DIARY_QUERIES, diary.personId, ...key];
  const queryFn = () => load(diary);
  // Not `useIsFocused`, which would draw the whole screen anew on leaving it and on coming back.
  const catchUp = useEffectEvent(() => void queryClient.prefetchQuery({ queryKey, queryFn }));
  useEffect(() => navigation.addListener('focus', () => catchUp()), [navigation]);
  return useQuery({
    queryKey,
    queryFn,
    enabled: () => keptFresh || navigation.isFocused(),
    // While the key changes the old answer stays up, unless it was another person's.
    placeholderData: (previous, query) =>
      query?.queryKey[1] === diary.personId ? keepPreviousData(previous) : undefined,
    gcTime: 60_000,
  });
}

/** For forms: reads once, afresh, so that nothing changes under the person's hands. */
export function useSnapshot<Data>(key: unknown[], load: (diary: Diary) => Promise<Data>, enabled = true) {
  const diary = useDiary();
  return useQuery({
    queryKey: ['snapshot', diary.personId, ...key],
    queryFn: () => load(diary),
    enabled,
    gcTime: 0,
  });
}
