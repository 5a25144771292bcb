/** Symptoms in a table: 0 to 3, or the words for them. */
import {
  type Severity,
  type Symptoms,
  severities,
  symptomScales,
  triggers,
} from '@asthma-diary/core/symptoms/symptoms';
import type { Fault } from '../outcome';
import { plainWords, type Role } from './headings';

const SEVERITY_WORDS = [
  /^(0( 0+)?|no|none|nein|keine?r?)$/,
  /^(1( 0+)?|mild|slight|leicht|gering)$/,
  /^(2( 0+)?|moderate|medium|mittel|maessig)$/,
  /^(3( 0+)?|severe|strong|stark|schwer)$/,
];

const severityNamed = (text: string): Severity | undefined =>
  severities.find((severity) => SEVERITY_WORDS[severity]?.test(plainWords(text)));

const symptomRoles: Role[] = [...symptomScales, 'activityLimited', 'tooBreathless', 'triggers'];

export const isSymptom = (role: Role): boolean => symptomRoles.includes(role);

/** A plain "yes" says nothing of how bad it was, so it is no answer on a scale. */
export function readAnswer(role: Role, text: string): Partial<Symptoms> | Fault {
  if (role === 'triggers') {
    const named = text.split(/\W+/);
    const known = triggers.filter((trigger) => named.includes(trigger));
    return known.length > 0 ? { triggers: known } : { reason: 'unknownAnswer', text };
  }
  if (role === 'activityLimited' || role === 'tooBreathless') {
    const isYes = /^(1|yes|ja|true|wahr|x)$/i.test(text);
    const isNo = /^(0|no|nein|false|falsch)$/i.test(text);
    return isYes || isNo ? { [role]: isYes } : { reason: 'unknownAnswer', text };
  }
  const severity = severityNamed(text);
  return severity === undefined ? { reason: 'unknownAnswer', text } : { [role]: severity };
}
