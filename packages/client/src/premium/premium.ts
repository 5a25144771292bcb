/** With an account the server decides, and without one the device's store. Its last yes lasts 7 days. */
import {
  MAX_RECEIPTS,
  PREMIUM_GRACE_MS,
  type PremiumReply,
  premiumApi,
} from '@asthma-diary/core/api/premium';
import { DAY } from '@asthma-diary/core/time/dates';
import type { OpenedDiary } from '../diary/openDiary';
import type { Store } from '../store/store';
import type { Billing, Purchase } from './billing';

const NOTE = 'premiumUntil';

type Diary = Pick<OpenedDiary, 'store' | 'auth'>;

export type PremiumOutcome =
  'unlocked' | 'none' | 'cancelled' | 'failed' | NonNullable<PremiumReply['hindrance']>;

export async function hasPremium(store: Store): Promise<boolean> {
  const left = ((await store.note<number>(NOTE)) ?? 0) - store.now();
  // More than that is left only if the clock was turned back.
  return left > 0 && left <= PREMIUM_GRACE_MS + DAY;
}

export const hasEverBought = async (store: Store): Promise<boolean> => (await store.note(NOTE)) !== undefined;

async function decide({ auth }: Diary, purchases?: Purchase[]): Promise<PremiumReply | undefined> {
  const paid = purchases?.filter(({ pending }) => !pending) ?? [];
  if (!auth.signIn()) return purchases && { validForMs: paid.length > 0 ? PREMIUM_GRACE_MS : 0 };
  const receipts = paid.slice(0, MAX_RECEIPTS).map(({ store, proof }) => ({ store, proof }));
  return auth.call(premiumApi.check, { receipts }).catch(() => undefined);
}

/** Also completes a purchase that was cut short. Without `billing` there is no store on this device. */
export async function checkPremium(diary: Diary, billing?: Billing): Promise<PremiumOutcome> {
  const { store } = diary;
  const purchases = await billing?.purchases().catch(() => undefined);
  const reply = await decide(diary, purchases);
  if (!reply) return 'unreachable';
  if (reply.validForMs > 0) {
    await store.setNote(NOTE, store.now() + reply.validForMs);
    // One that fails to finish is listed again next time.
    for (const { pending, finish } of purchases ?? []) if (!pending) await finish().catch(() => {});
    return 'unlocked';
  }
  if (await hasEverBought(store)) await store.setNote(NOTE, 0);
  if (billing && !purchases) return 'unreachable';
  return reply.hindrance ?? (purchases?.some(({ pending }) => pending) ? 'pending' : 'none');
}

export async function buyPremium(diary: Diary, billing: Billing): Promise<PremiumOutcome> {
  // So that the next start looks for the purchase, if this one ends in the middle of it.
  if (!(await hasEverBought(diary.store))) await diary.store.setNote(NOTE, 0);
  const ending = await billing.buy().catch(() => 'failed' as const);
  if (ending === 'cancelled' || ending === 'pending') return ending;
  // A store can report a failure for a purchase that went through.
  const outcome = await checkPremium(diary, billing);
  return outcome === 'none' || (ending === 'failed' && outcome !== 'unlocked') ? 'failed' : outcome;
}

export async function restorePremium(diary: Diary, billing?: Billing): Promise<PremiumOutcome> {
  const restored = await billing?.restore().then(
    () => true,
    () => false,
  );
  const outcome = await checkPremium(diary, billing);
  return outcome === 'none' && restored === false ? 'unreachable' : outcome;
}
