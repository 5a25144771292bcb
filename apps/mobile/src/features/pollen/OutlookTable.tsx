import { allergensInOrder, describeLevel, hasValues } from '@asthma-diary/core/pollen/describe';
import { isForecast, type PollenDay } from '@asthma-diary/core/pollen/outlook';
import { ALERT_LEVEL, type Allergen, isGroup, levelOf, speciesOf } from '@asthma-diary/core/pollen/scale';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '@/ui/clock';
import { Icon } from '@/ui/Icon';
import { Card, Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { MIN_TARGET, radius, space, themedStyles, useLargeText } from '@/ui/theme';
import { useWording } from '@/ui/wording';
import { Meter } from './Meter';

export function useDayName(): (day: PollenDay) => string {
  const { t, format } = useWording();
  const today = useToday();
  return ({ date }) => (date === today ? t('common.today') : format.date(date, 'day'));
}

function Cells({ allergen, days }: { allergen: Allergen; days: PollenDay[] }) {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const nameOf = useDayName();
  return (
    <View style={styles.columns}>
      {days.map((day) => {
        const level = levelOf(day.levels, allergen);
        const value = [level, describeLevel(level, wording)].filter((part) => part !== undefined).join(', ');
        return (
          <View
            key={day.date}
            accessible
            role="img"
            aria-label={`${t(`pollen.allergen.${allergen}`)}, ${nameOf(day)}: ${value}`}
            style={[styles.cell, (level ?? 0) >= ALERT_LEVEL && styles.high]}
          >
            {level === undefined ? (
              <Text variant="caption" color="muted" centered>
                {t('pollen.noData')}
              </Text>
            ) : (
              <>
                <Text strong color={level === 0 ? 'muted' : 'text'}>
                  {level}
                </Text>
                <Meter level={level} />
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

function AllergenRow({
  allergen,
  days,
  isFollowed,
}: {
  allergen: Allergen;
  days: PollenDay[];
  isFollowed: boolean;
}) {
  const wording = useWording();
  const { t } = wording;
  const styles = useStyles();
  const [opened, setOpened] = useState(false);
  const species = isGroup(allergen)
    ? speciesOf[allergen].filter((each) => days.some((day) => each in day.levels))
    : [];
  const title = (
    <Inline style={styles.title}>
      {isFollowed && <Icon shape={Star} size={18} />}
      <Inline spread wrap style={styles.grow}>
        <Text strong>{t(`pollen.allergen.${allergen}`)}</Text>
        <Text variant="secondary" color="muted">
          {`${t('common.today')}: ${describeLevel(levelOf(days[0]?.levels ?? {}, allergen), wording)}`}
        </Text>
      </Inline>
      {species.length > 0 && <Icon shape={opened ? ChevronUp : ChevronDown} size={20} />}
    </Inline>
  );
  return (
    <View style={styles.row}>
      {species.length > 0 ? (
        <Touchable aria-expanded={opened} onPress={() => setOpened(!opened)}>
          {title}
        </Touchable>
      ) : (
        title
      )}
      <Column gap="s">
        <Cells allergen={allergen} days={days} />
        {opened &&
          species.map((each) => (
            <Column key={each} gap="xs">
              <Text variant="secondary" color="muted">
                {t(`pollen.allergen.${each}`)}
              </Text>
              <Cells allergen={each} days={days} />
            </Column>
          ))}
      </Column>
    </View>
  );
}

export function OutlookTable({ days, followed }: { days: PollenDay[]; followed: Allergen[] }) {
  const { t, format } = useWording();
  const isLarge = useLargeText();
  const styles = useStyles();
  const nameOf = useDayName();
  return (
    <Card>
      <View style={styles.columns}>
        {days.map((day) => (
          <View key={day.date} style={styles.grow}>
            <Text variant={isLarge ? 'caption' : 'secondary'} strong centered>
              {isLarge ? format.date(day.date, 'day') : nameOf(day)}
            </Text>
            {/* The lines under the table say the same. */}
            {!isLarge && (
              <Text variant="caption" color={isForecast(day.source) ? 'accent' : 'muted'} centered>
                {t(
                  !hasValues(day)
                    ? 'pollen.noData'
                    : isForecast(day.source)
                      ? 'pollen.forecast'
                      : 'pollen.estimate',
                )}
              </Text>
            )}
          </View>
        ))}
      </View>
      {allergensInOrder(followed).map((allergen) => (
        <AllergenRow
          key={allergen}
          allergen={allergen}
          days={days}
          isFollowed={followed.includes(allergen)}
        />
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flexDirection: 'row', gap: space.xs },
  grow: { flex: 1 },
  row: { borderTopWidth: 1, borderColor: colors.divider },
  title: { minHeight: MIN_TARGET },
  cell: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.s,
    minHeight: 44,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.background,
  },
  high: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
