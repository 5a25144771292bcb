import { accountsApi } from '@asthma-diary/core/api/accounts';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { FormScreen } from '@/ui/form/FormScreen';
import { Card, Footnote } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { request } from '../diary/diaries';
import { EmailField, PasswordField } from './fields';
import { useServerCall } from './refusals';

export function ForgotPasswordScreen() {
  const { t, language } = useWording();
  const callServer = useServerCall();
  const form = useForm({ defaultValues: { email: '' } });
  const [sent, setSent] = useState(false);
  if (sent) {
    return (
      <Screen title={t('account.reset.title')}>
        <Card>
          <EmptyState
            icon={MailCheck}
            title={t('account.reset.sent')}
            body={t('account.reset.sentBody', { email: form.getValues('email').trim() })}
          >
            <Button look="tinted" label={t('common.close')} onPress={goBack} />
          </EmptyState>
        </Card>
      </Screen>
    );
  }
  return (
    <FormScreen
      title={t('account.reset.title')}
      form={form}
      disposable
      saveLabel={t('account.reset.send')}
      onSave={({ email }) => callServer(request(accountsApi.requestReset, { email, language }))}
      onDone={() => setSent(true)}
    >
      <Footnote>{t('account.reset.ask')}</Footnote>
      <EmailField />
    </FormScreen>
  );
}

/** Opened by the mailed link. It needs no diary, so it works beside a tab that has one open. */
export function ResetPasswordScreen() {
  const { t } = useWording();
  const callServer = useServerCall();
  const token = new URLSearchParams(useLocalSearchParams<{ '#'?: string }>()['#']).get('token') ?? '';
  const form = useForm({ defaultValues: { password: '' } });
  return (
    <FormScreen
      title={t('account.reset.title')}
      form={form}
      disposable
      onSave={({ password }) => callServer(request(accountsApi.reset, { token, password }))}
      onDone={() => {
        showToast({ message: t('account.reset.done') });
        router.replace('/sign-in');
      }}
    >
      <PasswordField name="password" label={t('account.newPassword')} isNew />
    </FormScreen>
  );
}
