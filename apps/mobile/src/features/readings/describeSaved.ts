import type { Reading } from '@asthma-diary/core/readings/reading';
import type { Wording } from '@asthma-diary/core/wording/wording';

export function describeSaved(
  { type, value, source }: Pick<Reading, 'type' | 'value' | 'source'>,
  { t, format }: Wording,
): string {
  const saved = t('readings.saved', {
    type: t(`readings.type.${type}`),
    value: format.measurement(type, value),
  });
  return source === 'simulated' ? `${saved} (${t('readings.source.simulated')})` : saved;
}
