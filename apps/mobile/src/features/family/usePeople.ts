import { listPeople } from '@asthma-diary/client/people/people';
import { namesOf } from '@asthma-diary/core/people/family';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWording } from '@/ui/wording';
import { DIARY_QUERIES, useOpenDiary } from '../diary/diaries';
import { setPreferences, usePreferences } from '../shell/preferences';

export function openPerson(openPersonId: string): void {
  if (openPersonId !== usePreferences.getState().openPersonId) setPreferences({ openPersonId });
}

/** Works outside the diary's screens too. `names` is empty while there is one person. */
export function usePeople() {
  const { t } = useWording();
  const diary = useOpenDiary();
  const store = diary.status === 'open' ? diary.store : undefined;
  const query = useQuery({
    queryKey: [DIARY_QUERIES, 'people', Boolean(store)],
    queryFn: () => (store ? listPeople(store) : []),
  });
  const { data, isPending, isLoadingError, error } = query;
  const openId = usePreferences(({ openPersonId }) => openPersonId);
  return useMemo(() => {
    const people = data ?? [];
    const open = people.find(({ id }) => id === openId) ?? people[0];
    return {
      people,
      open,
      names: namesOf(people, t),
      isPending,
      failure: isLoadingError ? error : undefined,
    };
  }, [data, openId, t, isPending, isLoadingError, error]);
}
