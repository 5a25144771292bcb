import type { Reliever } from '@asthma-diary/client/doses/relief';
import { describeAmount } from '@asthma-diary/core/medicines/describe';
import { Button } from '@/ui/Button';
import { useWording } from '@/ui/wording';
import { useAsNeeded } from './useAsNeeded';

export function RelieverButton({ reliever: { medicineId, name, form, amount } }: { reliever: Reliever }) {
  const wording = useWording();
  const record = useAsNeeded();
  const label = `${name ?? wording.t('symptoms.reliever')}, ${describeAmount(amount, form, wording)}`;
  return (
    <Button
      compact
      look="surface"
      label={label}
      busy={record.busy}
      onPress={() => record.run({ medicineId, amount, purpose: 'relief' }, label)}
    />
  );
}
