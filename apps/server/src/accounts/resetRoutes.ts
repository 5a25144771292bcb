import { accountsApi } from '@asthma-diary/core/api/accounts';
import { ApiError } from '@asthma-diary/core/api/errors';
import { createTranslate } from '@asthma-diary/core/wording/translate';
import { withUser } from '../db/database';
import { route } from '../http/route';
import { hashNewPassword } from './passwords';
import { throttle } from './throttle';
import { digestOf, newToken } from './tokens';

const RESET_MINUTES = 30;

const requestReset = route(
  accountsApi.requestReset,
  async ({ body: { email, language }, db, settings, sendMail, request }) => {
    await throttle(db, 'perAddress', `reset ${request.ip}`);
    await throttle(db, 'resetMail', email);
    // Never from the Host header, which the sender chooses.
    const origin = settings.publicUrl ?? `http://localhost:${request.socket.localPort}`;

    async function mailLink() {
      const [account] = await db.query<{ user_id: string }>('SELECT user_id FROM accounts WHERE email = $1', [
        email,
      ]);
      if (!account) return;
      const token = newToken();
      await withUser(db, account.user_id, (query) =>
        query(
          `INSERT INTO password_resets VALUES (current_user_id(), $1, now() + make_interval(mins => $2))
         ON CONFLICT (user_id) DO UPDATE SET token_hash = excluded.token_hash, expires_at = excluded.expires_at`,
          [digestOf(token), RESET_MINUTES],
        ),
      );
      const t = createTranslate(language);
      // After the #, the token reaches no server's log.
      const link = `${origin}/reset-password#token=${token}`;
      await sendMail({
        to: email,
        subject: t('account.reset.mailSubject'),
        text: t('account.reset.mailBody', { link, minutes: RESET_MINUTES }),
      });
    }

    // Not awaited, so that the reply takes no longer for a known address.
    request.server.finishBeforeClosing(
      mailLink().catch((error) => request.log.error({ err: error }, 'a reset mail could not be sent')),
    );
    return {};
  },
);

const reset = route(accountsApi.reset, async ({ body: { token, password }, db, request }) => {
  await throttle(db, 'perAddress', `reset ${request.ip}`);
  const passwordHash = await hashNewPassword(password);
  const [asked] = await db.query<{ user_id: string }>(
    'SELECT user_id FROM password_resets WHERE token_hash = $1',
    [digestOf(token)],
  );
  const changed =
    asked &&
    (await withUser(db, asked.user_id, async (query) => {
      const used = await query(
        'DELETE FROM password_resets WHERE token_hash = $1 AND expires_at > now() RETURNING user_id',
        [digestOf(token)],
      );
      if (used.length === 0) return false;
      await query('UPDATE accounts SET password_hash = $1', [passwordHash]);
      await query('DELETE FROM sign_ins');
      return true;
    }));
  if (!changed) throw new ApiError('resetExpired', 'This link has expired or has been used.');
  await db.flush();
  return {};
});

export const resetRoutes = [requestReset, reset];
