import {
  allergensInOrder,
  describeLevel,
  describePlace,
  describeSource,
  hasValues,
} from '@asthma-diary/core/pollen/describe';
import type { Place } from '@asthma-diary/core/pollen/place';
import { levelOf } from '@asthma-diary/core/pollen/scale';
import { momentAt } from '@asthma-diary/core/time/moment';
import { describeMoment } from '@asthma-diary/core/time/relativeDay';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Flower from 'lucide-react-native/icons/flower-2';
import { useToday } from '@/ui/clock';
import { Icon } from '@/ui/Icon';
import { Loaded } from '@/ui/Loaded';
import { Card, Footnote, Inline } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { Meter } from './Meter';
import { useOutlook } from './useOutlook';

const open = () => router.navigate('/pollen');

function Levels({ place: chosen }: { place: Place }) {
  const wording = useWording();
  const { t } = wording;
  const date = useToday();
  const followed = useDiary().person.allergens ?? [];
  return (
    <Loaded query={useOutlook(chosen)}>
      {({ place, days: [today], isStale, fetchedAt = 0 }) =>
        today && (
          <Touchable onPress={open}>
            <Card gap="s">
              <Inline spread>
                <Text variant="section">{t('pollen.title')}</Text>
                <Icon shape={ChevronRight} color="border" size={18} />
              </Inline>
              {(hasValues(today) ? allergensInOrder(followed) : []).map((allergen) => {
                const level = levelOf(today.levels, allergen);
                return (
                  <Inline key={allergen} spread wrap>
                    <Text strong={followed.includes(allergen)}>{t(`pollen.allergen.${allergen}`)}</Text>
                    <Inline>
                      <Text color="muted">{describeLevel(level, wording)}</Text>
                      {level !== undefined && <Meter level={level} />}
                    </Inline>
                  </Inline>
                );
              })}
              {isStale && (
                <Text variant="secondary" strong>
                  {`${t('pollen.stale')} · ${describeMoment(momentAt(fetchedAt), date, wording)}`}
                </Text>
              )}
              <Footnote>{`${describePlace(place, wording)}\n${describeSource(today, wording)}`}</Footnote>
            </Card>
          </Touchable>
        )
      }
    </Loaded>
  );
}

export function PollenCard() {
  const { t } = useWording();
  const place = useDiary().person.pollenPlace;
  if (place) return <Levels place={place} />;
  return (
    <RowGroup>
      <Row icon={Flower} title={t('pollen.title')} detail={t('pollen.setUp')} onPress={open} />
    </RowGroup>
  );
}
