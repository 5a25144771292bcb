import { deleteEntry } from '@asthma-diary/client/diary/entries';
import type { Entry } from '@asthma-diary/core/history/entry';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

/** The `deletion` of an entry's form. A new entry has none. */
export function useEntryDeletion(entry: Entry | undefined) {
  const { t } = useWording();
  const { store } = useDiary();
  return (
    entry && {
      title: t('diary.deleteEntry'),
      body: t('diary.deleteEntryBody'),
      remove: () => deleteEntry(store, entry),
    }
  );
}
