import { drawChart, grainOf } from '@asthma-diary/core/chart/chart';
import { attackPanels } from '@asthma-diary/core/chart/eventPanels';
import { pollenPanels } from '@asthma-diary/core/chart/pollenPanel';
import { readingPanel } from '@asthma-diary/core/chart/readingPanel';
import { reliefPanel, symptomPanels } from '@asthma-diary/core/chart/symptomPanels';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chart } from '@/ui/Chart';
import { Chips } from '@/ui/choices';
import { Text } from '@/ui/Text';
import { COLUMN_WIDTH, space, typeStyles, useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { setPreferences, usePreferences } from '../shell/preferences';
import type { Trend } from './useTrend';

/** Larger labels would leave no room for the plot; the table takes any text size. */
const LARGEST_LABEL_SCALE = 1.25;

export function TrendChart({ trend, summary }: { trend: Trend; summary: string }) {
  const wording = useWording();
  const { t } = wording;
  // The column, less the screen's and the card's padding. Measuring it would cost a second frame.
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 4 * space.l;
  const fontSize = typeStyles.caption.size * Math.min(useTheme().textScale, LARGEST_LABEL_SCALE);
  const { subject, range, entries, context, attacks, pollen } = trend;
  const withPollen = usePreferences(({ showPollen }) => Boolean(showPollen)) && pollen.length > 0;

  const scene = useMemo(() => {
    const readings = entries.filter((entry) => entry.kind === 'reading');
    const panels =
      subject === 'symptoms'
        ? [...symptomPanels(entries, 4.2), reliefPanel(entries, 5)]
        : [readingPanel({ type: subject, readings, zones: context.zones }, 19)];
    return drawChart({ range, width, fontSize, wording }, [
      ...panels,
      ...attackPanels(attacks),
      ...pollenPanels(withPollen ? pollen : [], 4),
    ]);
  }, [subject, range, entries, context, attacks, pollen, withPollen, width, fontSize, wording]);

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
        {[...legend, withPollen && t('pollen.layer.legend')].filter(Boolean).join(' ')}
      </Text>
      {pollen.length > 0 && (
        <Chips
          label={t('pollen.title')}
          options={[{ value: true, label: t('pollen.layer.show') }]}
          values={[withPollen]}
          onChange={() => setPreferences({ showPollen: !withPollen })}
        />
      )}
    </>
  );
}
