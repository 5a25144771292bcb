/** The figures of the first page. Each comes from core, as those on screen do. */
import {
  controlItems,
  countDays,
  countZones,
  dailyVariability,
  lowestMorning,
  medianOf,
} from '@asthma-diary/core/figures/figures';
import { type DiaryDay, diaryDays } from '@asthma-diary/core/history/days';
import type { Entry } from '@asthma-diary/core/history/entry';
import type { ReadingType } from '@asthma-diary/core/readings/measures';
import { personalBestAt, rateReading, zones } from '@asthma-diary/core/readings/zones';
import type { ReportContent } from '@asthma-diary/core/report/content';
import { dayCount } from '@asthma-diary/core/time/dates';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type { Tile } from './tiles';

export const readingsOf = (entries: Entry[], type: ReadingType) =>
  entries.filter((entry) => entry.kind === 'reading').filter((reading) => reading.type === type);

export function personTiles(content: ReportContent, days: DiaryDay[], { t, format }: Wording): Tile[] {
  const { person, range, topics, context, entries } = content;
  const best = personalBestAt(context.zones.bests, entries.at(-1)?.at ?? 0);
  const tiles = [
    person.birthDate && { label: t('settings.profile.birthDate'), value: format.date(person.birthDate) },
    person.heightCm && {
      label: t('settings.profile.height'),
      value: format.withUnit(format.number(person.heightCm), 'cm'),
    },
    {
      label: t('report.daysWithEntries'),
      value: t('report.countOf', { count: days.length, total: dayCount(range) }),
    },
    topics.includes('pef') && {
      label: t('readings.personalBest'),
      value: best ? format.measurement('pef', best.value) : t('common.notSet'),
      note: best && t('settings.since', { date: format.date(dateOf(best)) }),
    },
  ];
  return tiles.filter((tile) => typeof tile === 'object');
}

export function controlTiles(
  { topics, entriesBefore }: ReportContent,
  days: DiaryDay[],
  { t }: Wording,
): Tile[] {
  const daysBefore = diaryDays(entriesBefore);
  return controlItems
    .filter((item) => topics.includes(item === 'reliever' ? 'medicines' : 'symptoms'))
    .map((item) => {
      const [value = '', before = ''] = [days, daysBefore].map((period) => {
        const { days: count, answered: total } = countDays(period, item);
        return total > 0 ? t('report.countOf', { count, total }) : t('report.notRecorded');
      });
      return { label: t(`report.control.${item}`), value, note: t('report.before', { count: before }) };
    });
}

export function peakFlowTiles(
  { entries, context }: ReportContent,
  days: DiaryDay[],
  { t, format }: Wording,
): Tile[] {
  const readings = readingsOf(entries, 'pef');
  if (readings.length === 0) return [];
  const lowest = lowestMorning(days);
  const rating = lowest && rateReading(lowest, context.zones);
  const median = medianOf(readings);
  const perZone = countZones(readings, context.zones);
  const variability = dailyVariability(days);
  return [
    {
      label: t('report.lowestMorning'),
      value: lowest ? format.measurement('pef', lowest.value) : t('report.notRecorded'),
      note:
        lowest &&
        [rating && format.percent(rating.percent), format.date(dateOf(lowest))].filter(Boolean).join(' · '),
    },
    {
      label: t('report.median'),
      value: median ? format.measurement('pef', median) : t('report.tooFew'),
      note: t('report.readings', { count: readings.length }),
    },
    ...(context.zones.bests.length > 0
      ? [
          {
            label: t('report.perZone'),
            value: zones.map((zone) => perZone[zone]).join(' / '),
            note: t('report.perZoneNote'),
          },
        ]
      : []),
    {
      label: t('report.variability'),
      value:
        variability.percent === undefined
          ? t('report.tooFew')
          : format.percent(Math.round(variability.percent)),
      note: t('report.variabilityDays', { count: variability.days }),
    },
  ];
}

export const latestTiles = ({ entries }: ReportContent, { t, format }: Wording): Tile[] =>
  (['fev1', 'spo2', 'weight'] as const).flatMap((type) =>
    readingsOf(entries, type)
      .slice(-1)
      .map((latest) => ({
        label: t('report.latest', { type: t(`readings.type.${type}`) }),
        value: format.measurement(type, latest.value),
        note: format.date(dateOf(latest)),
      })),
  );
