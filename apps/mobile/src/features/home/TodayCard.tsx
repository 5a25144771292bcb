import type { Today } from '@asthma-diary/client/diary/today';
import { readingTypes } from '@asthma-diary/core/readings/measures';
import { rateOnScale, type ZoneHistory, zoneScaleAt } from '@asthma-diary/core/readings/zones';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { describeMoment } from '@asthma-diary/core/time/relativeDay';
import { router } from 'expo-router';
import Gauge from 'lucide-react-native/icons/gauge';
import { StyleSheet } from 'react-native';
import { Button } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { EmptyState } from '@/ui/EmptyState';
import { Card, Column, Footnote, Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { ZoneLabel } from '@/ui/ZoneMark';
import { useDiary } from '../diary/useDiary';
import { ZoneGauge } from '../zones/ZoneGauge';

type StoredReading = DiaryRecord<'reading'>;

function PeakFlow({ reading, zones }: { reading: StoredReading; zones: ZoneHistory }) {
  const { t, format } = useWording();
  const scale = zoneScaleAt(zones, reading.at);
  const facts = [
    t('readings.type.pef'),
    format.time(reading),
    reading.reliever && t(`readings.reliever.${reading.reliever}`),
    reading.source === 'simulated' && t('readings.source.simulated'),
  ];
  return (
    <Column gap="xs">
      <Footnote>{facts.filter(Boolean).join(' · ')}</Footnote>
      <Inline spread wrap>
        <Text variant="hero">
          {format.value('pef', reading.value)} <Text color="muted">{format.unitOf('pef').symbol}</Text>
        </Text>
        {scale && <ZoneLabel pill rating={rateOnScale(reading.value, scale)} />}
      </Inline>
      {scale ? (
        <ZoneGauge value={reading.value} scale={scale} />
      ) : (
        <Inline>
          <Button
            compact
            look="plain"
            label={t('diary.setBest')}
            onPress={() => router.navigate('/personal-best/edit')}
          />
        </Inline>
      )}
    </Column>
  );
}

/** An earlier day's value is named, but never with its zone: that would read as today's. */
function NoPeakFlowYet({ last }: { last?: StoredReading }) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  return (
    <Column gap="xs">
      <Text variant="section">{t('diary.noPeakFlowToday')}</Text>
      {last && (
        <Footnote>
          {t('diary.lastPeakFlow', {
            value: format.measurement('pef', last.value),
            when: describeMoment(last, today, wording),
          })}
          {last.source === 'simulated' && ` (${t('readings.source.simulated')})`}
        </Footnote>
      )}
    </Column>
  );
}

export function TodayCard({ today }: { today: Today }) {
  const { t, format } = useWording();
  const { symptomsOnly } = useDiary().person;
  const readings = today.entries.filter((entry) => entry.kind === 'reading');
  const [peakFlow, ...others] = readingTypes.map((type) =>
    readings.findLast((reading) => reading.type === type),
  );
  const measured = others.filter((reading) => reading !== undefined);

  return (
    <Card role="region" aria-label={t('diary.todaysReadings')}>
      {!today.hasReadings && <EmptyState icon={Gauge} title={t('diary.empty')} />}
      {today.hasReadings &&
        (peakFlow ? (
          <PeakFlow reading={peakFlow} zones={today.context.zones} />
        ) : (
          !symptomsOnly && <NoPeakFlowYet last={today.lastPeakFlow} />
        ))}
      {measured.length > 0 && (
        <Inline wrap style={styles.others}>
          {measured.map(({ type, value, source }) => (
            <Text key={type} variant="secondary" color="muted">
              {t(`readings.type.${type}`)}{' '}
              <Text variant="secondary" strong>
                {format.measurement(type, value)}
              </Text>
              {source === 'simulated' && ` (${t('readings.source.simulated')})`}
            </Text>
          ))}
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ others: { columnGap: space.l, rowGap: space.xs } });
