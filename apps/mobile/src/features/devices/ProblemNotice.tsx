import type { Problem } from '@asthma-diary/devices/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import type { ReactNode } from 'react';
import { openBluetoothSettings } from '@/platform/bluetooth';
import { useAnnouncement } from '@/ui/announce';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { useWording } from '@/ui/wording';

interface Props {
  problem: Problem;
  onRetry(): void;
  /** Ways to go on without the device. */
  children?: ReactNode;
}

export function ProblemNotice({ problem, onRetry, children }: Props) {
  const { t } = useWording();
  const title = t(`devices.problem.${problem}.title`);
  useAnnouncement(title);
  return (
    <Column role="alert">
      <Notice icon={BluetoothOff} title={title} body={t(`devices.problem.${problem}.body`)}>
        {children}
        {problem === 'denied' && openBluetoothSettings && (
          <Button compact look="plain" label={t('devices.openSettings')} onPress={openBluetoothSettings} />
        )}
        {problem !== 'unsupported' && (
          <Button compact look="plain" label={t('common.tryAgain')} onPress={onRetry} />
        )}
      </Notice>
    </Column>
  );
}
