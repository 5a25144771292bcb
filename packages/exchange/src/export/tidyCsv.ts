/** One row for each entry, with the same English names in every language, so that programs can rely on them. */
import type { Entry } from '@asthma-diary/core/history/entry';
import type { ImportedEntry } from '@asthma-diary/core/imports/importedEntry';
import { describeMedicine } from '@asthma-diary/core/medicines/describe';
import type { Medicine } from '@asthma-diary/core/medicines/medicine';
import { displayUnitOf, type WeightUnit } from '@asthma-diary/core/readings/measures';
import { worstSeverity } from '@asthma-diary/core/symptoms/symptoms';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Language } from '@asthma-diary/core/wording/messages';
import Papa from 'papaparse';
import { CONFIRMED_LOW, cellFromText } from './cells';
import { localTimeOf, offsetOf } from './isoTime';

const columns = [
  ...['time', 'type', 'value', 'unit', 'part_of_day', 'utc_offset', 'reliever', 'blows', 'detail', 'source'],
  ...['cough', 'wheeze', 'breathless', 'night_waking', 'activity_limited', 'too_breathless', 'triggers'],
  ...['person', 'note'],
] as const;

type Cells = Partial<Record<(typeof columns)[number], string | number>>;

export interface CsvOptions {
  personName?: string;
  medicines?: (Medicine & { id: string })[];
  weightUnit: WeightUnit;
  /** For a spreadsheet in that language. Without it, the file is plain CSV for programs. */
  spreadsheet?: Language;
}

const flag = (answer?: boolean) => (answer === undefined ? undefined : Number(answer));

function cellsOf(
  entry: Entry | ImportedEntry,
  { medicines = [], weightUnit }: CsvOptions,
  number: (value: number) => string,
): Cells | undefined {
  switch (entry.kind) {
    case 'reading': {
      const { symbol, fromStored } = displayUnitOf(entry.type, weightUnit);
      const { type, value, reliever, source } = entry;
      const blows = entry.blows?.map((blow) => number(fromStored(blow))).join(' | ');
      return { type, value: fromStored(value), unit: symbol, reliever, blows, source };
    }
    case 'lowReading': {
      const { type, value } = entry;
      return { type, value, unit: displayUnitOf(type, weightUnit).symbol, detail: CONFIRMED_LOW };
    }
    case 'dose': {
      if (entry.status !== 'taken') return undefined;
      const medicine = medicines.find(({ id }) => id === entry.medicineId);
      const detail = medicine && cellFromText(describeMedicine(medicine));
      if (entry.purpose === 'relief') return { type: 'puffs', value: entry.amount, unit: 'puffs', detail };
      return { type: 'dose', value: entry.amount, unit: medicine?.form, detail };
    }
    case 'symptoms':
      return {
        type: 'symptoms',
        value: worstSeverity(entry),
        cough: entry.cough,
        wheeze: entry.wheeze,
        breathless: entry.breathless,
        night_waking: entry.nightWaking,
        activity_limited: flag(entry.activityLimited),
        too_breathless: flag(entry.tooBreathless),
        triggers: entry.triggers?.join(' | '),
      };
    case 'attack':
      return { type: 'attack', value: entry.days, unit: entry.days && 'days', detail: entry.type };
    default:
      return undefined;
  }
}

export function tidyCsv(entries: (Entry | ImportedEntry)[], options: CsvOptions): string {
  const { spreadsheet, personName = '' } = options;
  const isGerman = spreadsheet === 'de';
  const number = (value: number) => (isGerman ? String(value).replace('.', ',') : String(value));
  const rows = entries.flatMap((entry) => {
    const own = cellsOf(entry, options, number);
    if (!own) return [];
    const { precision, note = '' } = entry;
    const cells: Cells = {
      // Excel takes a time with a "T" for text.
      time: precision ? dateOf(entry) : localTimeOf(entry).replace('T', spreadsheet ? ' ' : 'T'),
      part_of_day: precision === 'day' ? undefined : precision,
      utc_offset: `UTC${offsetOf(entry)}`,
      person: cellFromText(personName),
      note: cellFromText(note),
      ...own,
    };
    return [
      columns.map((column) => cells[column]).map((cell) => (typeof cell === 'number' ? number(cell) : cell)),
    ];
  });
  const newline = spreadsheet ? '\r\n' : '\n';
  const text = Papa.unparse([[...columns], ...rows], {
    delimiter: isGerman ? ';' : ',',
    newline,
    // A spreadsheet in the other language would split these, and might run what follows.
    quotes: (cell) => /[;\t]/.test(cell),
  });
  // Without the byte-order mark Excel does not read UTF-8.
  return `${spreadsheet ? '\ufeff' : ''}${text}${newline}`;
}
