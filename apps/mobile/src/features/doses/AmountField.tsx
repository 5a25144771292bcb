import { amountSchema, DOSE_AMOUNT } from '@asthma-diary/core/doses/dose';
import type { MedicineForm } from '@asthma-diary/core/medicines/medicine';
import { parseDecimal, plainUnit } from '@asthma-diary/core/readings/typedValue';
import { FormNumber } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';

export function AmountField({ form, ...field }: { name: string; label: string; form: MedicineForm }) {
  const { t } = useWording();
  const check = (typed: string) =>
    amountSchema.safeParse(parseDecimal(typed)).success ? undefined : t('medicines.field.halves');
  return (
    <FormNumber
      {...field}
      range={DOSE_AMOUNT}
      unit={plainUnit(t(`medicines.unit.${form}`), 1)}
      check={check}
    />
  );
}
