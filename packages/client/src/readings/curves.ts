import type { Entry } from '@asthma-diary/core/history/entry';
import { isBlown, isFromDevice } from '@asthma-diary/core/readings/reading';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { chooseForPrint, type ReportCurves } from '@asthma-diary/core/report/curves';
import type { Curve } from '@asthma-diary/core/spirometry/curve';
import { dateOf } from '@asthma-diary/core/time/moment';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

/** The curve of a reading, or of the other reading of the same measurement. */
export async function loadCurve(reader: Reader, reading: DiaryRecord<'reading'>): Promise<Curve | undefined> {
  const { personId, at } = reading;
  const day = dateOf(reading);
  for (const { id } of await reader.list('reading', {
    personId,
    range: { from: day, to: day },
    where: { at },
  })) {
    const [curve] = await reader.list('curve', { parentId: id });
    if (curve) return curve;
  }
  return undefined;
}

/** Reads the samples of only those curves that are printed. */
export async function loadReportCurves(store: Store, entries: Entry[]): Promise<ReportCurves> {
  const blown = entries
    .filter((entry) => entry.kind === 'reading')
    .filter((reading) => isBlown(reading.type) && isFromDevice(reading));
  const rows = await store.query<{ id: string; readingId: string }>(
    `SELECT id, parent_id AS readingId FROM records
     WHERE parent_id IN (SELECT value FROM json_each(?)) AND kind = 'curve'`,
    [JSON.stringify(blown.map(({ id }) => id))],
  );
  const curveIds = new Map(rows.map(({ id, readingId }) => [readingId, id]));
  const owners = blown.filter(({ id }) => curveIds.has(id));
  const printed: ReportCurves['printed'] = [];
  for (const { id, at } of chooseForPrint(owners)) {
    const curve = await store.get('curve', curveIds.get(id) ?? '');
    if (curve) printed.push({ curve, readings: blown.filter((reading) => reading.at === at) });
  }
  return { printed, total: owners.length };
}
