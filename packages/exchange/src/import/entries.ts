/** What every kind of file does with the values that it has found. */
import { contentOf, type ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import { bestOfBlows, MAX_BLOWS, type Reading } from '@asthma-diary/core/readings/reading';
import { type Moment, wallTimeOf } from '@asthma-diary/core/time/moment';
import { limits, Refusal } from '../problems';
import type { Outcome, Place, Skip } from './outcome';
import type { Quantity } from './values';

/** Keeps the best ones, in the order in which they were blown. */
export function setOfBlows(blows: number[]): Pick<Reading, 'value' | 'blows'> {
  const kept = [...blows];
  while (kept.length > MAX_BLOWS) kept.splice(kept.lastIndexOf(Math.min(...kept)), 1);
  return bestOfBlows(kept);
}

/** Puffs belong to no medicine, so they never touch a stock. */
export const entryOf = (quantity: Quantity, value: number, moment: Moment): ImportedEntry =>
  quantity === 'puffs'
    ? { kind: 'dose', ...moment, purpose: 'relief', status: 'taken', amount: value }
    : { kind: 'reading', ...moment, type: quantity, value, source: 'import' };

export function createCollector({ keepsRepeats = false } = {}) {
  const entries: ImportedEntry[] = [];
  const skipped: Skip[] = [];
  const seen = new Set<string>();

  function checkCount(): void {
    if (entries.length + skipped.length > limits.entries)
      throw new Refusal({ cause: 'tooManyRows', max: limits.entries });
  }

  function skip(fault: Skip): void {
    skipped.push(fault);
    checkCount();
  }

  return {
    skip,
    /** Without a clock time, two equal entries may well be two events. */
    add(entry: ImportedEntry, place: Place): void {
      if (!keepsRepeats && !entry.precision) {
        const key = `${entry.at} ${contentOf(entry)} ${entry.note ?? ''}`;
        if (seen.has(key)) {
          skip({ reason: 'duplicate', text: '', place });
          return;
        }
        seen.add(key);
      }
      entries.push(entry);
      checkCount();
    },
    outcome: (): Outcome => ({ entries: entries.sort((a, b) => wallTimeOf(a) - wallTimeOf(b)), skipped }),
  };
}
