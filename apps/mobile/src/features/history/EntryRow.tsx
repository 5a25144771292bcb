import { describeEntry, type EntryContext } from '@asthma-diary/core/history/describe';
import type { Entry, EntryKind } from '@asthma-diary/core/history/entry';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Footnote, Inline } from '@/ui/layout';
import { rowStyles } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWording } from '@/ui/wording';
import { ZoneLabel } from '@/ui/ZoneMark';

const editors: Record<EntryKind, string> = {
  reading: '/reading',
  lowReading: '/low-reading',
  symptoms: '/symptoms',
  attack: '/attack',
  dose: '/dose',
  stockChange: '/medicine/stock',
};

interface Props {
  entry: Entry;
  context: EntryContext;
  /** In place of the time, for a list without a heading for each day. */
  when?: string;
}

/** One entry in any list. A tap opens its form, where it can be edited or deleted. */
export const EntryRow = memo(function EntryRow({ entry, context, when }: Props) {
  const wording = useWording();
  const { format } = wording;
  const { title, value, rating, source, details } = describeEntry(entry, context, wording);
  const facts = entry.kind === 'reading' && entry.source !== 'manual' ? [...details, source] : details;
  return (
    <Touchable
      style={rowStyles.row}
      onPress={() => router.navigate({ pathname: editors[entry.kind], params: { id: entry.id } })}
    >
      <View style={rowStyles.texts}>
        <Inline spread wrap style={styles.line}>
          <Text>{title}</Text>
          {value && <Text strong>{value}</Text>}
        </Inline>
        <Inline spread wrap style={styles.line}>
          <Footnote>{when ?? format.time(entry)}</Footnote>
          {rating && <ZoneLabel rating={rating} />}
        </Inline>
        {facts.length > 0 && <Footnote>{facts.join(' · ')}</Footnote>}
        {entry.note && (
          <Text variant="secondary" numberOfLines={3}>
            {entry.note}
          </Text>
        )}
      </View>
      <Icon shape={ChevronRight} color="border" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({ line: { rowGap: 0 } });
