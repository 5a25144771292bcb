/** The made-up life behind the sample diary and the benchmarks. Each subject turns it into its records. */
import { randomLcg, randomNormal } from 'd3-random';
import { v4 } from 'uuid';
import type { Trigger } from '../symptoms/symptoms';
import { datesIn, type LocalDate, lastDays, MINUTE } from '../time/dates';
import { type ClockTime, type Moment, momentAt, momentOn, todayAt } from '../time/moment';
import type { Language } from '../wording/messages';

export interface SampleOptions {
  now: number;
  days: number;
  language: Language;
  seed?: number;
}

export interface StoryDay {
  date: LocalDate;
  daysAgo: number;
  /** 0 on a good day, 1 at the height of an attack. */
  strain: number;
  trigger?: Trigger;
  /** People leave gaps: a holiday, a forgotten day. */
  recorded: boolean;
}

interface Episode {
  /** Days before today, within each year. */
  peak: number;
  strain: number;
  trigger: Trigger;
}

/** Placed by distance from today, so that every Trends range has something to show. */
const EPISODES: Episode[] = [
  { peak: 16, strain: 0.62, trigger: 'cold' },
  { peak: 68, strain: 1, trigger: 'cold' },
  { peak: 151, strain: 0.4, trigger: 'smoke' },
  { peak: 236, strain: 0.55, trigger: 'pollen' },
  { peak: 262, strain: 0.5, trigger: 'pollen' },
];
const HOLIDAY = { from: 118, to: 127 };

/** An episode builds up over about five days and fades over about nine. */
function strainOf(episode: Episode, dayOfYear: number): number {
  const untilPeak = dayOfYear - episode.peak;
  return episode.strain * Math.exp(-((untilPeak / (untilPeak > 0 ? 3.2 : 5.5)) ** 2));
}

export function createStory({ now, days, language, seed = 1 }: SampleOptions) {
  const random = randomLcg(seed);
  const noise = randomNormal.source(random)();
  const chance = (probability: number): boolean => random() < probability;
  const newId = (): string => v4({ random: Uint8Array.from({ length: 16 }, () => random() * 256) });

  const storyDays = datesIn(lastDays(days, todayAt(now))).map((date, index): StoryDay => {
    const daysAgo = days - 1 - index;
    const dayOfYear = daysAgo % 365;
    const episode = EPISODES.reduce((a, b) => (strainOf(a, dayOfYear) > strainOf(b, dayOfYear) ? a : b));
    const strain = strainOf(episode, dayOfYear);
    const onHoliday = dayOfYear >= HOLIDAY.from && dayOfYear <= HOLIDAY.to;
    return {
      date,
      daysAgo,
      strain,
      trigger: strain > 0.2 ? episode.trigger : undefined,
      recorded: !onHoliday && (daysAgo < 7 || strain > 0.2 || chance(0.94)),
    };
  });

  return {
    now,
    language,
    personId: newId(),
    days: storyDays,
    newId,
    chance,
    /** Normally distributed around 0. */
    noise: (deviation: number): number => noise() * deviation,
    /** Up to 40 minutes after that time. */
    around: (date: LocalDate, time: ClockTime): Moment =>
      momentAt(momentOn(date, time).at + Math.floor(random() * 40) * MINUTE),
  };
}

export type Story = ReturnType<typeof createStory>;
