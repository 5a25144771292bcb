import { Unreachable } from '@asthma-diary/client/api/request';
import { ApiError } from '@asthma-diary/core/api/errors';
import { FieldRefusal, Refusal } from '@/ui/form/FormScreen';
import { useWording } from '@/ui/wording';

const FIELD_OF = { emailTaken: 'email', passwordTooCommon: 'password', wrongPassword: 'current' } as const;

/** Wraps a form's call to the server, and puts a refusal into words beside its field. */
export function useServerCall(): (call: Promise<unknown>) => Promise<void> {
  const { t } = useWording();
  return async (call) => {
    try {
      await call;
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof Unreachable)) throw error;
      const { code, retryAfterSeconds = 60 } = error as Partial<ApiError>;
      switch (code) {
        case 'emailTaken':
        case 'passwordTooCommon':
        case 'wrongPassword':
          throw new FieldRefusal(FIELD_OF[code], t(`account.problem.${code}`));
        case 'wrongCredentials':
        case 'resetExpired':
        case 'tooManyRequests':
          throw new Refusal(t(`account.problem.${code}`, { minutes: Math.ceil(retryAfterSeconds / 60) }));
        default:
          throw new Refusal(t('account.problem.unreachable'));
      }
    }
  };
}
