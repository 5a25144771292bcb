import { problemOf } from '@asthma-diary/devices/bluetooth';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { bluetooth } from '@/platform/bluetooth';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Footnote, Section } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { useWording } from '@/ui/wording';
import { useSnapshot } from '../diary/useDiary';
import { DeviceRows } from './DeviceRows';
import { NoDevices, usePairedDevices } from './DevicesScreen';
import { loadSetup, MeasureForm } from './MeasureForm';
import { enterManually } from './navigation';
import { ProblemNotice } from './ProblemNotice';
import { portFor } from './pairedDevices';

async function loadReadiness() {
  const [problem, simulated] = await Promise.all([
    bluetooth.prepare().catch((error) => problemOf(error, 'unsupported')),
    portFor({ isSimulated: true }),
  ]);
  return { problem: problem || undefined, canSimulate: simulated !== undefined };
}

function DeviceChoice({ type = 'pef' }: { type?: string }) {
  const { t } = useWording();
  const paired = usePairedDevices();
  const { data, refetch } = useQuery({ queryKey: ['bluetooth'], queryFn: loadReadiness, gcTime: 0 });
  const { problem, canSimulate } = data ?? {};

  // Someone who has switched Bluetooth on comes back to a screen that knows.
  useEffect(() => {
    if (problem !== 'off') return;
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refetch());
    return () => subscription.remove();
  }, [problem, refetch]);

  const manually = (look: 'primary' | 'plain') => (
    <Button look={look} label={t('devices.manually')} onPress={() => enterManually(type)} />
  );
  return (
    <Screen title={t('devices.measure')}>
      {problem && (
        <ProblemNotice problem={problem} onRetry={refetch}>
          {manually('primary')}
        </ProblemNotice>
      )}
      {data && (!problem || canSimulate) && (
        <Loaded query={paired}>
          {(all) => {
            const usable = all.filter(({ isSimulated }) => (isSimulated ? canSimulate : !problem));
            return (
              <>
                {usable.length > 0 && (
                  <Section title={t('devices.paired')}>
                    <DeviceRows
                      devices={usable}
                      controls={({ id }) => ({
                        onPress: () => router.push({ pathname: '/measure', params: { device: id } }),
                      })}
                    />
                  </Section>
                )}
                {usable.length === 0 &&
                  (problem ? <Footnote>{t('devices.simulatedHint')}</Footnote> : <NoDevices />)}
                <Button
                  look={usable.length > 0 || problem ? 'tinted' : 'primary'}
                  icon={Plus}
                  label={t('devices.pair')}
                  onPress={() => router.navigate({ pathname: '/devices/pair', params: { type } })}
                />
              </>
            );
          }}
        </Loaded>
      )}
      {!problem && manually('plain')}
    </Screen>
  );
}

/** The list of paired devices or, once the route names one, the measurement. */
export function MeasureScreen() {
  const { device, type } = useLocalSearchParams<{ device?: string; type?: string }>();
  const query = useSnapshot(['measure', device], (diary) => loadSetup(diary, device), Boolean(device));
  if (query.data) return <MeasureForm setup={query.data} />;
  return device && query.isPending ? null : <DeviceChoice type={type} />;
}
