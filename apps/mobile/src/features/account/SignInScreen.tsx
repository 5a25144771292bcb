import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { deviceName } from '@/platform/server';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { FormScreen } from '@/ui/form/FormScreen';
import { Inline } from '@/ui/layout';
import { goHome } from '@/ui/navigation';
import { Progress } from '@/ui/Progress';
import { useWording } from '@/ui/wording';
import { accounts, diaries } from '../diary/diaries';
import { StartUpGate } from '../diary/StartUpGate';
import { EmailField, PasswordField } from './fields';
import { useServerCall } from './refusals';

function SignInForm() {
  const { t } = useWording();
  const callServer = useServerCall();
  const form = useForm({ defaultValues: { email: diaries.opened()?.signIn?.email ?? '', password: '' } });
  const [downloaded, setDownloaded] = useState<number>();

  const askToJoin = () =>
    confirm({
      title: t('account.join.title'),
      body: t('account.join.body'),
      confirmLabel: t('account.join.confirm'),
      cancelLabel: t('account.join.cancel'),
    });

  return (
    <FormScreen
      title={t('account.signIn')}
      form={form}
      disposable
      saveLabel={t('account.signIn')}
      onSave={(credentials) =>
        callServer(
          accounts.signIn({ ...credentials, device: deviceName }, { askToJoin, onDownload: setDownloaded }),
        ).finally(() => setDownloaded(undefined))
      }
      onDone={goHome}
      footer={downloaded !== undefined && <Progress label={t('account.downloading')} share={downloaded} />}
    >
      <EmailField />
      <PasswordField name="password" label={t('account.password')} />
      <Inline>
        <Button
          compact
          look="plain"
          label={t('account.reset.forgot')}
          onPress={() => router.navigate('/forgot-password')}
        />
      </Inline>
    </FormScreen>
  );
}

export const SignInScreen = () => (
  <StartUpGate>
    <SignInForm />
  </StartUpGate>
);
