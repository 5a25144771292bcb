import { reliefPuffsOn } from '@asthma-diary/client/doses/relief';
import { DOSE_AMOUNT } from '@asthma-diary/core/doses/dose';
import { describePuffs } from '@asthma-diary/core/history/describe';
import type { LocalDate } from '@asthma-diary/core/time/dates';
import { useController } from 'react-hook-form';
import { Segmented } from '@/ui/choices';
import { Field } from '@/ui/Field';
import { Stepper } from '@/ui/Stepper';
import { useWording } from '@/ui/wording';
import { useDiaryQuery } from '../diary/useDiary';
import { useRelievers } from './useAsNeeded';

export const NO_FURTHER_PUFFS: { puffs: number; medicineId?: string } = { puffs: 0 };

/** The symptom form's field `relief`. It shows the puffs already tapped that day, so none counts twice. */
export function FurtherPuffsField({ date }: { date: LocalDate }) {
  const wording = useWording();
  const { t } = wording;
  const relievers = useRelievers();
  const { field } = useController<{ relief: typeof NO_FURTHER_PUFFS }, 'relief'>({ name: 'relief' });
  const already = useDiaryQuery(['relief-puffs', date], ({ store, personId }) =>
    reliefPuffsOn(store, personId, date),
  ).data;
  if (!relievers) return null;
  const { puffs, medicineId = relievers[0]?.medicineId } = field.value;
  return (
    <Field
      label={t(already ? 'symptoms.furtherPuffs' : 'symptoms.relieverPuffs')}
      hint={already ? t('symptoms.puffsAlready', { puffs: describePuffs(already, wording) }) : undefined}
    >
      <Stepper
        label={t('symptoms.relieverPuffs')}
        value={puffs}
        min={0}
        max={DOSE_AMOUNT.max}
        onChange={(count) => field.onChange({ puffs: count, medicineId })}
      />
      {relievers.length > 1 && puffs > 0 && (
        <Segmented
          label={t('medicines.dose.which')}
          options={relievers.map((reliever) => ({ value: reliever.medicineId, label: reliever.name ?? '' }))}
          value={medicineId}
          onChange={(chosen) => field.onChange({ puffs, medicineId: chosen })}
        />
      )}
    </Field>
  );
}
