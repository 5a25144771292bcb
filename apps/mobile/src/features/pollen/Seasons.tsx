import { loadCalendar } from '@asthma-diary/client/pollen/outlook';
import { box } from '@asthma-diary/core/chart/scene';
import type { Region } from '@asthma-diary/core/pollen/place';
import { type Allergen, HIGHEST_LEVEL, type Level } from '@asthma-diary/core/pollen/scale';
import { DAYS_IN_CALENDAR, dayOfYear } from '@asthma-diary/core/pollen/seasons';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useToday } from '@/ui/clock';
import { Loaded } from '@/ui/Loaded';
import { Card, Column, Footnote, Section } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { useDiaryQuery } from '../diary/useDiary';

type Year = { date: LocalDate; level: Level }[];

const HEIGHT = 36;
const EVERY_OTHER_MONTH = ['01', '03', '05', '07', '09', '11'];

function Strip({ year }: { year: Year }) {
  const { colors } = useTheme();
  const { format } = useWording();
  const today = dayOfYear(useToday());
  const bars = year.map(({ level }, day) => box(day, HEIGHT * (1 - level / HIGHEST_LEVEL), day + 1, HEIGHT));
  return (
    <View aria-hidden>
      <Svg
        height={HEIGHT}
        width="100%"
        viewBox={`0 0 ${DAYS_IN_CALENDAR} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={box(0, 0, DAYS_IN_CALENDAR, HEIGHT)} fill={colors.background} />
        <Path d={bars.join('')} fill={colors.accent} />
        <Path d={box(today, 0, today + 2, HEIGHT)} fill={colors.text} />
      </Svg>
      <View style={styles.months}>
        {EVERY_OTHER_MONTH.map((month) => (
          <Text key={month} variant="caption" color="muted" numberOfLines={1} style={styles.month}>
            {format.date(`2001-${month}-01`, 'month')}
          </Text>
        ))}
      </View>
    </View>
  );
}

function Season({ allergen, year }: { allergen: Allergen; year?: Year }) {
  const { t, format } = useWording();
  const inSeason = year?.filter(({ level }) => level > 0) ?? [];
  const highest = Math.max(...inSeason.map(({ level }) => level));
  const peaks = inSeason.filter(({ level }) => level === highest);
  const [from, to, peak] = [inSeason[0], inSeason.at(-1), peaks[Math.floor(peaks.length / 2)]].map(
    (day) => day && format.date(day.date, 'short'),
  );
  return (
    <Column gap="xs">
      <Text strong>{t(`pollen.allergen.${allergen}`)}</Text>
      <Footnote>
        {from && to && peak
          ? t('pollen.season', { from, to, peak })
          : t(year ? 'pollen.noSeason' : 'pollen.noData')}
      </Footnote>
      {year && <Strip year={year} />}
    </Column>
  );
}

/** The typical year of each allergen, with a line at today. */
export function Seasons({ region, allergens }: { region: Region; allergens: readonly Allergen[] }) {
  const { t } = useWording();
  const query = useDiaryQuery(['seasons', region, allergens], async () => {
    const { yearOf } = await loadCalendar();
    return allergens.map((allergen) => ({ allergen, year: yearOf(region, allergen) }));
  });
  return (
    <Section title={t('pollen.seasons')}>
      <Card gap="l">
        <Loaded query={query}>
          {(seasons) => seasons.map((season) => <Season key={season.allergen} {...season} />)}
        </Loaded>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ months: { flexDirection: 'row' }, month: { flex: 1 } });
