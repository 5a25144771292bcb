import { z } from 'zod';
import { entryFields } from '../records/fields';

export const symptomScales = ['cough', 'wheeze', 'breathless', 'nightWaking'] as const;
export type SymptomScale = (typeof symptomScales)[number];

export const severities = [0, 1, 2, 3] as const;
export type Severity = (typeof severities)[number];

export const triggers = [
  'cold',
  'pollen',
  'exercise',
  'coldAir',
  'dust',
  'animals',
  'smoke',
  'mould',
  'stress',
  'fumes',
] as const;
export type Trigger = (typeof triggers)[number];

/** Absent means unanswered, which is not 0. */
const severitySchema = z.literal(severities).optional();

export const symptomsSchema = z.object({
  ...entryFields,
  cough: severitySchema,
  wheeze: severitySchema,
  breathless: severitySchema,
  nightWaking: severitySchema,
  activityLimited: z.boolean().optional(),
  tooBreathless: z.boolean().optional(),
  triggers: z.array(z.enum(triggers)).max(triggers.length).optional(),
});

export type Symptoms = z.infer<typeof symptomsSchema>;

export const NO_SYMPTOMS = {
  cough: 0,
  wheeze: 0,
  breathless: 0,
  nightWaking: 0,
  activityLimited: false,
} as const satisfies Partial<Symptoms>;

/** The worst answer, or undefined if no scale was answered. Too breathless to measure is severe. */
export function worstSeverity(entry: Symptoms): Severity | undefined {
  if (entry.tooBreathless) return 3;
  const answers = symptomScales.flatMap((scale) => entry[scale] ?? []);
  return answers.length > 0 ? (Math.max(...answers) as Severity) : undefined;
}

/** Only when every scale was answered with "none". */
export const isSymptomFree = (entry: Symptoms): boolean =>
  symptomScales.every((scale) => entry[scale] === 0) && !entry.activityLimited && !entry.tooBreathless;

export const saysAnything = (entry: Symptoms): boolean =>
  worstSeverity(entry) !== undefined ||
  entry.activityLimited !== undefined ||
  Boolean(entry.triggers?.length || entry.note);
