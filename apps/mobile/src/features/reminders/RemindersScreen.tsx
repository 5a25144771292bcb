import { askForTestReminder, TEST_DELAY_SECONDS } from '@asthma-diary/client/reminders/respond';
import { describeRegimen, describeWeekdays } from '@asthma-diary/core/medicines/describe';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Plus from 'lucide-react-native/icons/plus';
import { Platform } from 'react-native';
import { Loaded } from '@/ui/Loaded';
import { Footnote, Section } from '@/ui/layout';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { Switch, SwitchRow } from '@/ui/toggles';
import { useAction, useWriteFailure } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { useMedicines } from '../medicines/useMedicines';
import { setPreferences, usePreferences } from '../shell/preferences';
import { MedicineReminderSwitch } from './MedicineReminderSwitch';
import { ObstacleBanner } from './ObstacleBanner';

function MeasurementRow({ reminder }: { reminder: DiaryRecord<'measureReminder'> }) {
  const wording = useWording();
  const { t, format } = wording;
  const { store } = useDiary();
  const showFailure = useWriteFailure();
  const title = `${format.clockTime(reminder.time)} · ${t(`readings.type.${reminder.readingType}`)}`;
  return (
    <Row
      title={title}
      detail={describeWeekdays(reminder.days, wording)}
      onPress={() => router.navigate({ pathname: '/reminders/edit', params: { id: reminder.id } })}
      trailing={
        <Switch
          label={t('reminders.switchFor', { subject: title })}
          checked={reminder.enabled}
          onChange={(enabled) =>
            store.save([{ ...reminder, enabled, since: store.now() }]).catch(showFailure)
          }
        />
      }
    />
  );
}

function Measurements() {
  const { t } = useWording();
  const query = useDiaryQuery(['measure-reminders'], async ({ store, personId }) =>
    (await store.list('measureReminder', { personId })).sort((a, b) =>
      (a.time + a.id).localeCompare(b.time + b.id),
    ),
  );
  return (
    <Section title={t('reminders.measurements')}>
      <Loaded query={query}>
        {(reminders) => (
          <RowGroup>
            {reminders.map((reminder) => (
              <MeasurementRow key={reminder.id} reminder={reminder} />
            ))}
            <Row
              icon={Plus}
              color="accent"
              title={t('reminders.add')}
              onPress={() => router.navigate('/reminders/edit')}
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

function Medicines() {
  const wording = useWording();
  const { t } = wording;
  return (
    <Section title={t('reminders.medicines')}>
      <Loaded query={useMedicines()}>
        {(medicines) => (
          <RowGroup>
            {medicines
              .filter(({ archived, regimen }) => !archived && regimen.slots.length > 0)
              .map(({ medicine, regimen }) => (
                <MedicineReminderSwitch
                  key={medicine.id}
                  medicine={medicine}
                  title={medicine.name}
                  detail={describeRegimen({ ...regimen, asNeeded: undefined }, medicine.form, wording)}
                />
              ))}
            <Row
              icon={Plus}
              color="accent"
              title={t('medicines.add')}
              onPress={() => router.navigate('/medicine/add')}
            />
          </RowGroup>
        )}
      </Loaded>
      <Footnote>{t('reminders.timesInSchedule')}</Footnote>
    </Section>
  );
}

export function RemindersScreen() {
  const { t } = useWording();
  const { store, isSample, person } = useDiary();
  const nameMedicines = usePreferences((preferences) => Boolean(preferences.nameMedicines));
  const test = useAction(async () => {
    await askForTestReminder(store);
    showToast({ message: t('reminders.testSent', { seconds: TEST_DELAY_SECONDS }) });
  });
  return (
    <Screen title={t('reminders.title')}>
      <ObstacleBanner always />
      {(isSample || Platform.OS === 'web') && (
        <Footnote>{t(isSample ? 'reminders.sampleNote' : 'reminders.webNote')}</Footnote>
      )}
      {!person.symptomsOnly && <Measurements />}
      <Medicines />
      <Section title={t('reminders.notifications')}>
        <RowGroup>
          <SwitchRow
            title={t('reminders.nameMedicines')}
            detail={t('reminders.nameMedicinesHint')}
            checked={nameMedicines}
            onChange={(on) => setPreferences({ nameMedicines: on })}
          />
          {!isSample && <Row icon={BellRing} title={t('reminders.test')} onPress={test.run} />}
        </RowGroup>
      </Section>
    </Screen>
  );
}
