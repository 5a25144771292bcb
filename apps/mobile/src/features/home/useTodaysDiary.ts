import { loadToday } from '@asthma-diary/client/diary/today';
import { useNow } from '@/ui/clock';
import { useDiaryQuery } from '../diary/useDiary';

export const useTodaysDiary = () =>
  useDiaryQuery(['today', useNow()], ({ store, personId }) => loadToday(store, personId));
