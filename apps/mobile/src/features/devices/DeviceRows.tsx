import { todayAt } from '@asthma-diary/core/time/moment';
import { Row, RowGroup, type RowProps } from '@/ui/Row';
import { useWording } from '@/ui/wording';
import { describeDevice, kindIcons, nameOf, type PairedDevice } from './pairedDevices';

interface Props {
  devices: PairedDevice[];
  controls(device: PairedDevice): Pick<RowProps, 'onPress' | 'trailing'>;
}

export function DeviceRows({ devices, controls }: Props) {
  const wording = useWording();
  const { t, format } = wording;
  const lastUse = ({ lastUsedAt }: PairedDevice) =>
    lastUsedAt ? `\n${t('devices.lastUsed', { date: format.date(todayAt(lastUsedAt)) })}` : '';
  return (
    <RowGroup>
      {devices.map((device) => (
        <Row
          key={device.id}
          icon={kindIcons[device.kind]}
          title={nameOf(device, wording)}
          detail={describeDevice(device, wording) + lastUse(device)}
          {...controls(device)}
        />
      ))}
    </RowGroup>
  );
}
