import { isOnlyOnDevice } from '@asthma-diary/client/account/accounts';
import { Controller, useForm } from 'react-hook-form';
import { deviceName } from '@/platform/server';
import { ErrorText } from '@/ui/Field';
import { FormScreen } from '@/ui/form/FormScreen';
import { Column, Footnote } from '@/ui/layout';
import { goHome } from '@/ui/navigation';
import { RowGroup } from '@/ui/Row';
import { CheckRow } from '@/ui/toggles';
import { useWording } from '@/ui/wording';
import { accounts, diaries } from '../diary/diaries';
import { StartUpGate } from '../diary/StartUpGate';
import { EmailField, PasswordField } from './fields';
import { useServerCall } from './refusals';

function SignUpForm() {
  const { t } = useWording();
  const callServer = useServerCall();
  const form = useForm({ defaultValues: { email: '', password: '', consent: false } });
  const diary = diaries.opened();
  return (
    <FormScreen
      title={t('account.signUp')}
      form={form}
      disposable
      saveLabel={t('account.signUp')}
      onSave={({ email, password }) => callServer(accounts.signUp({ email, password, device: deviceName }))}
      onDone={goHome}
    >
      <Footnote>
        {t('account.why')} {diary && isOnlyOnDevice(diary) && t('account.keepsEverything')}
      </Footnote>
      <EmailField />
      <PasswordField name="password" label={t('account.password')} isNew />
      <Controller
        name="consent"
        rules={{ required: t('account.consentNeeded') }}
        render={({ field, fieldState }) => (
          <Column gap="s">
            <RowGroup>
              <CheckRow
                title={t('account.consent')}
                detail={t('account.consentDetail')}
                checked={field.value}
                onChange={field.onChange}
              />
            </RowGroup>
            <ErrorText message={fieldState.error?.message} />
          </Column>
        )}
      />
    </FormScreen>
  );
}

export const SignUpScreen = () => (
  <StartUpGate>
    <SignUpForm />
  </StartUpGate>
);
