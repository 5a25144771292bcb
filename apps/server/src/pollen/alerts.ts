/** Each phone has its own record of rises, so that each is told in its own daytime. */
import type { Person } from '@asthma-diary/core/people/person';
import {
  ALERT_HOURS,
  alertedAllergens,
  describeRise,
  type LastHigh,
  POLLEN_PATH,
  watchDay,
} from '@asthma-diary/core/pollen/alerts';
import type { Language } from '@asthma-diary/core/wording/messages';
import { createWording } from '@asthma-diary/core/wording/wording';
import { IS_ALIVE } from '../accounts/signIns';
import { withUser } from '../db/database';
import type { Push } from '../push/sender';
import { clockIn, outlookAt, type PollenContext } from './outlook';

interface Phone {
  token: string;
  timeZone: string;
  language: Language;
  lastHigh: Record<string, LastHigh>;
}

const wordings = {
  en: createWording({ language: 'en', weightUnit: 'kg' }),
  de: createWording({ language: 'de', weightUnit: 'kg' }),
};

/** Records each rise before it is sent: a crash in between loses an alert rather than repeats one. */
export async function claimAlerts(context: PollenContext, userId: string): Promise<Push[]> {
  const { db, now } = context;
  const { phones, people } = await withUser(db, userId, async (query) => ({
    phones: await query<Phone>(
      `SELECT token, time_zone AS "timeZone", language, last_high AS "lastHigh"
       FROM push_tokens JOIN sign_ins ON id = sign_in_id WHERE ${IS_ALIVE}`,
    ),
    people: await query<Person & { id: string }>(
      `SELECT id, pollen_place AS "pollenPlace", allergens, pollen_alerts AS "pollenAlerts"
       FROM person_records WHERE pollen_place IS NOT NULL`,
    ),
  }));

  const pushes: Push[] = [];
  for (const { token, timeZone, language, lastHigh } of phones) {
    const { date, hour } = clockIn(timeZone, now);
    if (hour < ALERT_HOURS.from || hour >= ALERT_HOURS.until) continue;
    const after: Phone['lastHigh'] = {};
    const due: Push[] = [];
    for (const person of people) {
      const followed = alertedAllergens(person);
      if (!person.pollenPlace || followed.length === 0) continue;
      const [today] = await outlookAt(context, person.pollenPlace, date);
      if (!today) continue;
      const watched = watchDay(today, followed, lastHigh[person.id] ?? {});
      after[person.id] = watched.lastHigh;
      if (!watched.rise) continue;
      due.push({
        token,
        ...describeRise(watched.rise, wordings[language]),
        data: { at: now, target: { type: 'screen', personId: person.id, path: POLLEN_PATH } },
        // A phone that comes online at night is left in peace.
        ttl: (ALERT_HOURS.until - hour) * 3600,
      });
    }
    // A run that overlaps this one finds the record changed, and sends nothing.
    const claimed = await withUser(db, userId, (query) =>
      query(
        `UPDATE push_tokens SET last_high = $3::text::jsonb
         WHERE token = $1 AND last_high = $2::text::jsonb AND last_high <> $3::text::jsonb RETURNING token`,
        [token, JSON.stringify(lastHigh), JSON.stringify(after)],
      ),
    );
    if (claimed.length > 0) pushes.push(...due);
  }
  return pushes;
}
