import { describeAmount } from '@asthma-diary/core/medicines/describe';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { Button, SideBySide } from '@/ui/Button';
import { useWording } from '@/ui/wording';
import { useAsNeeded } from './useAsNeeded';

export function AsNeededButtons({
  medicine,
  amount,
  reliever,
}: {
  medicine: DiaryRecord<'medicine'>;
  amount: number;
  reliever?: boolean;
}) {
  const wording = useWording();
  const { t } = wording;
  const record = useAsNeeded();
  const said = describeAmount(amount, medicine.form, wording);
  const action = (purpose: 'relief' | 'asNeeded' | 'beforeExercise') => ({
    busy: record.busy,
    onPress: () => record.run({ medicineId: medicine.id, amount, purpose }, said),
  });
  return (
    <SideBySide>
      <Button
        label={t('medicines.dose.takeNow', { amount: said })}
        {...action(reliever ? 'relief' : 'asNeeded')}
      />
      {reliever && (
        <Button
          look="tinted"
          label={t('medicines.dose.purpose.beforeExercise')}
          {...action('beforeExercise')}
        />
      )}
    </SideBySide>
  );
}
