import { reliefPuffsOn } from '@asthma-diary/client/doses/relief';
import { DOSE_AMOUNT } from '@asthma-diary/core/doses/dose';
import { describePuffs } from '@asthma-diary/core/history/describe';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { useController } from 'react-hook-form';
import { Field } from '@/ui/Field';
import { Stepper } from '@/ui/Stepper';
import { useWording } from '@/ui/wording';
import { useDiaryQuery } from '../diary/useDiary';

export const NO_FURTHER_PUFFS = { puffs: 0 };

/** The symptom form's field `relief`. It shows the puffs already tapped that day, so none counts twice. */
export function FurtherPuffsField({ date }: { date: LocalDate }) {
  const wording = useWording();
  const { t } = wording;
  const { field } = useController({ name: 'relief.puffs' });
  const already = useDiaryQuery(['relief-puffs', date], ({ store, personId }) =>
    reliefPuffsOn(store, personId, date),
  ).data;
  const label = t(already ? 'symptoms.furtherPuffs' : 'symptoms.relieverPuffs');
  return (
    <Field
      label={label}
      hint={already ? t('symptoms.puffsAlready', { puffs: describePuffs(already, wording) }) : undefined}
    >
      <Stepper
        label={t('symptoms.relieverPuffs')}
        value={field.value}
        min={0}
        max={DOSE_AMOUNT.max}
        onChange={field.onChange}
      />
    </Field>
  );
}
