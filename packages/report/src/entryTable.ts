import { describeEntry, describeRating } from '@asthma-diary/core/history/describe';
import type { Entry } from '@asthma-diary/core/history/entry';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import type { ReportContent } from '@asthma-diary/core/report/content';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import { groups } from 'd3-array';
import type { Sheet } from './sheet';
import { type TableRow, writeTable } from './table';

const WIDTHS = { date: 88, time: 44, entry: 100, value: 56, source: 54, details: undefined };

/** A day's doses that went to plan share one row, so that they do not drown the rest. */
const isRoutine = (entry: Entry): boolean =>
  entry.kind === 'dose' && entry.status === 'taken' && entry.dueDate === dateOf(entry) && !entry.note;

/** `onPage` hears the share of the entries that is done. */
export async function writeEntryTable(
  sheet: Sheet,
  { entries, context }: ReportContent,
  wording: Wording,
  onPage: (share: number) => Promise<void>,
): Promise<void> {
  const { t, format } = wording;
  function rowOf(entry: Entry): TableRow {
    const { title, value = '', rating, source = '', details } = describeEntry(entry, context, wording);
    const facts = [...(rating ? [describeRating(rating, wording)] : []), ...details].join(' · ');
    return {
      cells: [
        format.date(dateOf(entry), 'weekdayYear'),
        format.time(entry),
        title,
        value,
        source,
        [facts, entry.note].filter(Boolean).join('\n'),
      ],
      grouped: true,
      strong: rating?.zone === 'red' || entry.kind === 'lowReading',
    };
  }
  function routineRow(date: string, doses: DiaryRecord<'dose'>[]): TableRow {
    const listed = groups(
      doses,
      ({ medicineId }) => context.medicines.find(({ id }) => id === medicineId)?.name,
    ).map(
      ([name = '', taken]) =>
        `${name} ${taken.map((dose) => `${format.time(dose)} (${format.number(dose.amount)})`).join(', ')}`,
    );
    return {
      cells: [
        format.date(date, 'weekdayYear'),
        '',
        `${t('medicines.report.routine')}: ${listed.join(' · ')}`,
      ],
      grouped: true,
    };
  }
  const rows = groups(entries, dateOf).flatMap(([date, ofDay]) => {
    const routine = ofDay.filter((entry) => entry.kind === 'dose').filter(isRoutine);
    return [
      ...ofDay.filter((entry) => !isRoutine(entry)).map(rowOf),
      ...(routine.length > 0 ? [routineRow(date, routine)] : []),
    ];
  });
  const columns = (Object.keys(WIDTHS) as (keyof typeof WIDTHS)[]).map((name) => ({
    title: t(`report.columns.${name}`),
    width: WIDTHS[name],
  }));
  sheet.heading(t('report.allEntries'), 70);
  await writeTable(sheet, columns, rows, (done) => onPage(done / rows.length));
}
