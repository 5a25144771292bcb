import { readingTypes } from '@asthma-diary/core/readings/measures';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/ui/form/FormScreen';
import { FormChoice, FormTime } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';
import { RecordEditor } from '../diary/RecordEditor';
import { useDiary } from '../diary/useDiary';
import { askOnceForNotifications } from './reminders';
import { EVERY_DAY, WeekdaysField } from './WeekdaysField';

function ReminderForm({ reminder }: { reminder?: DiaryRecord<'measureReminder'> }) {
  const { t } = useWording();
  const { store, personId } = useDiary();
  const { readingType = 'pef', time = '08:00', days = EVERY_DAY } = reminder ?? {};
  const form = useForm({ defaultValues: { readingType, time, days } });
  return (
    <FormScreen
      title={t(reminder ? 'reminders.edit' : 'reminders.add')}
      form={form}
      onSave={async (values) => {
        await store.save([
          {
            kind: 'measureReminder',
            id: reminder?.id ?? store.newId(),
            personId,
            ...values,
            enabled: true,
            since: store.now(),
          },
        ]);
        void askOnceForNotifications();
      }}
      deletion={
        reminder && {
          title: t('reminders.confirmDelete'),
          body: t('reminders.confirmDeleteBody'),
          remove: () => store.remove([reminder.id]),
        }
      }
    >
      <FormChoice
        name="readingType"
        label={t('reminders.what')}
        options={readingTypes.map((value) => ({ value, label: t(`readings.type.${value}`) }))}
      />
      <FormTime name="time" label={t('common.time')} />
      <WeekdaysField name="days" />
    </FormScreen>
  );
}

export const ReminderEditor = () => (
  <RecordEditor kind="measureReminder">{(reminder) => <ReminderForm reminder={reminder} />}</RecordEditor>
);
