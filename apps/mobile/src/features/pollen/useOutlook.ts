import { loadOutlook } from '@asthma-diary/client/pollen/outlook';
import type { Place } from '@asthma-diary/core/pollen/place';
import { useNow } from '@/ui/clock';
import { useDiaryQuery } from '../diary/useDiary';

/** The answer names its place, since the last one stays up while another place's is read. */
export const useOutlook = (place: Place) =>
  useDiaryQuery(['pollen', place, useNow()], async ({ store, personId }) => ({
    place,
    ...(await loadOutlook(store, personId, place)),
  }));
