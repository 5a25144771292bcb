import { drawChart, grainOf } from '@asthma-diary/core/chart/chart';
import { attackPanels } from '@asthma-diary/core/chart/eventPanels';
import { readingPanel } from '@asthma-diary/core/chart/readingPanel';
import { reliefPanel, symptomPanels } from '@asthma-diary/core/chart/symptomPanels';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chart } from '@/ui/Chart';
import { Text } from '@/ui/Text';
import { COLUMN_WIDTH, space, typeStyles, useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import type { Trend } from './useTrend';

/** Larger labels would leave no room for the plot; the table takes any text size. */
const LARGEST_LABEL_SCALE = 1.25;

export function TrendChart({ trend, summary }: { trend: Trend; summary: string }) {
  const wording = useWording();
  const { t } = wording;
  // The column, less the screen's and the card's padding. Measuring it would cost a second frame.
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * space.l;
  const fontSize = typeStyles.caption.size * Math.min(useTheme().textScale, LARGEST_LABEL_SCALE);
  const { subject, range, entries, context, attacks } = trend;

  const scene = useMemo(() => {
    const readings = entries.filter((entry) => entry.kind === 'reading');
    const panels =
      subject === 'symptoms'
        ? [...symptomPanels(entries, 4.2), reliefPanel(entries, 5)]
        : [readingPanel({ type: subject, readings, zones: context.zones }, 19)];
    return drawChart({ range, width, fontSize, wording }, [...panels, ...attackPanels(attacks)]);
  }, [subject, range, entries, context, attacks, width, fontSize, wording]);

  const legend =
    subject === 'symptoms'
      ? [t('trends.legend.symptoms')]
      : [
          t(`trends.legend.${grainOf(range)}`),
          subject === 'pef' && context.zones.bests.length > 0 && t('trends.legend.best'),
        ];
  return (
    <>
      <Chart scene={scene} label={t('trends.chartLabel', { summary })} />
      <Text variant="caption" color="muted">
        {legend.filter(Boolean).join(' ')}
      </Text>
    </>
  );
}
