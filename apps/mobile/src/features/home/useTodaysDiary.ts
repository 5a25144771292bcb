import { loadToday } from '@asthma-diary/client/diary/today';
import { useNow } from '@/ui/clock';
import { useDiaryQuery } from '../diary/useDiary';

/** Kept fresh behind a form, so that Home comes back with what was saved. */
export const useTodaysDiary = () =>
  useDiaryQuery(['today', useNow()], ({ store, personId }) => loadToday(store, personId), {
    keptFresh: true,
  });
