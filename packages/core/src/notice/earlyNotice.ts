/**
 * Compares the last three days with the person's own four weeks before them, on four signs. It speaks when
 * two signs are clearly worse together, or when reliever use or peak flow alone is far worse.
 * docs/safety.md gives the reasons for each number, the measured results and the limits.
 */
import { deviation, mean } from 'd3-array';
import type { DiaryDay } from '../history/days';
import { addDays, type DateRange, type LocalDate, lastDays } from '../time/dates';

export const RECENT_DAYS = 3;
const USUAL_DAYS = 28;
export const DAYS_NEEDED = { recent: 2, usual: 7 };

/** In standard errors of the recent mean (Honkoop 2013 uses 2 for signs together, Gibson 1995 uses 3 for one). */
const CLEARLY_WORSE = 2;
const FAR_WORSE = 3;

export const signs = ['reliever', 'nightWaking', 'symptoms', 'peakFlow'] as const;
export type Sign = (typeof signs)[number];

export interface Comparison {
  sign: Sign;
  /** The days of the last three on which the sign was recorded. */
  recent: number[];
  recentMean: number;
  usual: number[];
  usualMean: number;
  /** Standard errors; positive is worse. */
  worseBy: number;
}

interface SignRule {
  valueOn(day: DiaryDay): number | undefined;
  higherIsWorse: boolean;
  /** Someone whose days are all alike would otherwise be told about one cough. */
  leastSpread(usualMean: number): number;
  isEnoughAlone(comparison: Comparison): boolean;
}

const rules: Record<Sign, SignRule> = {
  reliever: {
    valueOn: (day) => day.reliefPuffs,
    higherIsWorse: true,
    leastSpread: () => 1,
    isEnoughAlone: ({ worseBy }) => worseBy > FAR_WORSE,
  },
  nightWaking: {
    valueOn: ({ woke }) => (woke === undefined ? undefined : Number(woke)),
    higherIsWorse: true,
    leastSpread: () => 0.3,
    isEnoughAlone: () => false,
  },
  symptoms: {
    valueOn: ({ daytime, limited }) =>
      daytime === undefined && !limited ? undefined : (daytime ?? 0) + Number(limited ?? false),
    higherIsWorse: true,
    leastSpread: () => 0.3,
    isEnoughAlone: () => false,
  },
  peakFlow: {
    valueOn: ({ peakFlows }) =>
      peakFlows.length > 0 ? Math.min(...peakFlows.map(({ value }) => value)) : undefined,
    higherIsWorse: false,
    leastSpread: (usualMean) => usualMean * 0.05,
    // The fall that action plans use, but from the person's usual rather than from their best.
    isEnoughAlone: ({ recentMean, usualMean }) => recentMean < usualMean * 0.8,
  },
};

function compare(sign: Sign, days: DiaryDay[], date: LocalDate): Comparison | undefined {
  const { valueOn, higherIsWorse, leastSpread } = rules[sign];
  const valuesIn = ({ from, to }: DateRange) =>
    days.flatMap((day) => (day.date >= from && day.date <= to ? (valueOn(day) ?? []) : []));
  const recent = valuesIn(lastDays(RECENT_DAYS, date));
  const usual = valuesIn(lastDays(USUAL_DAYS, addDays(date, -RECENT_DAYS)));
  if (recent.length < DAYS_NEEDED.recent || usual.length < DAYS_NEEDED.usual) return undefined;

  const recentMean = mean(recent) ?? 0;
  const usualMean = mean(usual) ?? 0;
  const standardError = Math.max(deviation(usual) ?? 0, leastSpread(usualMean)) / Math.sqrt(recent.length);
  const worseBy = ((higherIsWorse ? 1 : -1) * (recentMean - usualMean)) / standardError;
  return { sign, recent, recentMean, usual, usualMean, worseBy };
}

export type EarlyNotice =
  | { state: 'tooLittle' }
  /** Not an all-clear, and never shown as one. */
  | { state: 'nothingToSay' }
  | { state: 'worse'; until: LocalDate; facts: Comparison[] };

function noticeUntil(days: DiaryDay[], until: LocalDate): EarlyNotice {
  const comparisons = signs.flatMap((sign) => compare(sign, days, until) ?? []);
  if (comparisons.length === 0) return { state: 'tooLittle' };
  const facts = comparisons.filter(({ worseBy }) => worseBy > CLEARLY_WORSE);
  const speaks = facts.length >= 2 || facts.some((fact) => rules[fact.sign].isEnoughAlone(fact));
  return speaks ? { state: 'worse', until, facts } : { state: 'nothingToSay' };
}

/** The days that `earlyNotice` looks at. */
export const noticeRange = (today: LocalDate): DateRange => lastDays(USUAL_DAYS + RECENT_DAYS + 1, today);

/** Today is not over, so what stood last night still stands. */
export function earlyNotice(days: DiaryDay[], today: LocalDate): EarlyNotice {
  const untilToday = noticeUntil(days, today);
  if (untilToday.state === 'worse') return untilToday;
  const untilYesterday = noticeUntil(days, addDays(today, -1));
  return untilYesterday.state === 'tooLittle' ? untilToday : untilYesterday;
}
