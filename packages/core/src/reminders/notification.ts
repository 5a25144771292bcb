/** A notification as core plans it. The system keeps it, and hands its target back when it is tapped. */

import { z } from 'zod';
import { type DoseRef, doseKeyOf } from '../medicines/occurrences';
import { readingTypes } from '../readings/measures';
import { idSchema } from '../records/fields';
import { localDateSchema } from '../time/moment';

const doseRefSchema = z.object({ medicineId: idSchema, date: localDateSchema, slotId: z.string() });

/** It names records by id alone, since the system stores it unencrypted. */
export const targetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('doses'), personId: idSchema, doses: z.array(doseRefSchema) }),
  z.object({
    type: z.literal('measure'),
    personId: idSchema,
    readingType: z.enum(readingTypes),
    reminderId: idSchema,
    date: localDateSchema,
  }),
  /** Opens a screen of the app. */
  z.object({ type: z.literal('screen'), personId: idSchema.optional(), path: z.string().regex(/^\/(?!\/)/) }),
]);

export type Target = z.infer<typeof targetSchema>;
export type TargetOf<Type extends Target['type']> = Extract<Target, { type: Type }>;

export type NotificationAction = 'open' | 'taken' | 'snooze';

export const buttonsByTarget = {
  doses: ['taken', 'snooze'],
  measure: ['snooze'],
  screen: [],
} as const satisfies Record<Target['type'], NotificationAction[]>;

export interface PlannedNotification {
  id: string;
  at: number;
  /** It is meant for the clock time of `at`, wherever the phone is by then. Otherwise for that instant. */
  followsClock: boolean;
  title: string;
  body: string;
  target: Target;
}

/** What a notification carries, and a tap brings back. */
export const payloadSchema = z.object({ at: z.number(), target: targetSchema });

export type Payload = z.infer<typeof payloadSchema>;

export interface NotificationResponse extends Payload {
  action: NotificationAction;
}

/** Names each thing that the target asks for, whatever time it is moved to. */
export function promptKeysOf(target: Target): string[] {
  if (target.type === 'doses') return target.doses.map(doseKeyOf);
  return target.type === 'measure' ? [`${target.reminderId}/${target.date}`] : [];
}

/** Reads dose keys back from a route, where they stand with commas between them. */
export const doseRefsIn = (keys = ''): DoseRef[] =>
  keys.split(',').flatMap((key) => {
    const [medicineId, date, slotId] = key.split('/');
    return doseRefSchema.safeParse({ medicineId, date, slotId }).data ?? [];
  });
