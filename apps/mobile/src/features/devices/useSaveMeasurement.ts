import { type Origin, saveBlows, saveValues } from '@asthma-diary/client/readings/saveMeasurement';
import { type DatedValue, isInDoubt, type Weighers } from '@asthma-diary/core/readings/deviceValues';
import type { Reading } from '@asthma-diary/core/readings/reading';
import { optionalText } from '@asthma-diary/core/records/fields';
import { bestValues } from '@asthma-diary/core/spirometry/blows';
import { momentAt } from '@asthma-diary/core/time/moment';
import type { Measurement } from '@asthma-diary/devices/measurement';
import { FieldRefusal, Refusal } from '@/ui/form/FormScreen';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { describeSaved } from '../readings/describeSaved';
import { keepDevice, type PairedDevice } from './pairedDevices';

export interface MeasureValues {
  hasResult: boolean;
  reliever: Reading['reliever'] | null;
  note: string;
  /** The answers to "Whose weight is this?": a person's id, or `NOBODY`. */
  [owner: `owner${number}`]: string | undefined;
}

export const NOBODY = 'nobody';

export const ownerField = ({ moment }: DatedValue) => `owner${moment.at}` as const;

export function useSaveMeasurement(
  measurement: Measurement,
  { device, weighers }: { device: PairedDevice; weighers: Weighers },
) {
  const wording = useWording();
  const { t } = wording;
  const { store, personId } = useDiary();

  return async (answers: MeasureValues): Promise<void> => {
    const { blows, lastBlowAt = store.now(), values } = measurement.state.getState();
    if (bestValues(blows).length + values.length === 0) throw new Refusal(t('devices.nothingYet'));
    const owned = values.map((value) => {
      const owner = isInDoubt(value, weighers) ? answers[ownerField(value)] : personId;
      if (!owner) throw new FieldRefusal(ownerField(value), t('devices.answerFirst'));
      return { ...value, personId: owner === NOBODY ? undefined : owner };
    });
    const origin: Origin = {
      source: device.isSimulated ? 'simulated' : 'device',
      deviceName: optionalText(device.name),
      note: optionalText(answers.note),
    };

    await keepDevice(store, { ...device, lastUsedAt: store.now() });
    const saved = await (owned.length > 0
      ? saveValues(store, owned, origin)
      : saveBlows(store, blows, {
          ...origin,
          ...momentAt(lastBlowAt),
          personId,
          reliever: answers.reliever ?? undefined,
        }));
    measurement.close();
    const [only] = saved;
    if (only)
      showToast({
        message:
          saved.length > 1 ? t('devices.saved', { count: saved.length }) : describeSaved(only, wording),
      });
  };
}
