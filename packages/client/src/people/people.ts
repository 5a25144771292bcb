import { inOrderAdded, isBestDueForReview } from '@asthma-diary/core/people/family';
import type { DiaryRecord, Kind } from '@asthma-diary/core/records/registry';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

export const listPeople = async (reader: Reader): Promise<DiaryRecord<'person'>[]> =>
  inOrderAdded(await reader.list('person'));

/** What would go with this person. */
export async function countRecords(store: Store, personId: string): Promise<Partial<Record<Kind, number>>> {
  const rows = await store.query<{ kind: Kind; count: number }>(
    `SELECT kind, count(*) AS count FROM records
     WHERE person_id = ? AND body IS NOT NULL AND body ->> 'status' IS NOT 'undone' GROUP BY kind`,
    [personId],
  );
  return Object.fromEntries(rows.map(({ kind, count }) => [kind, count]));
}

/** The personal best, if it is a growing child's and has not been looked at for half a year. */
export async function loadBestToReview(store: Store, person: DiaryRecord<'person'>) {
  const [best] = await store.list('personalBest', { personId: person.id, newest: 1 });
  const isDue =
    best && isBestDueForReview(person, Math.max(best.at, person.bestReviewedAt ?? 0), store.now());
  return isDue ? best : null;
}
