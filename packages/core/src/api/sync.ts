/** One request pushes and pulls. docs/sync.md has the rules. */
import { z } from 'zod';
import type { Envelope } from '../records/envelope';
import { idSchema } from '../records/fields';
import { versionSchema } from '../records/version';
import type { Endpoint } from './endpoint';

export const SYNC_PROTOCOL = 1;

export const SYNC_LIMITS = {
  recordsPerPush: 2000,
  requestBytes: 8 * 1024 * 1024,
  /** Characters of JSON. */
  recordLength: 128 * 1024,
  nesting: 8,
};

export const envelopeSchema = z.object({
  kind: z.string().regex(/^[a-zA-Z]{1,40}$/),
  id: idSchema,
  personId: idSchema,
  version: versionSchema,
  body: z.looseObject({}).nullable(),
}) satisfies z.ZodType<Envelope>;

const cursorSchema = z.object({
  /** All changes up to here have been pulled. */
  position: z.int().nonnegative(),
  /** The server's latest commit at the time, and that commit's random token. */
  commit: z.int().nonnegative(),
  token: idSchema,
});

export type Cursor = z.infer<typeof cursorSchema>;

export const refusalReasons = ['invalid', 'unknownKind', 'tooLarge', 'storageFull'] as const;
export type RefusalReason = (typeof refusalReasons)[number];

export const syncApi = {
  method: 'POST',
  path: '/api/sync',
  summary: 'Push changed records and pull what is new',
  signedIn: true,
  maxBytes: SYNC_LIMITS.requestBytes,
  body: z.object({
    protocol: z.int(),
    cursor: cursorSchema.nullable(),
    records: z
      .array(z.unknown())
      .max(SYNC_LIMITS.recordsPerPush)
      .describe('Shaped like those of the reply. Each is checked by itself.'),
  }),
  reply: z.discriminatedUnion('outcome', [
    z.object({
      outcome: z.literal('synced'),
      /** Every other pushed record is stored, or has lost to one that this or a later page brings. */
      refused: z.array(z.object({ index: z.int(), reason: z.enum(refusalReasons) })),
      records: z.array(envelopeSchema),
      cursor: cursorSchema,
    }),
    /** The server has lost data that this device has seen. Nothing was stored: push everything, without a cursor. */
    z.object({ outcome: z.literal('startOver') }),
  ]),
} as const satisfies Endpoint;
