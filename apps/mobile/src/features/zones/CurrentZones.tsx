import { describeZoneSpans } from '@asthma-diary/core/plan/describe';
import { type ZoneHistory, zoneScaleAt, zones } from '@asthma-diary/core/readings/zones';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { ZoneMark } from '@/ui/ZoneMark';
import { useDiary } from '../diary/useDiary';

/** The zones in L/min, to compare with the doctor's plan. */
export function CurrentZones({ history }: { history: ZoneHistory }) {
  const wording = useWording();
  const { t } = wording;
  const scale = zoneScaleAt(history, useDiary().store.now());
  if (!scale) return null;
  const spans = describeZoneSpans(scale, wording);
  return (
    <Section title={t('settings.zonesNow')}>
      <RowGroup>
        {zones.map((zone) => (
          <Row
            key={zone}
            leading={<ZoneMark zone={zone} />}
            title={t(`readings.zoneShort.${zone}`)}
            value={spans[zone]}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
