import { useToday } from '@/ui/clock';
import { FormDate } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';

/** The date of a personal best or of zone limits, in the form's field `from`. */
export function AppliesFrom() {
  const { t } = useWording();
  const today = useToday();
  return (
    <FormDate
      name="from"
      label={t('settings.appliesFrom')}
      check={(date) => (date > today ? t('common.problem.futureDate') : undefined)}
    />
  );
}
