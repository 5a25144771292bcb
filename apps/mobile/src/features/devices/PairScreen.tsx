import { router, useLocalSearchParams } from 'expo-router';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/ui/Button';
import { Footnote, Inline, Section } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { useDiary } from '../diary/useDiary';
import { DeviceRows } from './DeviceRows';
import { enterManually } from './navigation';
import { ProblemNotice } from './ProblemNotice';
import { keepDevice, type PairedDevice } from './pairedDevices';
import { useScan } from './useScan';

/** With a `type`, someone is on the way to a reading, and measuring starts at once. */
export function PairScreen() {
  const { t } = useWording();
  const { colors } = useTheme();
  const { store } = useDiary();
  const { type } = useLocalSearchParams<{ type?: string }>();
  const nearby = useScan(false);
  const simulated = useScan(true);
  const pair = useAction(async (device: PairedDevice) => {
    // A phone has one scanner, which a broadcasting scale needs next.
    nearby.stop();
    await keepDevice(store, device);
    if (type) router.replace({ pathname: '/measure', params: { device: device.id } });
    else goBack();
  });
  const controls = (device: PairedDevice) => ({ onPress: () => pair.run(device) });

  return (
    <Screen title={t('devices.pair')}>
      {nearby.devices.length > 0 && <DeviceRows devices={nearby.devices} controls={controls} />}
      {nearby.problem ? (
        <ProblemNotice problem={nearby.problem} onRetry={nearby.again}>
          <Button look="surface" label={t('devices.manually')} onPress={() => enterManually(type)} />
        </ProblemNotice>
      ) : nearby.isRunning ? (
        <Inline gap="m">
          <ActivityIndicator color={colors.accent} aria-hidden />
          <Footnote>{t('devices.searching')}</Footnote>
        </Inline>
      ) : (
        <Button look="tinted" label={t('devices.searchAgain')} onPress={nearby.again} />
      )}
      {simulated.devices.length > 0 && (
        <Section title={t('devices.simulatedTitle')}>
          <Footnote>{t('devices.simulatedBody')}</Footnote>
          <DeviceRows devices={simulated.devices} controls={controls} />
        </Section>
      )}
      <Footnote>{t('devices.supported')}</Footnote>
    </Screen>
  );
}
