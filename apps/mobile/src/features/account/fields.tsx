import { emailSchema, PASSWORD_LENGTH } from '@asthma-diary/core/api/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { IconButton } from '@/ui/Button';
import { FormText } from '@/ui/form/fields';
import { useWording } from '@/ui/wording';

const asTyped = { autoCapitalize: 'none', autoCorrect: false } as const;

export function EmailField() {
  const { t } = useWording();
  const check = (typed: string) =>
    emailSchema.safeParse(typed).success ? undefined : t('account.problem.email');
  return (
    <FormText
      name="email"
      label={t('account.email')}
      inputMode="email"
      autoComplete="email"
      {...asTyped}
      check={check}
    />
  );
}

export function PasswordField({ name, label, isNew }: { name: string; label: string; isNew?: boolean }) {
  const { t } = useWording();
  const [shown, setShown] = useState(false);
  const { min, max } = PASSWORD_LENGTH;
  function check(typed: string) {
    if (isNew) return typed.length < min ? t('account.problem.shortPassword', { min }) : undefined;
    return typed ? undefined : t('account.problem.noPassword');
  }
  return (
    <FormText
      name={name}
      label={label}
      hint={isNew ? t('account.passwordHint', { min }) : undefined}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      maxLength={max}
      {...asTyped}
      check={check}
      trailing={
        <IconButton
          icon={shown ? EyeOff : Eye}
          label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}
