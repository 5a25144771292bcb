import { canBeDangerouslyLow } from '@asthma-diary/core/emergency/lowReading';
import type { DisplayUnit, ReadingType, ValueRange } from '@asthma-diary/core/readings/measures';
import { readTypedValue } from '@asthma-diary/core/readings/typedValue';
import { optionalText } from '@asthma-diary/core/records/fields';
import type { Moment } from '@asthma-diary/core/time/moment';
import { momentProblem, resolveMoment } from '@asthma-diary/core/time/typedMoment';
import { router } from 'expo-router';
import Siren from 'lucide-react-native/icons/siren';
import { useContext } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { LeaveContext } from '@/ui/form/FormScreen';
import { Notice } from '@/ui/Notice';
import { goBack } from '@/ui/navigation';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';

interface Props {
  type: ReadingType;
  range: ValueRange;
  unit: DisplayUnit;
  original?: Moment;
}

/** A refused low peak flow or SpO₂ may be true, so the refusal also offers help. */
export function LowValueOffer({ type, range, unit, original }: Props) {
  const { t, format } = useWording();
  const { store, personId } = useDiary();
  const { getValues } = useFormContext();
  const leave = useContext(LeaveContext);
  const refused = Boolean(useFormState({ name: 'first' }).errors.first);
  const read = readTypedValue(useWatch({ name: 'first' }), range, unit);

  const confirm = useAction(async (low: { type: 'pef' | 'spo2'; value: number }) => {
    const { when, note } = getValues();
    const now = store.now();
    const moment = resolveMoment(when && !momentProblem(when, original, now) ? when : null, original, now);
    try {
      await store.save([
        { kind: 'lowReading', id: store.newId(), personId, ...moment, ...low, note: optionalText(note) },
      ]);
    } finally {
      // Help must not depend on the write.
      leave(() => {
        goBack();
        router.push('/emergency');
      });
    }
  });

  if (!refused || read.problem !== 'tooLow' || !canBeDangerouslyLow(type)) return null;
  return (
    <Notice
      tone="red"
      icon={Siren}
      title={t('readings.low.title', { value: format.measurement(type, read.value) })}
      body={t('readings.low.body')}
    >
      <Button
        look="emergency"
        label={t('readings.low.confirm')}
        onPress={() => confirm.run({ type, value: read.value })}
      />
    </Notice>
  );
}
