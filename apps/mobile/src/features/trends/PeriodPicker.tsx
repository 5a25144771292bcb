import { Segmented } from '@/ui/choices';
import { useWording } from '@/ui/wording';

export function usePeriodName(): (days: number) => string {
  const { t } = useWording();
  return (days) => (days === 365 ? t('trends.year') : t('trends.days', { count: days }));
}

export function PeriodPicker({ days, onChange }: { days: number | undefined; onChange(days: number): void }) {
  const { t } = useWording();
  const nameOf = usePeriodName();
  const options = [7, 30, 90, 365].map((value) => ({ value, label: nameOf(value) }));
  return <Segmented label={t('trends.range')} options={options} value={days} onChange={onChange} />;
}
