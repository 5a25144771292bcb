/** Reads diaries in the layout of the AAMOS-00 study (doi:10.7488/ds/3775) as the app's own entries. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Entry } from '@asthma-diary/core/history/entry';
import { addDays, DAY, HOUR, type LocalDate, startOfDate } from '@asthma-diary/core/time/dates';
import { group, max, min } from 'd3-array';
import Papa from 'papaparse';

/** The study numbers its days. Any date serves as day 0. */
const DAY_ZERO = '2022-01-03';
export const dateOfDay = (day: number): LocalDate => addDays(DAY_ZERO, day);

export interface Week {
  day: number;
  /** The days of each kind of visit. */
  doctor: number[];
  emergency: number[];
  moreSteroids: boolean;
}

export interface Participant {
  id: string;
  entries: Entry[];
  /** The days that hold an entry. */
  days: Set<number>;
  best?: number;
  weeks: Week[];
}

type Row = Record<string, string | undefined>;

function readTable(folder: string, name: string, columns: string[]): Map<string | undefined, Row[]> {
  const file = readdirSync(folder).find((candidate) => candidate.endsWith(`${name}.csv`));
  if (!file) throw new Error(`${folder} has no file whose name ends in ${name}.csv`);
  const { data, meta } = Papa.parse<Row>(readFileSync(join(folder, file), 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
  });
  const missing = ['user_key', ...columns].filter((column) => !meta.fields?.includes(column));
  if (missing.length > 0) throw new Error(`${file} lacks the column ${missing.join(', ')} in its first line`);
  return group(data, (row) => row.user_key);
}

/** The study writes NA for no answer. */
const numberIn = (cell = ''): number | undefined =>
  cell.trim() === '' || Number.isNaN(Number(cell)) ? undefined : Number(cell);
const answerIn = (cell = ''): 0 | 1 | undefined =>
  (({ TRUE: 1, FALSE: 0 }) as const)[cell.trim().toUpperCase()];

function dayOf(row: Row): number {
  const day = numberIn(row.date);
  if (day === undefined) throw new Error(`"${row.date}" in the column date is not a day number`);
  return day;
}

function entryBase(row: Row, hour: number) {
  const at = startOfDate(DAY_ZERO) + dayOf(row) * DAY + hour * HOUR;
  return { id: `${row.user_key}/${at}`, personId: String(row.user_key), at, offset: 0 };
}

function questionnaireEntries(row: Row): Entry[] {
  const base = { ...entryBase(row, 12), precision: 'day' as const };
  // The study asks only yes or no, and not which symptom: a yes becomes the mildest answer.
  const daytime = answerIn(row.daily_day_symp);
  const limited = answerIn(row.daily_limit_activity);
  const puffs = numberIn(row.daily_relief_inhaler);
  return [
    {
      kind: 'symptoms',
      ...base,
      cough: daytime,
      wheeze: daytime,
      breathless: daytime,
      nightWaking: answerIn(row.daily_night_symp),
      activityLimited: limited === undefined ? undefined : limited === 1,
    },
    ...(puffs ? [{ kind: 'dose', ...base, purpose: 'relief', status: 'taken', amount: puffs } as const] : []),
  ];
}

function peakFlowEntries(row: Row): Entry[] {
  const value = numberIn(row.pef_max);
  return value
    ? [{ kind: 'reading', ...entryBase(row, numberIn(row.hour) ?? 12), type: 'pef', value, source: 'import' }]
    : [];
}

function weekOf(row: Row): Week {
  const day = dayOf(row);
  // Visits are given as days before the questionnaire; 0 is none.
  const visits = (cell = '') =>
    cell.split(',').flatMap((before) => (numberIn(before) ? day + Number(before) : []));
  return {
    day,
    doctor: visits(row.weekly_doc),
    emergency: [...visits(row.weekly_er), ...visits(row.weekly_hospital)],
    moreSteroids: numberIn(row.weekly_oral) === 3,
  };
}

function bestOfFirstFortnight(flows: Row[]): number | undefined {
  const first = min(flows, dayOf) ?? 0;
  return max(flows, (row) => (dayOf(row) < first + 14 ? numberIn(row.pef_max) : undefined));
}

export function readStudy(folder: string): Participant[] {
  const daily = readTable(folder, 'dailyquestionnaire', [
    'date',
    'daily_night_symp',
    'daily_day_symp',
    'daily_limit_activity',
    'daily_relief_inhaler',
  ]);
  const peakFlow = readTable(folder, 'peakflow', ['date', 'hour', 'pef_max']);
  const weekly = readTable(folder, 'weeklyquestionnaire', [
    'date',
    'weekly_doc',
    'weekly_er',
    'weekly_hospital',
    'weekly_oral',
  ]);
  return Array.from(readTable(folder, 'patient_info', ['pef_best']), ([id, [info]]) => {
    const [answers, flows] = [daily.get(id) ?? [], peakFlow.get(id) ?? []];
    return {
      id: String(id),
      entries: [...answers.flatMap(questionnaireEntries), ...flows.flatMap(peakFlowEntries)].sort(
        (a, b) => a.at - b.at,
      ),
      days: new Set([...answers, ...flows].map(dayOf)),
      best: numberIn(info?.pef_best) ?? bestOfFirstFortnight(flows),
      weeks: (weekly.get(id) ?? []).map(weekOf),
    };
  });
}
