import {
  type DatedValue,
  isInDoubt,
  mayWeigh,
  type Weighers,
} from '@asthma-diary/core/readings/deviceValues';
import { describeMoment } from '@asthma-diary/core/time/relativeDay';
import { useFormState } from 'react-hook-form';
import { useToday } from '@/ui/clock';
import { FormChoice } from '@/ui/form/fields';
import { Card, Column, Footnote } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { usePeople } from '../family/usePeople';
import { type MeasureValues, NOBODY, ownerField } from './useSaveMeasurement';

function WhoseWeight({ value, weighers: { people, lastWeight } }: { value: DatedValue; weighers: Weighers }) {
  const { t, format } = useWording();
  const name = ownerField(value);
  const { errors } = useFormState<MeasureValues>({ name });
  const { names } = usePeople();
  return (
    <FormChoice
      name={name}
      label={t('devices.whose')}
      hint={
        lastWeight === undefined
          ? undefined
          : t('devices.farFrom', { value: format.measurement('weight', lastWeight) })
      }
      error={errors[name]?.message}
      options={[
        ...people
          .filter((person) => mayWeigh(person, value))
          .map(({ id }) => ({ value: id, label: names[id] ?? t('devices.mine') })),
        { value: NOBODY, label: t('devices.someoneElse') },
      ]}
    />
  );
}

/** The newest first, then what the device had in its memory. */
export function ValueList({ values, weighers }: { values: DatedValue[]; weighers: Weighers }) {
  const wording = useWording();
  const { t, format } = wording;
  const today = useToday();
  return (
    <Column aria-live="polite">
      {[...values].reverse().map((each, index) => (
        <Card key={index}>
          <Column gap="xs">
            <Footnote>{`${t(`readings.type.${each.type}`)} · ${describeMoment(each.moment, today, wording)}`}</Footnote>
            <Text variant={index === 0 ? 'hero' : 'title'}>
              {format.value(each.type, each.value)}{' '}
              <Text color="muted">{format.unitOf(each.type).symbol}</Text>
            </Text>
            {each.pulse !== undefined && (
              <Footnote>{t('devices.pulse', { pulse: format.number(each.pulse, 0) })}</Footnote>
            )}
          </Column>
          {isInDoubt(each, weighers) && (
            <WhoseWeight key={ownerField(each)} value={each} weighers={weighers} />
          )}
        </Card>
      ))}
    </Column>
  );
}
