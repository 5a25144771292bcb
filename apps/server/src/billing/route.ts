/** The server alone decides who has premium: an account with a purchase that a store confirmed in the last week. */
import {
  PREMIUM_GRACE_MS,
  type PremiumReply,
  premiumApi,
  type Receipt,
} from '@asthma-diary/core/api/premium';
import { HOUR } from '@asthma-diary/core/time/dates';
import { throttle } from '../accounts/throttle';
import { digestOf } from '../accounts/tokens';
import { withUser } from '../db/database';
import { route } from '../http/route';
import { askStore } from './stores';

/** So a refund shows within this time of the app's next question. */
const ASK_AGAIN_MS = HOUR;

export const premiumRoute = route(
  premiumApi.check,
  async ({ db, settings, body, caller: { userId }, request }) => {
    const own = <Row>(sql: string, params?: unknown[]) =>
      withUser(db, userId, (query) => query<Row>(sql, params));
    const [held] = await own<Receipt & { age: number }>(
      'SELECT store, proof, (extract(epoch FROM now() - confirmed_at) * 1000)::float8 AS age FROM purchases ORDER BY age',
    );
    const reply: PremiumReply = { validForMs: held ? Math.max(0, PREMIUM_GRACE_MS - held.age) : 0 };
    if (held && held.age < ASK_AGAIN_MS) return reply;

    const receipts = [...(held ? [held] : []), ...body.receipts.filter(({ proof }) => proof !== held?.proof)];
    if (receipts.length > 0) await throttle(db, 'receipts', userId);
    for (const receipt of receipts) {
      const verdict = await askStore(settings, receipt).catch((err) => {
        request.log.warn({ err }, 'A store could not be asked');
        return { state: 'unreachable' as const };
      });
      if (verdict.state === 'owned') {
        const key = digestOf(`${receipt.store} ${verdict.purchaseId}`);
        // A purchase unlocks one account: the last that restored it.
        await db.query('DELETE FROM purchases WHERE purchase_key = $1 AND user_id <> $2', [key, userId]);
        await own(
          `WITH others AS (DELETE FROM purchases WHERE purchase_key <> $1)
         INSERT INTO purchases VALUES (current_user_id(), $1, $2, $3)
         ON CONFLICT (user_id, purchase_key) DO UPDATE SET proof = $3, confirmed_at = now()`,
          [key, receipt.store, receipt.proof],
        );
        return { validForMs: PREMIUM_GRACE_MS };
      }
      reply.hindrance = verdict.state;
      if (receipt === held && verdict.state === 'refused') {
        await own('DELETE FROM purchases WHERE proof = $1', [held.proof]);
        reply.validForMs = 0;
      }
    }
    return reply;
  },
);
