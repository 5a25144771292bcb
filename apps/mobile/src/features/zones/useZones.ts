import { loadZones } from '@asthma-diary/client/diary/entries';
import { useDiaryQuery } from '../diary/useDiary';

export const useZones = () => useDiaryQuery(['zones'], ({ store, personId }) => loadZones(store, personId));
