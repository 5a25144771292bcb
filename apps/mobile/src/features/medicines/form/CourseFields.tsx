/** The rare parts of a schedule: which days, first and last day, and a taper. */
import { INTERVAL_DAYS, MAX_STEPS } from '@asthma-diary/core/medicines/schedule';
import { plainUnit } from '@asthma-diary/core/readings/typedValue';
import Plus from 'lucide-react-native/icons/plus';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { FormChoice, FormDate, FormNumber } from '@/ui/form/fields';
import { Inline } from '@/ui/layout';
import { useWording } from '@/ui/wording';
import { AmountField } from '../../doses/AmountField';
import { WeekdaysField } from '../../reminders/WeekdaysField';
import { RemovableLine } from './RemovableLine';
import type { Values } from './values';

export function CourseFields() {
  const { t } = useWording();
  const { getValues } = useFormContext<Values>();
  const [rhythm, form] = useWatch<Values, ['rhythm', 'form']>({ name: ['rhythm', 'form'] });
  const { fields, append, remove } = useFieldArray<Values, 'steps'>({ name: 'steps' });

  function checkStep(from: string, index: number) {
    const { start, end, steps } = getValues();
    return from > (steps[index - 1]?.from ?? start) && (!end || from <= end)
      ? undefined
      : t('medicines.field.stepOrder');
  }

  return (
    <>
      <FormChoice
        name="rhythm"
        label={t('medicines.field.days')}
        options={(['daily', 'weekdays', 'interval'] as const).map((value) => ({
          value,
          label: t(`medicines.field.rhythm.${value}`),
        }))}
      />
      {rhythm === 'weekdays' && <WeekdaysField name="weekdays" />}
      {rhythm === 'interval' && (
        <FormNumber
          name="everyDays"
          label={t('medicines.field.everyDays')}
          hint={t('medicines.field.everyDaysHint')}
          range={INTERVAL_DAYS}
          unit={plainUnit(t('medicines.field.dayUnit'))}
        />
      )}
      <FormDate name="start" label={t('medicines.field.start')} optional />
      <FormDate
        name="end"
        label={t('medicines.field.end')}
        optional
        check={(end) => (end < getValues('start') ? t('medicines.field.endsEarly') : undefined)}
      />
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <RemovableLine
            key={id}
            label={t('medicines.field.removeStep', { number })}
            onRemove={() => remove(index)}
          >
            <FormDate
              name={`steps.${index}.from`}
              label={t('medicines.field.stepFrom', { number })}
              check={(from) => checkStep(from, index)}
            />
            <AmountField
              name={`steps.${index}.amount`}
              label={t('medicines.field.stepAmount', { number })}
              form={form}
            />
          </RemovableLine>
        );
      })}
      {fields.length < MAX_STEPS && (
        <Inline>
          <Button
            compact
            look="plain"
            icon={Plus}
            label={t('medicines.field.addStep')}
            onPress={() => append({ from: '', amount: '' }, { shouldFocus: false })}
          />
        </Inline>
      )}
    </>
  );
}
