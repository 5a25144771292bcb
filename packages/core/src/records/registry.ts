/** Every kind of record. Storage, sync, backup and deletion all work from this one list. */

import type { z } from 'zod';
import { attackSchema } from '../attacks/attack';
import { documentSchema } from '../documents/document';
import { doseSchema } from '../doses/dose';
import { lowReadingSchema } from '../emergency/lowReading';
import { medicineSchema } from '../medicines/medicine';
import { medicinePhotoSchema } from '../medicines/photo';
import { scheduleSchema } from '../medicines/schedule';
import { personSchema } from '../people/person';
import { actionPlanSchema } from '../plan/actionPlan';
import { keptDaySchema } from '../pollen/keptDay';
import { readingSchema } from '../readings/reading';
import { personalBestSchema, zoneLimitsSchema } from '../readings/zones';
import { measureReminderSchema, medicineReminderSchema } from '../reminders/reminder';
import { curveSchema } from '../spirometry/curve';
import { stockChangeSchema } from '../stock/stock';
import { symptomsSchema } from '../symptoms/symptoms';

export interface KindDefinition {
  /** The body's shape, with the widest ranges. Age limits and "no future times" belong to forms. */
  schema: z.ZodObject;
  /** The kind with which this one is deleted, named in the field `<parent>Id`. All go with their person too. */
  parent?: string;
}

export const registry = {
  person: { schema: personSchema },
  personalBest: { schema: personalBestSchema },
  zoneLimits: { schema: zoneLimitsSchema },
  reading: { schema: readingSchema },
  curve: { schema: curveSchema, parent: 'reading' },
  lowReading: { schema: lowReadingSchema },
  symptoms: { schema: symptomsSchema },
  attack: { schema: attackSchema },
  actionPlan: { schema: actionPlanSchema },
  medicine: { schema: medicineSchema },
  schedule: { schema: scheduleSchema, parent: 'medicine' },
  stockChange: { schema: stockChangeSchema, parent: 'medicine' },
  medicineReminder: { schema: medicineReminderSchema, parent: 'medicine' },
  medicinePhoto: { schema: medicinePhotoSchema, parent: 'medicine' },
  measureReminder: { schema: measureReminderSchema },
  dose: { schema: doseSchema, parent: 'medicine' },
  pollenDay: { schema: keptDaySchema },
  document: { schema: documentSchema },
} satisfies Record<string, KindDefinition>;

export type Kind = keyof typeof registry;

export const kinds = Object.keys(registry) as Kind[];

export const definitionOf = (kind: Kind): KindDefinition => registry[kind];

export type Body<K extends Kind> = z.infer<(typeof registry)[K]['schema']>;

/** A record as rules and screens see it. A person's `personId` is its own `id`. */
export type DiaryRecord<K extends Kind = Kind> = {
  [Each in K]: Body<Each> & { kind: Each; id: string; personId: string };
}[K];
