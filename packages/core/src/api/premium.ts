import { z } from 'zod';
import { DAY } from '../time/dates';
import type { Endpoint } from './endpoint';

/** The one-time unlock, under the same id in both stores. */
export const PREMIUM_PRODUCT = 'premium_unlock';

/** How long a store's yes lasts while it cannot be asked again. */
export const PREMIUM_GRACE_MS = 7 * DAY;

export const MAX_RECEIPTS = 3;

const receiptSchema = z.object({
  store: z.enum(['apple', 'google', 'sandbox']),
  /** Apple's signed transaction, which holds three certificates, or Google's purchase token. */
  proof: z.string().regex(/^[\w.-]{1,10000}$/),
});

export type Receipt = z.infer<typeof receiptSchema>;

export const premiumApi = {
  check: {
    method: 'POST',
    path: '/api/premium',
    summary: 'Have these receipts checked, if there are any, and learn whether the account has premium',
    signedIn: true,
    maxBytes: 32 * 1024,
    timeoutMs: 30_000,
    body: z.object({ receipts: z.array(receiptSchema).max(MAX_RECEIPTS) }),
    reply: z.object({
      /** 0 without premium. A length of time, so that the device's clock does not matter. */
      validForMs: z.number(),
      /** Why the receipts gave none. */
      hindrance: z.enum(['pending', 'refused', 'unreachable']).optional(),
    }),
  },
} as const satisfies Record<string, Endpoint>;

export type PremiumReply = z.infer<typeof premiumApi.check.reply>;
