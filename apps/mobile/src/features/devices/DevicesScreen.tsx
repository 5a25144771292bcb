import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Card, Footnote } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary, useDiaryQuery } from '../diary/useDiary';
import { DeviceRows } from './DeviceRows';
import { forgetDevice, loadPaired, nameOf, type PairedDevice } from './pairedDevices';

export const usePairedDevices = () => useDiaryQuery(['pairedDevices'], ({ store }) => loadPaired(store));

export function NoDevices() {
  const { t } = useWording();
  return (
    <Card>
      <EmptyState icon={Bluetooth} title={t('devices.none')} body={t('devices.noneBody')} />
    </Card>
  );
}

export function DevicesScreen() {
  const wording = useWording();
  const { t } = wording;
  const { store } = useDiary();
  const forget = useAction(async (device: PairedDevice) => {
    const agreed = await confirm({
      title: t('devices.forgetTitle', { name: nameOf(device, wording) }),
      body: t('devices.forgetBody'),
      confirmLabel: t('devices.forget'),
      cancelLabel: t('common.cancel'),
      destructive: true,
    });
    if (agreed) await forgetDevice(store, device);
  });
  const controls = (device: PairedDevice) => ({
    trailing: (
      <Button
        compact
        look="destructive"
        label={t('devices.forget')}
        spokenLabel={`${t('devices.forget')}: ${nameOf(device, wording)}`}
        onPress={() => forget.run(device)}
      />
    ),
  });

  return (
    <Screen
      title={t('devices.title')}
      footer={
        <Button icon={Plus} label={t('devices.pair')} onPress={() => router.navigate('/devices/pair')} />
      }
    >
      <Loaded query={usePairedDevices()}>
        {(devices) =>
          devices.length > 0 ? <DeviceRows devices={devices} controls={controls} /> : <NoDevices />
        }
      </Loaded>
      <Footnote>{t('devices.supported')}</Footnote>
    </Screen>
  );
}
