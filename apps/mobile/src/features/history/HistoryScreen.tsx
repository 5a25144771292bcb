import { loadEntryContext, loadHistoryPage } from '@asthma-diary/client/diary/entries';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useMemo } from 'react';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { DIARY_QUERIES } from '../diary/diaries';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { EntryList } from './EntryList';

export function HistoryScreen() {
  const { t } = useWording();
  const { store, personId } = useDiary();
  const context = useDiaryQuery(['entry-context'], () => loadEntryContext(store, personId));
  const history = useInfiniteQuery({
    queryKey: [DIARY_QUERIES, personId, 'history'],
    queryFn: ({ pageParam }) => loadHistoryPage(store, personId, pageParam ?? undefined),
    initialPageParam: null as LocalDate | null,
    getNextPageParam: (page) => page.continuesAt,
    subscribed: useIsFocused(),
    gcTime: 60_000,
  });
  const entries = useMemo(() => history.data?.pages.flatMap((page) => page.entries), [history.data]);

  return (
    <Screen list title={t('diary.history')}>
      <Loaded query={context}>
        {(context) => (
          <Loaded query={{ data: entries, isError: history.isError, refetch: history.refetch }}>
            {(entries) => (
              <EntryList
                entries={entries}
                context={context}
                onEndReached={() => history.fetchNextPage({ cancelRefetch: false })}
                empty={
                  <EmptyState
                    icon={NotebookText}
                    title={t('diary.historyEmpty')}
                    body={t('diary.historyEmptyBody')}
                  />
                }
              />
            )}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
