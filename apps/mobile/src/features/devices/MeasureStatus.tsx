import { measures } from '@asthma-diary/core/readings/measures';
import { MAX_BLOWS } from '@asthma-diary/core/readings/reading';
import { type DeviceKind, isBlownInto } from '@asthma-diary/devices/driver';
import type { Measurement } from '@asthma-diary/devices/measurement';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactNode, useContext } from 'react';
import { useFormContext } from 'react-hook-form';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useAnnouncement } from '@/ui/announce';
import { Button, SideBySide } from '@/ui/Button';
import { LeaveContext } from '@/ui/form/FormScreen';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { LowValueNotice } from '../readings/LowValueOffer';
import { enterManually } from './navigation';
import { ProblemNotice } from './ProblemNotice';
import { kindIcons, type PairedDevice } from './pairedDevices';
import type { MeasureValues } from './useSaveMeasurement';

const MEASURES = {
  flowMeter: 'pef',
  spirometer: 'pef',
  scale: 'weight',
  oximeter: 'spo2',
} as const satisfies Record<DeviceKind, string>;

interface Props {
  measurement: Measurement;
  device: PairedDevice;
  /** Saves what has been measured, if there is anything. */
  keepResults?(values: MeasureValues): Promise<void>;
  /** The results so far. */
  children: ReactNode;
}

/** No other way out may cost the good blows: the emergency screen opens on top, and typing saves them first. */
function WaysOut({ device, keepResults }: Pick<Props, 'device' | 'keepResults'>) {
  const { t } = useWording();
  const { getValues } = useFormContext<MeasureValues>();
  const leave = useContext(LeaveContext);
  const manually = useAction(async () => {
    if (isBlownInto(device.kind)) await keepResults?.(getValues());
    const go = () => enterManually(MEASURES[device.kind]);
    // A weight that is not saved yet may be someone else's, so leaving it asks.
    if (isBlownInto(device.kind)) leave(go);
    else go();
  });
  return (
    <SideBySide narrowest={140}>
      <Button
        compact
        look="surface"
        label={t('devices.manually')}
        onPress={manually.run}
        busy={manually.busy}
      />
      <Button
        compact
        look="surface"
        label={t('devices.emergency')}
        onPress={() => router.push('/emergency')}
      />
    </SideBySide>
  );
}

/** What to do next, and after it the results. */
export function MeasureStatus({ measurement, device, keepResults, children }: Props) {
  const { t, format } = useWording();
  const { link, problem, blows, hasLiveValue, refused, isBlowing } = useStore(
    measurement.state,
    useShallow(({ live, ...rest }) => ({ ...rest, isBlowing: live !== undefined })),
  );
  const type = MEASURES[device.kind];
  const last = blows.at(-1);
  const isComplete = blows.length === MAX_BLOWS;
  const mustRepeat = !isBlowing && last?.fault && !(isComplete && keepResults);
  const low =
    !isBlowing && last?.fault === 'tooLow' && last.pef !== undefined
      ? { type: 'pef' as const, value: last.pef }
      : refused;

  function advice() {
    const icon = kindIcons[device.kind];
    if (link === 'connecting') return { icon, title: t('devices.connecting') };
    if (isBlowing) return { icon, title: t('devices.blowing') };
    if (last?.fault && mustRepeat)
      return {
        icon: RotateCcw,
        title: t(isComplete ? 'devices.noGoodBlow' : 'devices.blowAgain'),
        body: t(`devices.fault.${last.fault}`),
      };
    if (isComplete) return { icon: Check, title: t('devices.complete') };
    if (type === 'pef')
      return {
        icon,
        title: t('devices.ready', { number: blows.length + 1, total: MAX_BLOWS }),
        body: t('devices.coach.blow'),
      };
    if (hasLiveValue && !refused) return undefined;
    const title = refused
      ? t('devices.outOfRange', { value: format.measurement(refused.type, refused.value) })
      : t('devices.waiting');
    return { icon, title, body: t(`devices.coach.${type}`) };
  }
  const notice = problem ? undefined : advice();
  useAnnouncement(notice && [notice.title, mustRepeat && notice.body].filter(Boolean).join('. '));
  const waysOut = <WaysOut device={device} keepResults={keepResults} />;

  return (
    <>
      {problem && (
        <ProblemNotice problem={problem} onRetry={measurement.connect}>
          {waysOut}
        </ProblemNotice>
      )}
      <Column aria-live="polite" style={!notice && { display: 'none' }}>
        {notice && (
          <Notice {...notice}>
            {mustRepeat && isComplete && (
              <Button label={t('devices.startOver')} onPress={measurement.startOver} />
            )}
            {mustRepeat && waysOut}
          </Notice>
        )}
      </Column>
      {low && low.type !== 'weight' && low.value < measures[low.type].min && (
        <LowValueNotice type={low.type} value={low.value} beforeLeaving={keepResults} />
      )}
      {children}
      {!problem && !(notice && mustRepeat) && waysOut}
    </>
  );
}
