/** The figures of the first page. Each comes from core, as those on screen do. */
import { attackTypes } from '@asthma-diary/core/attacks/attack';
import { controlItems, countZones, lowestMorning, medianOf } from '@asthma-diary/core/figures/figures';
import { controlStatement, rhythmStatements, type Statement } from '@asthma-diary/core/figures/statements';
import { type DiaryDay, diaryDays } from '@asthma-diary/core/history/days';
import type { Entry } from '@asthma-diary/core/history/entry';
import type { ReadingType } from '@asthma-diary/core/readings/measures';
import { personalBestAt, rateReading, zones } from '@asthma-diary/core/readings/zones';
import type { ReportContent } from '@asthma-diary/core/report/content';
import { dayCount } from '@asthma-diary/core/time/dates';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';

export const readingsOf = (entries: Entry[], type: ReadingType) =>
  entries.filter((entry) => entry.kind === 'reading').filter((reading) => reading.type === type);

export function personFacts(content: ReportContent, days: DiaryDay[], { t, format }: Wording): string[] {
  const { person, range, topics, context, entries } = content;
  const best = topics.includes('pef')
    ? personalBestAt(context.zones.bests, entries.at(-1)?.at ?? 0)
    : undefined;
  const lines = [
    [
      person.birthDate && `${t('settings.profile.birthDate')} ${format.date(person.birthDate)}`,
      person.heightCm &&
        `${t('settings.profile.height')} ${format.withUnit(format.number(person.heightCm), 'cm')}`,
      best &&
        t('report.bestSince', {
          value: format.measurement('pef', best.value),
          date: format.date(dateOf(best)),
        }),
    ],
    [
      format.range(range),
      `${t('report.daysWithEntries')} ${t('report.countOf', { count: days.length, total: dayCount(range) })}`,
    ],
  ];
  return lines.map((facts) => facts.filter(Boolean).join(' · ')).filter(Boolean);
}

export function attackFacts({ attacks }: ReportContent, { t, format }: Wording): string {
  const byType = attackTypes.flatMap((type) => {
    const dates = attacks
      .filter((attack) => attack.type === type)
      .map(
        (attack) =>
          format.date(dateOf(attack), 'short') +
          (attack.days ? `, ${t('attacks.days', { count: attack.days })}` : ''),
      );
    return dates.length > 0 ? `${dates.length} × ${t(`attacks.type.${type}`)} (${dates.join('; ')})` : [];
  });
  return `${t('attacks.title')}: ${byType.join(' · ') || t('attacks.none')}`;
}

export function controlTiles(
  { topics, entriesBefore }: ReportContent,
  days: DiaryDay[],
  wording: Wording,
): Statement[] {
  const daysBefore = diaryDays(entriesBefore);
  return controlItems
    .filter((item) => topics.includes(item === 'reliever' ? 'medicines' : 'symptoms'))
    .map((item) => ({
      ...controlStatement(days, item, wording),
      note: wording.t('report.before', { count: controlStatement(daysBefore, item, wording).value }),
    }));
}

export function peakFlowTiles(
  { entries, context }: ReportContent,
  days: DiaryDay[],
  wording: Wording,
): Statement[] {
  const { t, format } = wording;
  const readings = readingsOf(entries, 'pef');
  if (readings.length === 0) return [];
  const lowest = lowestMorning(days);
  const rating = lowest && rateReading(lowest, context.zones);
  const median = medianOf(readings);
  const perZone = countZones(readings, context.zones);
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
    ...rhythmStatements(days, wording),
  ];
}

export const latestTiles = ({ entries }: ReportContent, { t, format }: Wording): Statement[] =>
  (['fev1', 'spo2', 'weight'] as const).flatMap((type) =>
    readingsOf(entries, type)
      .slice(-1)
      .map((latest) => ({
        label: t('report.latest', { type: t(`readings.type.${type}`) }),
        value: format.measurement(type, latest.value),
        note: [format.date(dateOf(latest)), latest.source === 'simulated' && t('readings.source.simulated')]
          .filter(Boolean)
          .join(' · '),
      })),
  );
