import { summariseReadings, summariseSymptoms } from '@asthma-diary/core/figures/summaries';
import { readingTypes } from '@asthma-diary/core/readings/measures';
import { dayCount, lastDays } from '@asthma-diary/core/time/dates';
import { router } from 'expo-router';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Table from 'lucide-react-native/icons/table';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { Segmented } from '@/ui/choices';
import { useToday } from '@/ui/clock';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Card, Column, Footnote, Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { EntryList } from '../history/EntryList';
import { FourWeeks } from './FourWeeks';
import { PeriodPicker, usePeriodName } from './PeriodPicker';
import { TrendChart } from './TrendChart';
import { type Subject, type Trend, useTrend } from './useTrend';

function useSubjectName(): (subject: Subject) => string {
  const { t } = useWording();
  return (subject) => t(subject === 'symptoms' ? 'symptoms.title' : `readings.type.${subject}`);
}

function TrendCard({ trend, asTable, onToggle }: { trend: Trend; asTable: boolean; onToggle(): void }) {
  const wording = useWording();
  const { t } = wording;
  const { subject, range, entries, context } = trend;
  const caption = `${useSubjectName()(subject)}, ${usePeriodName()(dayCount(range))}`;

  if (entries.length === 0) {
    const add = () => router.navigate(subject === 'symptoms' ? '/symptoms' : `/reading?type=${subject}`);
    return (
      <Card>
        <EmptyState icon={ChartLine} title={t('trends.empty')} body={t('trends.emptyBody')}>
          <Button
            look="tinted"
            label={t(subject === 'symptoms' ? 'symptoms.log' : 'readings.add')}
            onPress={add}
          />
        </EmptyState>
      </Card>
    );
  }

  const summary =
    subject === 'symptoms'
      ? summariseSymptoms(entries, wording)
      : summariseReadings(
          subject,
          entries.filter((entry) => entry.kind === 'reading'),
          context.zones,
          wording,
        );
  return (
    <Card gap="s" style={styles.card}>
      <Column gap="xs">
        <Inline spread wrap style={styles.caption}>
          <Footnote>{caption}</Footnote>
          <Button
            compact
            look="plain"
            icon={asTable ? ChartLine : Table}
            label={t(asTable ? 'trends.chart' : 'trends.table')}
            onPress={onToggle}
          />
        </Inline>
        <Text variant="section" heading={2}>
          {summary}
        </Text>
      </Column>
      {!asTable && <TrendChart trend={trend} summary={summary} />}
    </Card>
  );
}

export function TrendsScreen() {
  const { t } = useWording();
  const nameOf = useSubjectName();
  const { person } = useDiary();
  const [chosen, setChosen] = useState<Record<string, Subject>>({});
  const subject = chosen[person.id] ?? (person.symptomsOnly ? 'symptoms' : 'pef');
  const [days, setDays] = useState(30);
  const [asTable, setAsTable] = useState(false);
  const query = useTrend(subject, lastDays(days, useToday()));
  const rows = useMemo(
    () => (asTable ? [...(query.data?.entries ?? [])].reverse() : []),
    [asTable, query.data],
  );

  return (
    <Screen
      top
      list
      title={t('common.tabs.trends')}
      action={
        <Button
          compact
          look="plain"
          icon={FileText}
          label={t('report.export')}
          onPress={() => router.navigate('/export')}
        />
      }
    >
      <Loaded query={query}>
        {(trend) => (
          <EntryList
            entries={rows}
            context={trend.context}
            header={
              <Column gap="s">
                <Segmented
                  label={t('trends.what')}
                  options={[...readingTypes, 'symptoms' as const].map((value) => ({
                    value,
                    label: nameOf(value),
                  }))}
                  value={subject}
                  onChange={(next) => setChosen({ ...chosen, [person.id]: next })}
                />
                <PeriodPicker days={days} onChange={setDays} />
                <TrendCard trend={trend} asTable={asTable} onToggle={() => setAsTable(!asTable)} />
                {!asTable && <FourWeeks />}
              </Column>
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: space.xs, paddingTop: space.xs },
  caption: { rowGap: 0, marginBottom: -space.s },
});
