/** What a column's heading says that it holds, in English and German. */
import { readingTypes } from '@asthma-diary/core/readings/measures';
import { symptomScales } from '@asthma-diary/core/symptoms/symptoms';
import { type DayPart, dayPartNamed } from '../times';
import { isQuantity, type Quantity, unitNamed } from '../values';

/** Those that a person can give a column. */
export const offeredRoles = [
  'ignore',
  'date',
  'time',
  ...readingTypes,
  'puffs',
  ...symptomScales,
  'reliever',
  'note',
] as const;

export type Role =
  | (typeof offeredRoles)[number]
  | ('year' | 'month' | 'day' | 'hour' | 'minute' | 'offset' | 'person')
  | ('activityLimited' | 'tooBreathless' | 'triggers')
  /** A table with one value a row, such as our own CSV. */
  | ('type' | 'value' | 'unit' | 'blows' | 'detail' | 'source');

export interface Meaning {
  role: Role;
  unit?: string;
  part?: DayPart;
  reliever?: 'before' | 'after';
}

const MAX_HEADING_LENGTH = 200;

/** Lower case, with words apart and umlauts spelled out. */
export const plainWords = (text: string): string =>
  text
    .slice(0, MAX_HEADING_LENGTH)
    .normalize('NFKC')
    .replace(/([a-z]{3})([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/[äöüß]/g, (letter) => ({ ä: 'ae', ö: 'oe', ü: 'ue' })[letter] ?? 'ss')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[^a-z\d%/]+/g, ' ')
    .trim();

/** Figures that are worked out or aimed at, and other measures whose names resemble ours. */
const NOT_MEASURED =
  /personal|persoenlich|\bpb\b|predict|\bpred\b|\bsoll|target|goal|ziel|average|\bavg\b|\bmean\b|mittel(wert)?\b(?<!.mittel)|durchschnitt|variab|schwank|\bdiff|change|trend|\bzone|ampel|fvc|ratio\b|\bfat\b|fett|bone|knochen|musc|musk|\blean\b|water|wasser|bmi|index|birth|geburt|preventer|controller|maintenance|dauer|[ck]ortison|steroid|remaining|\bleft\b/;

/** The first that fits. */
const names: [Role, RegExp][] = [
  ['note', /\bnotes?\b|comment|remark|\bmemo\b|notiz|kommentar|[ab][ne]merkung|besonderheit/],
  ['offset', /^(utc )?offset$/],
  ['ignore', NOT_MEASURED],
  [
    'date',
    /\bdate\b|datum|^datetime|time ?stamp|zeitstempel|zeitpunkt|^(when|wann|measured at|gemessen am)$/,
  ],
  ['time', /\btime\b|uhrzeit|\bzeit\b|tageszeit|messzeit|part of day|^(am\/? ?pm|session|period)$/],
  ['fev1', /\bfev\b(?! [2-9])|einsekunden/],
  ['pef', /pea?k ?(expiratory )?flow|\bpefr?\b|\bpfr?\b|^peak$|spitzenfluss|atemstoss/],
  ['spo2', /\bs[ap] ?o 2|\bo 2\b|oxygen|saturation|\bsats?\b|sauerstoff|saettigung/],
  ['weight', /weight|gewicht|body mass/],
  ['tooBreathless', /^too breathless$/],
  ['activityLimited', /^activity limited$/],
  ['triggers', /^triggers$/],
  ['cough', /cough|husten/],
  ['wheeze', /wheez|giemen|pfeif/],
  ['breathless', /breathless|short(ness)? of breath|atemnot|luftnot|kurzatmig/],
  ['nightWaking', /night (waking|symptom)|naechtlich|nachts (auf)?(ge)?wach/],
  ['year', /^(year|jahr)$/],
  ['month', /^(month|monat)$/],
  ['day', /^(day|tag)$/],
  ['hour', /^(hour|stunde)$/],
  ['minute', /^minute$/],
  ['type', /^(type|typ|art|measure|metric|parameter|messgroesse)$/],
  ['value', /^(value|wert|messwert|result|ergebnis|reading)$/],
  ['unit', /^(units?|einheit)$/],
  ['blows', /^blows$/],
  ['detail', /^detail$/],
  ['source', /^source$/],
  ['person', /^(person|name|patient|child|kind|user|benutzer)$/],
];

const PUFFS = /puff|\bhu(b|ebe|be)\b|spruehst/;
const RELIEVER = /reliever|rescue|notfall|bedarf|\bsaba\b|salbu|albuterol|ventolin|sultanol|inhaler|spray/;
/** "Blow 2", "Versuch 1", "Mittags", or just "3". */
const BLOW = /\b(blow|try|attempt|reading|versuch|messung|wert|value|noon|midday|mittags?)\b|^\d$/;

export function relieverNamed(text: string): Meaning['reliever'] {
  const words = plainWords(text).replace(
    /\b(before|after|vor|nach) (dem |der )?(bed|sleep|wak|sport|exerc|schlaf|aufst)/,
    '',
  );
  const [before, after] = [/\b(pre|before|vor|vorher|davor)\b/, /\b(post|after|nach|nachher|danach)\b/].map(
    (pattern) => pattern.test(words),
  );
  return before === after ? undefined : before ? 'before' : 'after';
}

function unitIn(quantity: Quantity, heading: string): string | undefined {
  const words = heading
    .slice(0, MAX_HEADING_LENGTH)
    .toLowerCase()
    .replace(/\b(m?l)[ _]*(?:\/|_|per|pro)[ _]*(min|s)/, '$1/$2');
  return words
    .split(/[^a-z/%]+/)
    .map((word) => unitNamed(quantity, word))
    .find(Boolean);
}

/** `unnamed` is for "Morning", "pre2" or "Blow 1": a value of some measure, which the heading does not name. */
export function meaningOf(heading: string): (Meaning & { unnamed?: boolean }) | undefined {
  const words = plainWords(heading);
  const when = { part: dayPartNamed(words), reliever: relieverNamed(words) };
  const isPuffs = PUFFS.test(words) || (RELIEVER.test(words) && !when.reliever);
  const role = names.find(([, pattern]) => pattern.test(words))?.[0] ?? (isPuffs ? 'puffs' : undefined);
  if (!role) {
    const isValue = when.part || when.reliever || BLOW.test(words) || unitIn('pef', heading);
    return isValue ? { role: 'pef', ...when, unit: unitIn('pef', heading), unnamed: true } : undefined;
  }
  if (!isQuantity(role)) return { role, part: when.part };
  // A share of the personal best, or of the predicted value.
  if (role !== 'spo2' && /%|percent|prozent/.test(words)) return { role: 'ignore' };
  return { role, ...when, unit: unitIn(role, heading) };
}

/** The measure that a heading, or a cell in a column of types, names outright. */
export function measureNamed(text: string): Meaning | undefined {
  const meaning = meaningOf(text);
  return meaning && !meaning.unnamed && isQuantity(meaning.role) ? meaning : undefined;
}
