import { FormChoice } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';

export function RelieverChoice() {
  const { t } = useWording();
  const options = (['before', 'after'] as const).map((value) => ({
    value,
    label: t(`readings.${value}Short`),
  }));
  return <FormChoice name="reliever" label={t('readings.relieverTiming')} options={options} optional />;
}
