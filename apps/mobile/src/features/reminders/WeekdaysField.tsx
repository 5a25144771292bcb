import { describeWeekday } from '@asthma-diary/core/medicines/describe';
import { useController } from 'react-hook-form';
import { Chips } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { useWording } from '@/ui/wording';

export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export function WeekdaysField({ name }: { name: string }) {
  const wording = useWording();
  const { t } = wording;
  const { field, fieldState } = useController({
    name,
    rules: { validate: (days: number[]) => days.length > 0 || t('reminders.noDays') },
  });
  return (
    <Field label={t('reminders.days')} error={fieldState.error?.message}>
      <Chips
        label={t('reminders.days')}
        options={EVERY_DAY.map((value) => ({ value, label: describeWeekday(value, wording) }))}
        values={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
