import type { EntryContext } from '@asthma-diary/core/history/describe';
import type { Entry } from '@asthma-diary/core/history/entry';
import { dateOf } from '@asthma-diary/core/time/moment';
import { describeDay } from '@asthma-diary/core/time/relativeDay';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToday } from '@/ui/clock';
import { GroupedRow } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { EntryRow } from './EntryRow';

interface Props {
  /** Newest first. */
  entries: Entry[];
  context: EntryContext;
  header?: ReactElement;
  empty?: ReactElement;
  onEndReached?(): void;
}

/** Entries under their days. It scrolls by itself and draws only what is in view: use `<Screen list>`. */
export function EntryList({ entries, context, header, empty, onEndReached }: Props) {
  const wording = useWording();
  const today = useToday();
  const insets = useSafeAreaInsets();
  const dateAt = (index: number) => entries[index] && dateOf(entries[index]);
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingHorizontal: space.l, paddingBottom: space.xxl + insets.bottom }}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item, index }) => {
        const date = dateOf(item);
        const first = date !== dateAt(index - 1);
        return (
          <>
            {first && (
              <Text variant="secondary" color="muted" strong heading={2} style={styles.day}>
                {describeDay(date, today, wording)}
              </Text>
            )}
            <GroupedRow first={first} last={date !== dateAt(index + 1)}>
              <EntryRow entry={item} context={context} />
            </GroupedRow>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.l, paddingBottom: space.s } });
