import { describeEntry, describeRating } from '@asthma-diary/core/history/describe';
import type { ReportContent } from '@asthma-diary/core/report/content';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type { Sheet } from './sheet';
import { type TableRow, writeTable } from './table';

const WIDTHS = { date: 88, time: 44, entry: 92, value: 56, source: 54, details: undefined };

/** `onPage` hears the share of the entries that is done. */
export async function writeEntryTable(
  sheet: Sheet,
  { entries, context }: ReportContent,
  wording: Wording,
  onPage: (share: number) => Promise<void>,
): Promise<void> {
  const { t, format } = wording;
  const rows = entries.map((entry): TableRow => {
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
  });
  const columns = (Object.keys(WIDTHS) as (keyof typeof WIDTHS)[]).map((name) => ({
    title: t(`report.columns.${name}`),
    width: WIDTHS[name],
  }));
  sheet.heading(t('report.allEntries'), 70);
  await writeTable(sheet, columns, rows, (done) => onPage(done / rows.length));
}
