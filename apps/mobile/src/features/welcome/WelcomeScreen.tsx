import { Redirect, router, useLocalSearchParams } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, SideBySide } from '@/ui/Button';
import { ErrorText } from '@/ui/Field';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Row, RowGroup } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';
import { CheckRow } from '@/ui/toggles';
import { useAction } from '@/ui/useAction';
import { useWording } from '@/ui/wording';
import { diaries, useOpenDiary } from '../diary/diaries';
import { StartUpGate } from '../diary/StartUpGate';
import { EmergencyLink } from '../emergency/EmergencyLink';
import { setPreferences, usePreferences } from '../shell/preferences';
import { Logo } from './Logo';

const SAMPLE_DAYS = { usual: 365, max: 3660 };

/** `?sampleDays=3650` gives a ten-year sample, as the benchmarks use. */
function useSampleDays(): number {
  const asked = Number.parseInt(useLocalSearchParams<{ sampleDays?: string }>().sampleDays ?? '', 10);
  return asked > 0 ? Math.min(asked, SAMPLE_DAYS.max) : SAMPLE_DAYS.usual;
}

function Welcome() {
  const { t, language } = useWording();
  const accepted = usePreferences((preferences) => preferences.disclaimerAcceptedAt !== undefined);
  const [refused, setRefused] = useState(false);
  const days = useSampleDays();
  const enter = useAction((open: () => Promise<void>) => open());
  const afterDisclaimer = (go: () => void) => () => (accepted ? go() : setRefused(true));

  const diary = useOpenDiary();
  const signedOut = diary.status === 'open' && diary.signIn?.ended === 'signedOut' ? diary.signIn : undefined;

  if (diary.status !== 'closed' && !signedOut) return <Redirect href="/" />;
  return (
    <Screen top title={t('common.appName')} action={<EmergencyLink />}>
      {signedOut && (
        <Notice
          icon={LogOut}
          title={t('account.signedOut.title')}
          body={t('account.signedOut.body', { email: signedOut.email })}
        />
      )}
      {diary.status === 'closed' && diary.accountDeleted && (
        <Notice icon={Trash} title={t('account.delete.done')} />
      )}
      <Column gap="xl" style={styles.intro}>
        <View style={styles.logo}>
          <Logo size={96} />
        </View>
        <Text variant="section" centered>
          {t('welcome.tagline')}
        </Text>
      </Column>
      <RowGroup>
        <Row title={t('welcome.disclaimer.short')} />
        <CheckRow
          title={t('welcome.disclaimer.accept')}
          checked={accepted}
          onChange={(checked) => setPreferences({ disclaimerAcceptedAt: checked ? Date.now() : undefined })}
        />
      </RowGroup>
      <ErrorText message={refused && !accepted ? t('welcome.disclaimer.needed') : undefined} />
      <SideBySide>
        <Button
          look={signedOut ? 'tinted' : 'primary'}
          label={t('account.signUp')}
          onPress={afterDisclaimer(() => router.navigate('/sign-up'))}
        />
        <Button
          look={signedOut ? 'primary' : 'tinted'}
          label={t('account.signIn')}
          onPress={afterDisclaimer(() => router.navigate('/sign-in'))}
        />
      </SideBySide>
      <Button
        look="tinted"
        label={t('welcome.withoutAccount')}
        busy={enter.busy}
        onPress={afterDisclaimer(() => enter.run(diaries.openLocal))}
      />
      {!signedOut && (
        <Column gap="xs">
          <Button
            look="plain"
            label={t('welcome.sample')}
            busy={enter.busy}
            onPress={() => enter.run(() => diaries.openSample({ days, language }))}
          />
          <Button
            look="plain"
            label={t('exchange.backup.restore')}
            onPress={afterDisclaimer(() => router.navigate('/restore'))}
          />
        </Column>
      )}
    </Screen>
  );
}

export const WelcomeScreen = () => (
  <StartUpGate>
    <Welcome />
  </StartUpGate>
);

const styles = StyleSheet.create({
  intro: { paddingVertical: space.xl, paddingHorizontal: space.s },
  logo: { alignItems: 'center' },
});
