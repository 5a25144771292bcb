import type { Zone, ZoneScale } from '../readings/zones';
import type { Wording } from '../wording/wording';

/** Each zone in whole L/min, as a meter shows them. */
export function describeZoneSpans(
  { greenFrom, yellowFrom }: ZoneScale,
  { t, format }: Wording,
): Record<Zone, string> {
  const [green, yellow] = [Math.ceil(greenFrom), Math.ceil(yellowFrom)];
  return {
    green: t('settings.zoneFrom', { value: format.measurement('pef', green) }),
    yellow: t('settings.zoneBetween', {
      from: format.value('pef', yellow),
      to: format.measurement('pef', green - 1),
    }),
    red: t('settings.zoneBelow', { value: format.measurement('pef', yellow) }),
  };
}
