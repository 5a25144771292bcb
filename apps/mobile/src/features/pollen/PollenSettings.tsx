import { alertedAllergens } from '@asthma-diary/core/pollen/alerts';
import { describePlace } from '@asthma-diary/core/pollen/describe';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Star from 'lucide-react-native/icons/star';
import { Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { SwitchRow } from '@/ui/toggles';
import { useWriteFailure } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { askOnceForNotifications, useReminderState } from '../reminders/reminders';
import { useChangePerson } from './useChangePerson';

export function AllergensRow() {
  const { t } = useWording();
  const names = useDiary().person.allergens?.map((allergen) => t(`pollen.allergen.${allergen}`));
  return (
    <Row
      icon={Star}
      title={t('pollen.follow.title')}
      detail={names?.join(', ') || t('common.notSet')}
      onPress={() => router.navigate('/pollen/allergens')}
    />
  );
}

export function AlertSwitch() {
  const { t } = useWording();
  const { person, isSample } = useDiary();
  const change = useChangePerson();
  const showFailure = useWriteFailure();
  const isBlocked = useReminderState(({ obstacle }) => obstacle === 'unasked' || obstacle === 'denied');
  function switchTo(pollenAlerts: boolean) {
    change({ pollenAlerts }).catch(showFailure);
    if (pollenAlerts && !isSample) void askOnceForNotifications();
  }
  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('pollen.alert.switch')}
        detail={t('pollen.alert.detail')}
        checked={person.pollenAlerts !== false}
        onChange={switchTo}
      />
      {isBlocked && !isSample && alertedAllergens(person).length > 0 && (
        <Row icon={BellOff} title={t('pollen.alert.blocked')} onPress={() => router.navigate('/reminders')} />
      )}
    </>
  );
}

export function PollenSettings() {
  const wording = useWording();
  const { t } = wording;
  const place = useDiary().person.pollenPlace;
  return (
    <Section title={t('pollen.title')}>
      <RowGroup>
        <Row
          icon={MapPin}
          title={t('pollen.place.title')}
          detail={place ? describePlace(place, wording) : t('common.notSet')}
          onPress={() => router.navigate('/pollen/place')}
        />
        <AllergensRow />
        <AlertSwitch />
      </RowGroup>
    </Section>
  );
}
