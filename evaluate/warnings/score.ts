/** Scores a warning rule against the attacks in the weekly questionnaires. docs/safety.md defines the terms. */
import { range } from 'd3-array';
import type { Participant, Week } from './study';

/** Whether the rule warns that person on that day. It may look only at entries up to the day. */
export type Rule = (participant: Participant) => (day: number) => boolean;

export interface Span {
  first: number;
  last: number;
}

const WEEK = 7;

function markersOf({ day, doctor, emergency, moreSteroids }: Week): Span[] {
  const visits = [...doctor, ...emergency];
  const steroids = { first: visits.length > 0 ? Math.min(...visits) : day - 3, last: day };
  return [...emergency.map((visit) => ({ first: visit, last: visit })), ...(moreSteroids ? [steroids] : [])];
}

export function attacksIn(weeks: Week[]): Span[] {
  const attacks: Span[] = [];
  for (const marker of weeks.flatMap(markersOf).sort((a, b) => a.first - b.first)) {
    const latest = attacks.at(-1);
    if (latest && marker.first - latest.last <= WEEK) latest.last = Math.max(latest.last, marker.last);
    else attacks.push(marker);
  }
  return attacks;
}

function quietDaysOf({ days, weeks }: Participant): number[] {
  const visits = weeks.flatMap(({ doctor }) => doctor).map((day) => ({ first: day, last: day }));
  const troubles = [...attacksIn(weeks), ...visits];
  return [...days].filter(
    (day) =>
      weeks.some((week) => day <= week.day && day >= week.day - WEEK) &&
      troubles.every(({ first, last }) => day < first - WEEK || day > last + WEEK),
  );
}

export function score(participants: Participant[], rule: Rule) {
  const totals = { attacks: 0, caught: 0, quietDays: 0, falseAlarms: 0 };
  for (const participant of participants) {
    // A day without an entry is one on which the app was not opened, so no warning was seen.
    const warned = new Set([...participant.days].filter(rule(participant)));
    for (const { first } of attacksIn(participant.weeks)) {
      const leadUp = range(first - WEEK, first + 1);
      if (leadUp.filter((day) => participant.days.has(day)).length < 3) continue;
      totals.attacks += 1;
      totals.caught += Number(leadUp.some((day) => warned.has(day)));
    }
    for (const day of quietDaysOf(participant)) {
      totals.quietDays += 1;
      totals.falseAlarms += Number(
        warned.has(day) && !range(day - 3, day).some((before) => warned.has(before)),
      );
    }
  }
  return { ...totals, falseAlarmsPerMonth: totals.quietDays && (totals.falseAlarms * 30) / totals.quietDays };
}
