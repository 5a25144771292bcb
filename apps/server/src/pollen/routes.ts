import { ApiError } from '@asthma-diary/core/api/errors';
import { pollenApi } from '@asthma-diary/core/api/pollen';
import { throttle } from '../accounts/throttle';
import { withUser } from '../db/database';
import { route } from '../http/route';
import { clockIn, outlookAt } from './outlook';

const outlook = route(pollenApi.outlook, async ({ db, settings, body, caller, request }) => ({
  days: await outlookAt({ db, settings, log: request.log, now: Date.now() }, body.spot, body.today, () =>
    // A new place may cost the operator a paid call.
    throttle(db, 'newPollenPlace', caller.userId),
  ),
}));

const setPushToken = route(pollenApi.setPushToken, async ({ db, settings, body, caller }) => {
  const { token, timeZone, language } = body;
  if (!token || !settings.push) {
    await withUser(db, caller.userId, (query) =>
      query('DELETE FROM push_tokens WHERE sign_in_id = $1', [caller.signInId]),
    );
    return { pushes: false };
  }
  try {
    clockIn(timeZone, Date.now());
  } catch {
    throw new ApiError('invalidRequest', 'The time zone is not known.');
  }
  // A phone that was signed out while offline must stop getting the earlier sign-in's alerts.
  await db.query('DELETE FROM push_tokens WHERE token = $1 AND sign_in_id <> $2', [token, caller.signInId]);
  await withUser(db, caller.userId, (query) =>
    query(
      `INSERT INTO push_tokens (user_id, sign_in_id, token, time_zone, language)
       VALUES (current_user_id(), $1, $2, $3, $4)
       ON CONFLICT (user_id, sign_in_id) DO UPDATE SET token = $2, time_zone = $3, language = $4`,
      [caller.signInId, token, timeZone, language],
    ),
  );
  return { pushes: true };
});

export const pollenRoutes = [outlook, setPushToken];
