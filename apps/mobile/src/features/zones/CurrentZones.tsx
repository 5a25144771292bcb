import { type ZoneHistory, zoneScaleAt, zones } from '@asthma-diary/core/readings/zones';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { ZoneMark } from '@/ui/ZoneMark';
import { useDiary } from '../diary/useDiary';

/** The zones in L/min, to compare with the doctor's plan. */
export function CurrentZones({ history }: { history: ZoneHistory }) {
  const { t, format } = useWording();
  const scale = zoneScaleAt(history, useDiary().store.now());
  if (!scale) return null;
  const green = Math.ceil(scale.greenFrom);
  const yellow = Math.ceil(scale.yellowFrom);
  const spans = {
    green: t('settings.zoneFrom', { value: format.measurement('pef', green) }),
    yellow: t('settings.zoneBetween', {
      from: format.value('pef', yellow),
      to: format.measurement('pef', green - 1),
    }),
    red: t('settings.zoneBelow', { value: format.measurement('pef', yellow) }),
  };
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
