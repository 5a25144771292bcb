import { describeAmount, describeMedicine, describeRegimen } from '@asthma-diary/core/medicines/describe';
import type { ReportContent } from '@asthma-diary/core/report/content';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Wording } from '@asthma-diary/core/wording/wording';
import type { Sheet } from './sheet';
import { writeTable } from './table';

const WIDTHS = { medicine: 140, regimen: undefined, taken: 50, skipped: 55, notRecorded: 58, asNeeded: 52 };

export async function writeMedicineTable(
  sheet: Sheet,
  { medicines, range }: ReportContent,
  wording: Wording,
): Promise<void> {
  if (medicines.length === 0) return;
  const { t, format } = wording;
  const rows = medicines.map(({ medicine, versions, taken, skipped, notRecorded, asNeededUnits }) => {
    const regimens = versions.map((version) => {
      const regimen = describeRegimen(version, medicine.form, wording);
      return dateOf(version) > range.from
        ? t('medicines.report.changed', { date: format.date(dateOf(version)), regimen })
        : regimen;
    });
    const counts = [taken, skipped, notRecorded].map((count) =>
      taken + skipped + notRecorded > 0 ? String(count) : '–',
    );
    const asNeeded =
      asNeededUnits > 0 || versions.some((version) => version.asNeeded)
        ? describeAmount(asNeededUnits, medicine.form, wording)
        : '–';
    return { cells: [describeMedicine(medicine), regimens.join('\n'), ...counts, asNeeded] };
  });
  const columns = (Object.keys(WIDTHS) as (keyof typeof WIDTHS)[]).map((name) => ({
    title: t(`medicines.report.columns.${name}`),
    width: WIDTHS[name],
  }));
  sheet.heading(t('common.tabs.medicines'), 40);
  await writeTable(sheet, columns, rows);
}
