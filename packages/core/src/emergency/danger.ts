/** Which entries put the red card on Home. Each stands for itself: a later good value hides none. */
import type { Entry } from '../history/entry';
import { rateReading, type ZoneHistory } from '../readings/zones';
import { DAY } from '../time/dates';

/** NHS home oximetry advice: at or below this, call for help. */
export const DANGEROUS_SPO2 = 92;

export type DangerReason = 'redZone' | 'lowSpo2' | 'belowRange' | 'severeBreathlessness' | 'tooBreathless';

export interface Danger {
  entry: Entry;
  reason: DangerReason;
  /** What a dismissal remembers. Correcting the entry to another alarming value gives a new key. */
  key: string;
}

function reasonOf(entry: Entry, zones: ZoneHistory): DangerReason | undefined {
  switch (entry.kind) {
    case 'lowReading':
      return 'belowRange';
    case 'reading':
      if (entry.type === 'spo2' && entry.value <= DANGEROUS_SPO2) return 'lowSpo2';
      return rateReading(entry, zones)?.zone === 'red' ? 'redZone' : undefined;
    case 'symptoms':
      if (entry.tooBreathless) return 'tooBreathless';
      return entry.breathless === 3 ? 'severeBreathlessness' : undefined;
    default:
      return undefined;
  }
}

/** The dangers of the last 24 hours, newest first. */
export function dangersAt(now: number, entries: Entry[], zones: ZoneHistory): Danger[] {
  return entries
    .filter((entry) => now - entry.at < DAY)
    .flatMap((entry) => {
      const reason = reasonOf(entry, zones);
      const key = `${entry.id} ${reason} ${'value' in entry ? entry.value : ''}`;
      return reason ? [{ entry, reason, key }] : [];
    })
    .sort((a, b) => b.entry.at - a.entry.at);
}
