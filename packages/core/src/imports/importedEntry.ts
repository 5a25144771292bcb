/** An entry that was read from a file and belongs to no diary yet. */
import { measures, roundTo } from '../readings/measures';
import type { Body } from '../records/registry';
import { symptomScales } from '../symptoms/symptoms';
import { MINUTE } from '../time/dates';
import { dateOf, wallTimeOf } from '../time/moment';

export const importedKinds = ['reading', 'lowReading', 'dose', 'symptoms', 'attack'] as const;
type ImportedKind = (typeof importedKinds)[number];

export type ImportedEntry = { [K in ImportedKind]: Body<K> & { kind: K } }[ImportedKind];

/** What an entry says, as exactly as a file can say it. Notes are left out. */
export function contentOf(entry: ImportedEntry): string {
  switch (entry.kind) {
    case 'reading':
      return `${entry.type} ${roundTo(entry.value, measures[entry.type].decimals)} ${entry.reliever ?? ''}`;
    case 'lowReading':
      return `low ${entry.type} ${entry.value}`;
    case 'dose':
      return `${entry.purpose} ${entry.amount}`;
    case 'symptoms':
      return `symptoms ${symptomScales.map((scale) => entry[scale])}`;
    case 'attack':
      return entry.type;
  }
}

/** Equal for an entry and its copy in another file. Apps differ in whether they keep seconds. */
export function likenessOf(entry: ImportedEntry, clock: 'wall' | 'utc' = 'wall'): string {
  const time = clock === 'wall' ? wallTimeOf(entry) : entry.at;
  const when = entry.precision ? `${dateOf(entry)} ${entry.precision}` : Math.floor(time / MINUTE);
  return `${when} ${contentOf(entry)}`;
}
