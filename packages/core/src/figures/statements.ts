/** Figures in words, the same in "Last four weeks" and on the PDF's first page. */
import { sum } from 'd3-array';
import type { DiaryDay } from '../history/days';
import type { Entry } from '../history/entry';
import type { MedicineAccount } from '../medicines/adherence';
import { partOfDay } from '../time/moment';
import type { Wording } from '../wording/wording';
import { type ControlItem, countDays, dailyVariability, frequentTriggers, medianOf } from './figures';

export interface Statement {
  label: string;
  value: string;
  /** What it rests on. */
  note?: string;
}

export function controlStatement(days: DiaryDay[], item: ControlItem, { t }: Wording): Statement {
  const { days: count, answered: total } = countDays(days, item);
  return {
    label: t(`report.control.${item}`),
    value: total > 0 ? t('report.countOf', { count, total }) : t('report.notRecorded'),
  };
}

/** Nothing for someone who does not measure. */
export function rhythmStatements(days: DiaryDay[], { t, format }: Wording): Statement[] {
  const flows = days.flatMap(({ peakFlows }) => peakFlows);
  if (flows.length === 0) return [];
  const halves = (['morning', 'evening'] as const).map((half) =>
    flows.filter((flow) => partOfDay(flow) === half),
  );
  const medians = halves.map(medianOf).map((median) => (median ? format.value('pef', median) : '–'));
  const variability = dailyVariability(days);
  return [
    {
      label: t('report.morningEvening'),
      value: medians.every((median) => median === '–') ? t('report.tooFew') : medians.join(' / '),
      note: t('report.morningEveningNote', { counts: halves.map(({ length }) => length).join(' / ') }),
    },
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

export function doseStatements(accounts: MedicineAccount[], { t }: Wording): Statement[] {
  const [count = 0, skipped = 0, notRecorded = 0] = (['taken', 'skipped', 'notRecorded'] as const).map(
    (state) => sum(accounts, (account) => account[state]),
  );
  const total = count + skipped + notRecorded;
  return total > 0
    ? [
        {
          label: t('report.dosesTaken'),
          value: t('report.countOf', { count, total }),
          note: t('report.dosesNote', { skipped, notRecorded }),
        },
      ]
    : [];
}

export function triggerStatements(entries: Entry[], { t }: Wording): Statement[] {
  const value = frequentTriggers(entries)
    .map(({ trigger, days }) => `${t(`symptoms.trigger.${trigger}`)} (${days})`)
    .join(', ');
  return value ? [{ label: t('report.triggers'), value }] : [];
}
