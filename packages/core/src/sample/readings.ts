import { v5 } from 'uuid';
import { roundTo } from '../readings/measures';
import type { Reading } from '../readings/reading';
import type { DiaryRecord } from '../records/registry';
import { analyseBlow } from '../spirometry/analyse';
import { curveOf } from '../spirometry/curve';
import { modelBlow } from '../spirometry/modelBlow';
import { MINUTE, weekdayOf } from '../time/dates';
import { type ClockTime, momentAt, momentOn } from '../time/moment';
import type { Story, StoryDay } from './story';

const BEST_PEF = 480;
const BEST_FEV1 = 3.25;

function readingsOn(day: StoryDay, story: Story): DiaryRecord<'reading'>[] {
  const { personId, noise, chance } = story;
  const reading = (time: ClockTime, fields: Pick<Reading, 'type' | 'value'> & Partial<Reading>) => ({
    kind: 'reading' as const,
    id: story.newId(),
    personId,
    source: 'manual' as const,
    ...story.around(day.date, time),
    ...fields,
  });
  // Airways are narrowest in the morning, and more so on bad days. Meters read in steps of 10 L/min.
  const share = (dip: number) => Math.min(1, 0.95 - dip - day.strain * (0.4 + dip * 2.5) + noise(0.022));
  const peakFlow = (dip: number) => Math.round((BEST_PEF * share(dip)) / 10) * 10;
  const isSunday = weekdayOf(day.date) === 7;

  const morning = reading('06:50', { type: 'pef', value: peakFlow(0.035) });
  const readings = [morning];
  if (day.strain > 0.8) {
    morning.reliever = 'before';
    const later = momentAt(morning.at + 20 * MINUTE);
    readings.push(reading('07:30', { ...later, type: 'pef', value: morning.value + 70, reliever: 'after' }));
  }
  if (chance(0.88)) readings.push(reading('19:30', { type: 'pef', value: peakFlow(0) }));
  if (isSunday) {
    readings.push(
      reading('09:00', { type: 'fev1', value: roundTo(BEST_FEV1 * share(0), 2), source: 'device' }),
    );
    const weight = 68.5 + Math.cos((day.daysAgo / 365) * 2 * Math.PI) + noise(0.25);
    readings.push(reading('08:00', { type: 'weight', value: roundTo(weight, 1) }));
  }
  if (isSunday || day.strain > 0.4) {
    const spo2 = Math.min(99, Math.round(97.8 - day.strain * 4 + noise(0.5)));
    readings.push(reading('10:00', { type: 'spo2', value: spo2 }));
  }
  return readings;
}

/** On Sundays the FEV1 comes from a spirometer, with the curve of a blow that reaches it. */
function curveFor(reading: DiaryRecord<'reading'>): DiaryRecord<'curve'> {
  const { interval, flows } = modelBlow({ pef: BEST_PEF, fvc: 4, seconds: 5 });
  const scale = reading.value / (analyseBlow({ interval, flows })?.fev1 ?? BEST_FEV1);
  const curve = curveOf({ interval, flows: flows.map((flow) => flow * scale) });
  return {
    kind: 'curve',
    id: v5('curve', reading.id),
    personId: reading.personId,
    readingId: reading.id,
    ...curve,
  };
}

export function sampleReadings(story: Story): DiaryRecord[] {
  const { personId, days } = story;
  const bests = days.slice(0, 1).map((first): DiaryRecord => {
    const since = momentOn(first.date, '00:00');
    return { kind: 'personalBest', id: story.newId(), personId, ...since, value: BEST_PEF };
  });
  const readings = days.filter((day) => day.recorded).flatMap((day) => readingsOn(day, story));
  const blown = readings.filter(({ source, at }) => source === 'device' && at <= story.now);
  return [...bests, ...readings, ...blown.map(curveFor)];
}
