/** Scores the third day ahead, which lies one day past the DWD's reach. */
import { CALENDAR_UNTIL, seasonsOf } from '@asthma-diary/core/pollen/calendar';
import { dayFrom } from '@asthma-diary/core/pollen/outlook';
import { regions } from '@asthma-diary/core/pollen/place';
import { ALERT_LEVEL, groups, levelOf } from '@asthma-diary/core/pollen/scale';
import { meansOn } from '@asthma-diary/core/pollen/seasons';
import { addDays } from '@asthma-diary/core/time/dates';
import { group, max, mean, min } from 'd3-array';
import { averageSeasons, type Issue } from '../../scripts/pollen/archive';

/**
 * Days after the bundled calendar's data are scored with that calendar. A file without such days has its last
 * year scored, with a calendar from its earlier days. If it has none either, the result is marked as seen.
 */
function splitOf(archive: Issue[]) {
  const [first = '', last = ''] = [min(archive, ({ date }) => date), max(archive, ({ date }) => date)];
  if (last > CALENDAR_UNTIL) return { from: addDays(CALENDAR_UNTIL, 1), calendar: 'bundled' } as const;
  const from = addDays(last, -364);
  return first <= addDays(from, -300)
    ? ({ from, calendar: 'from the earlier days' } as const)
    : ({ from: first, calendar: 'bundled, which has seen these days' } as const);
}

export function scoreArchive(archive: Issue[]) {
  if (archive.length === 0) throw new Error('The file holds no rows.');
  const { from, calendar } = splitOf(archive);
  const cases = [...group(archive, ({ region }) => region)].flatMap(([region, issues]) => {
    const seasons =
      calendar === 'from the earlier days'
        ? averageSeasons(issues.filter(({ date }) => date < from))
        : seasonsOf(regions.find((id) => id === region));
    const byDate = new Map(issues.map((issue) => [issue.date, issue]));
    return [...byDate.values()].flatMap(({ date, levels }) => {
      const feed = byDate.get(addDays(date, -3))?.feed;
      const third = feed?.days.find((day) => day.date === addDays(date, -1));
      if (date < from || !third) return [];
      return groups.flatMap((each) => {
        const truth = levelOf(levels, each);
        const lastDay = levelOf(third.levels, each);
        const blend = levelOf(dayFrom(feed, seasons, date).levels, each);
        const typical = levelOf(meansOn(seasons, date), each) ?? 0;
        if (truth === undefined || lastDay === undefined || blend === undefined) return [];
        return truth > 0 || Math.round(typical) > 0 ? [{ truth, calendar: typical, lastDay, blend }] : [];
      });
    });
  });
  if (cases.length === 0) throw new Error(`No day from ${from} on had its third value three days before.`);

  const highDays = cases.filter(({ truth }) => truth >= ALERT_LEVEL);
  const toFourPlaces = (value?: number) => (value === undefined ? null : Number(value.toFixed(4)));
  const scoreOf = (method: 'calendar' | 'lastDay' | 'blend') => ({
    meanError: toFourPlaces(mean(cases, (each) => Math.abs(each[method] - each.truth))),
    highDaysCaught: toFourPlaces(mean(highDays, (each) => Number(Math.round(each[method]) >= ALERT_LEVEL))),
  });
  return {
    scored: { from, calendar, cases: cases.length, highDays: highDays.length },
    baselines: { calendar: scoreOf('calendar'), lastDay: scoreOf('lastDay') },
    blend: scoreOf('blend'),
  };
}
