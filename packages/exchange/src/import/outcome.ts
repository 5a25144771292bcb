import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import type { Person } from '@asthma-diary/core/people/person';
import type { ValueRange, WeightUnit } from '@asthma-diary/core/readings/measures';
import type { Wording } from '@asthma-diary/core/wording/wording';

export interface ImportContext {
  now: number;
  /** Their age sets the lower limits. */
  person: Person;
  /** The unit in which they think of their weight. */
  weightUnit: WeightUnit;
}

export type Fault =
  | { reason: 'outOfRange'; text: string; range: ValueRange; unit: string }
  | {
      reason:
        | 'noDate'
        | 'badDate'
        | 'badTime'
        | 'future'
        | 'noValue'
        | 'notANumber'
        | 'unknownUnit'
        | 'unknownType'
        | 'unknownAnswer'
        | 'medicine'
        | 'extraCells'
        | 'noteCut'
        | 'duplicate'
        | 'noTable'
        | 'unreadable'
        | 'cutOff';
      text: string;
    };

/** A row as the spreadsheet numbers it. Apple's records have no number, and are named by their time. */
export type Place = { row: number; sheet?: string } | { label: string };

export type Skip = Fault & { place: Place };

export interface Outcome {
  /** Oldest first. */
  entries: ImportedEntry[];
  skipped: Skip[];
}

export const isFault = (read: unknown): read is Fault =>
  typeof read === 'object' && read !== null && 'reason' in read;

const MAX_QUOTED_LENGTH = 60;

/** A piece of the file, on one line and without what would steer a terminal. */
export const quoted = (text: string): string => text.slice(0, MAX_QUOTED_LENGTH).replace(/\p{Cc}+/gu, ' ');

export function describePlace(place: Place, { t }: Wording): string {
  if ('label' in place) return quoted(place.label);
  const row = t('exchange.row', { row: place.row });
  return place.sheet ? `${quoted(place.sheet)}, ${row}` : row;
}

export function describeFault(fault: Fault, { t, format }: Wording): string {
  const range = 'range' in fault && {
    min: format.number(fault.range.min),
    max: `${format.number(fault.range.max)} ${fault.unit}`.trim(),
  };
  return t(`exchange.skip.${fault.reason}`, { text: quoted(fault.text), ...range });
}
