import { MAX_SLOTS } from '@asthma-diary/core/medicines/schedule';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { FormTime } from '@/ui/form/fields';
import { Column, Inline } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { useDiary } from '../../diary/useDiary';
import { AmountField } from '../../doses/AmountField';
import { RemovableLine } from './RemovableLine';
import type { Values } from './values';

export function SlotFields() {
  const { t } = useWording();
  const { store } = useDiary();
  const { getValues } = useFormContext<Values>();
  const { fields, append, remove } = useFieldArray<Values, 'slots'>({ name: 'slots' });
  const form = useWatch<Values, 'form'>({ name: 'form' });
  const isRepeated = (time: string, index: number) =>
    getValues('slots').findIndex((slot) => slot.time === time) < index;

  return (
    <Column>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <RemovableLine
            key={id}
            label={t('medicines.field.removeTime', { number })}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          >
            <FormTime
              name={`slots.${index}.time`}
              label={t('medicines.field.time', { number })}
              check={(time) => (isRepeated(time, index) ? t('medicines.field.sameTime') : undefined)}
            />
            <AmountField
              name={`slots.${index}.amount`}
              label={t('medicines.field.amount', { number })}
              form={form}
            />
          </RemovableLine>
        );
      })}
      {fields.length < MAX_SLOTS && (
        <Inline>
          <Button
            compact
            look="plain"
            icon={Plus}
            label={t('medicines.field.addTime')}
            onPress={() =>
              append(
                { slotId: store.newId(), time: '', amount: getValues('slots.0.amount') ?? '1' },
                { shouldFocus: false },
              )
            }
          />
        </Inline>
      )}
    </Column>
  );
}
