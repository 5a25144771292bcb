/** What each day's entries add up to. A day without an entry is absent, and an unanswered question undefined. */
import { group, max } from 'd3-array';
import { reliefPuffs } from '../doses/dose';
import type { DiaryRecord } from '../records/registry';
import type { Severity } from '../symptoms/symptoms';
import type { LocalDate } from '../time/dates';
import { dateOf } from '../time/moment';
import type { Entry } from './entry';

export interface DiaryDay {
  date: LocalDate;
  /** Without those before exercise. */
  reliefPuffs: number;
  /** The worst of cough, wheeze and breathlessness. */
  daytime?: Severity;
  woke?: boolean;
  limited?: boolean;
  /** Without those after a reliever or from a simulated device, which say nothing of the day. */
  peakFlows: DiaryRecord<'reading'>[];
}

const anyYes = (answers: (boolean | number | undefined)[]): boolean | undefined =>
  answers.every((answer) => answer === undefined) ? undefined : answers.some(Boolean);

function dayOf(date: LocalDate, entries: Entry[]): DiaryDay {
  const symptoms = entries.filter((entry) => entry.kind === 'symptoms');
  const severities = symptoms.flatMap((entry) =>
    entry.tooBreathless ? 3 : [entry.cough, entry.wheeze, entry.breathless],
  );
  return {
    date,
    reliefPuffs: reliefPuffs(entries.filter((entry) => entry.kind === 'dose')),
    daytime: max(severities, (severity) => severity),
    woke: anyYes(symptoms.map((entry) => entry.nightWaking)),
    limited: anyYes(symptoms.map((entry) => entry.activityLimited)),
    peakFlows: entries
      .filter((entry) => entry.kind === 'reading')
      .filter(
        ({ type, reliever, source }) => type === 'pef' && reliever !== 'after' && source !== 'simulated',
      ),
  };
}

/** A new pack, or an attack entered afterwards, does not make its day one on which no reliever was needed. */
const saysHowItWent = ({ kind }: Entry): boolean => kind !== 'stockChange' && kind !== 'attack';

export const diaryDays = (entries: Entry[]): DiaryDay[] =>
  Array.from(group(entries.filter(saysHowItWent), dateOf), ([date, ofDay]) => dayOf(date, ofDay));
