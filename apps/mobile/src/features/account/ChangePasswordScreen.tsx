import { accountsApi } from '@asthma-diary/core/api/accounts';
import { useForm } from 'react-hook-form';
import { FormScreen } from '@/ui/form/FormScreen';
import { Footnote } from '@/ui/layout';
import { showToast } from '@/ui/toast';
import { useWording } from '@/ui/wording';
import { accountOnly } from './AccountOnly';
import { PasswordField } from './fields';
import { useServerCall } from './refusals';

export const ChangePasswordScreen = accountOnly(({ account }) => {
  const { t } = useWording();
  const callServer = useServerCall();
  const form = useForm({ defaultValues: { current: '', password: '' } });
  async function save(passwords: { current: string; password: string }) {
    await callServer(account.auth.call(accountsApi.changePassword, passwords));
    showToast({ message: t('account.change.done') });
  }
  return (
    <FormScreen title={t('account.change.title')} form={form} disposable onSave={save}>
      <PasswordField name="current" label={t('account.currentPassword')} />
      <PasswordField name="password" label={t('account.newPassword')} isNew />
      <Footnote>{t('account.change.note')}</Footnote>
    </FormScreen>
  );
});
