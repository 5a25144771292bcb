import type { Outlook } from '@asthma-diary/client/pollen/outlook';
import { creditsFor, describePlace, describeSource, hasValues } from '@asthma-diary/core/pollen/describe';
import { isForecast, type PollenDay } from '@asthma-diary/core/pollen/outlook';
import { isDwdRegion, type Place } from '@asthma-diary/core/pollen/place';
import { groups } from '@asthma-diary/core/pollen/scale';
import { momentAt } from '@asthma-diary/core/time/moment';
import { describeMoment } from '@asthma-diary/core/time/relativeDay';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flower from 'lucide-react-native/icons/flower-2';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Button } from '@/ui/Button';
import { useToday } from '@/ui/clock';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Column, Footnote } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useAccount } from '../account/useAccount';
import { useDiary } from '../diary/useDiary';
import { OutlookTable, useDayName } from './OutlookTable';
import { updatePollen, usePollenState } from './PollenService';
import { AlertSwitch, AllergensRow } from './PollenSettings';
import { Seasons } from './Seasons';
import { useOutlook } from './useOutlook';

const changePlace = () => router.navigate('/pollen/place');

function Freshness({ fetchedAt, isStale }: Outlook) {
  const wording = useWording();
  const { t, language } = wording;
  const today = useToday();
  const unreachable = usePollenState((state) => state.unreachable);
  const retry = useAction(() => updatePollen(language, true));
  const updated =
    fetchedAt && t('pollen.updated', { time: describeMoment(momentAt(fetchedAt), today, wording) });
  if (!isStale && !unreachable) return updated ? <Footnote>{updated}</Footnote> : null;
  return (
    <Notice
      tone="quiet"
      icon={CloudOff}
      title={t(isStale ? 'pollen.stale' : 'pollen.unreachable')}
      body={updated || undefined}
      action={
        <Button compact look="plain" label={t('common.tryAgain')} busy={retry.busy} onPress={retry.run} />
      }
    />
  );
}

function Sources({ days, place }: { days: PollenDay[]; place: Place }) {
  const wording = useWording();
  const { t } = wording;
  const nameOf = useDayName();
  const account = useAccount();
  const sourceOf = (day: PollenDay) => describeSource(day, wording);
  const estimated = [...new Set(days.flatMap((day) => day.estimated ?? []))];
  const notes = [
    ...[...new Set(days.map(sourceOf))].map(
      (source) =>
        `${days
          .filter((day) => sourceOf(day) === source)
          .map(nameOf)
          .join(', ')} · ${source}`,
    ),
    estimated.length > 0 &&
      t('pollen.estimated', { species: estimated.map((each) => t(`pollen.allergen.${each}`)).join(', ') }),
    !days.some(({ source }) => isForecast(source)) && t('pollen.estimateNote'),
    !account && isDwdRegion(place.region) && t('pollen.needsAccount'),
  ];
  return <Column gap="xs">{notes.map((note) => note && <Footnote key={note}>{note}</Footnote>)}</Column>;
}

function PollenAt({ place: chosen }: { place: Place }) {
  const wording = useWording();
  const { t } = wording;
  const followed = useDiary().person.allergens ?? [];
  return (
    <Loaded query={useOutlook(chosen)}>
      {({ place, ...outlook }) => (
        <>
          <RowGroup>
            <Row icon={MapPin} title={describePlace(place, wording)} onPress={changePlace} />
          </RowGroup>
          <Freshness {...outlook} />
          {outlook.days.some(hasValues) ? (
            <>
              <OutlookTable days={outlook.days} followed={followed} />
              <Sources days={outlook.days} place={place} />
            </>
          ) : (
            <EmptyState icon={Flower} title={t('pollen.uncovered')} body={t('pollen.uncoveredBody')} />
          )}
          <RowGroup>
            <AllergensRow />
            <AlertSwitch />
          </RowGroup>
          {place.region && (
            <Seasons region={place.region} allergens={followed.length > 0 ? followed : groups} />
          )}
          {creditsFor(place, outlook.days, wording).map((credit) => (
            <Text key={credit} variant="caption" color="muted">
              {credit}
            </Text>
          ))}
        </>
      )}
    </Loaded>
  );
}

export function PollenScreen() {
  const { t } = useWording();
  const place = useDiary().person.pollenPlace;
  return (
    <Screen title={t('pollen.title')}>
      {place ? (
        <PollenAt place={place} />
      ) : (
        <EmptyState icon={Flower} title={t('pollen.setUp')} body={t('pollen.setUpBody')}>
          <Button label={t('pollen.setUp')} onPress={changePlace} />
        </EmptyState>
      )}
    </Screen>
  );
}
