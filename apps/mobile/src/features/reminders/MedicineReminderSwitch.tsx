import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { medicineReminderId } from '@asthma-diary/core/reminders/reminder';
import { SwitchRow } from '@/ui/toggles';
import { useWriteFailure } from '@/ui/useAction';
import { useDiary, useDiaryQuery } from '../diary/useDiary';

interface Props {
  medicine: DiaryRecord<'medicine'>;
  title: string;
  detail?: string;
}

export function MedicineReminderSwitch({ medicine: { id: medicineId, personId }, ...row }: Props) {
  const { store } = useDiary();
  const showFailure = useWriteFailure();
  const id = medicineReminderId(medicineId);
  const enabled = useDiaryQuery(
    ['medicine-reminder', id],
    async () => (await store.get('medicineReminder', id))?.enabled ?? true,
  ).data;
  return (
    <SwitchRow
      {...row}
      checked={enabled ?? true}
      onChange={(on) =>
        store.save([{ kind: 'medicineReminder', id, personId, medicineId, enabled: on }]).catch(showFailure)
      }
    />
  );
}
