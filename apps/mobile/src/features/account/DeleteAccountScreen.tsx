import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Button } from '@/ui/Button';
import { FormScreen } from '@/ui/form/FormScreen';
import { Card } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useWording } from '@/ui/wording';
import { accounts } from '../diary/diaries';
import { accountOnly } from './AccountOnly';
import { PasswordField } from './fields';
import { useServerCall } from './refusals';

export const DeleteAccountScreen = accountOnly(({ account }) => {
  const { t } = useWording();
  const callServer = useServerCall();
  const form = useForm({ defaultValues: { current: '' } });
  return (
    <FormScreen
      title={t('account.delete.title')}
      form={form}
      disposable
      saveLabel={t('account.delete.confirm')}
      saveLook="emergency"
      onSave={({ current }) => callServer(accounts.deleteAccount(account, current))}
    >
      <Card>
        <Text>{t('account.delete.body')}</Text>
        <Button
          look="tinted"
          label={t('account.delete.exportFirst')}
          onPress={() => router.navigate('/export')}
        />
      </Card>
      <PasswordField name="current" label={t('account.password')} />
    </FormScreen>
  );
});
