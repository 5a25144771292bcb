import { canBeDangerouslyLow } from '@asthma-diary/core/emergency/lowReading';
import type { DisplayUnit, ReadingType, ValueRange } from '@asthma-diary/core/readings/measures';
import { readTypedValue } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { Moment } from '@asthma-diary/core/time/moment';
import { momentProblem, resolveMoment } from '@asthma-diary/core/time/typedMoment';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useContext } from 'react';
import { type FieldValues, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { LeaveContext } from '@/ui/form/FormScreen';
import { Notice } from '@/ui/Notice';
import { goBack } from '@/ui/navigation';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

interface NoticeProps<Values> {
  type: 'pef' | 'spo2';
  value: number;
  original?: Moment;
  /** Saves whatever else the form holds. */
  beforeLeaving?(values: Values): Promise<void>;
}

/** Asks whether a value under the range is real. If it is, it is recorded, and the emergency screen opens. */
export function LowValueNotice<Values extends FieldValues>({
  type,
  value,
  original,
  beforeLeaving,
}: NoticeProps<Values>) {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const { getValues } = useFormContext<Values>();
  const leave = useContext(LeaveContext);

  const confirm = useAction(async () => {
    const { when, note } = getValues();
    const now = store.now();
    const moment = resolveMoment(when && !momentProblem(when, original, now) ? when : null, original, now);
    try {
      await store.save([
        { kind: 'lowReading', id: store.newId(), personId, ...moment, type, value, note: optionalText(note) },
      ]);
      await beforeLeaving?.(getValues());
    } finally {
      // Help must not depend on the write.
      leave(() => {
        goBack();
        router.push('/emergency');
      });
    }
  });

  return (
    <Notice
      tone="red"
      icon={Siren}
      title={t('readings.low.title', { value: format.measurement(type, value) })}
      body={t('readings.low.body')}
    >
      <Button look="emergency" label={t('readings.low.confirm')} onPress={confirm.run} />
    </Notice>
  );
}

interface Props {
  type: ReadingType;
  range: ValueRange;
  unit: DisplayUnit;
  original?: Moment;
}

/** A refused low peak flow or SpO₂ may be true, so the refusal also offers help. */
export function LowValueOffer({ type, range, unit, original }: Props) {
  const refused = Boolean(useFormState({ name: 'first' }).errors.first);
  const read = readTypedValue(useWatch({ name: 'first' }), range, unit);
  if (!refused || read.problem !== 'tooLow' || !canBeDangerouslyLow(type)) return null;
  return <LowValueNotice type={type} value={read.value} original={original} />;
}
