/**
 * Restoring joins a backup with the diary, in one transaction: nothing is deleted, the newer version of a
 * record stays, and restoring twice adds nothing.
 */
import type { Bytes } from '@asthma-diary/core/files/file';
import { doseIdOf } from '@asthma-diary/core/medicines/occurrences';
import { counterpartOf, inOrderAdded } from '@asthma-diary/core/people/family';
import { type Envelope, parentIdOf, type RawBody } from '@asthma-diary/core/records/envelope';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { medicineReminderId } from '@asthma-diary/core/reminders/reminder';
import { putFile } from '../files/localFiles';
import type { Sql } from '../store/database';
import { keepWinners } from '../store/envelopes';
import type { Store } from '../store/store';
import { revivedIds } from './revivedIds';

export interface Backup {
  records: Envelope[];
  files: Map<string, () => Promise<Bytes>>;
}

/** A person of the backup, and who they are in this diary. */
export interface Placement {
  id: string;
  name?: string;
  /** Absent for someone who is added. */
  into?: string;
  /** The two share records, so there is nothing to choose. */
  isCertain: boolean;
}

/** A person's id changes when their diary moves into an account. Those of their records do not. */
async function ownerOfAny(store: Store, ids: string[]): Promise<string | undefined> {
  const revived = await revivedIds(store.query, ids);
  const [owner] = await store.query<{ id: string }>(
    `SELECT person.id FROM records AS held CROSS JOIN records AS person ON person.id = held.person_id
     WHERE held.id IN (SELECT value FROM json_each(?)) AND person.body IS NOT NULL LIMIT 1`,
    [JSON.stringify([...ids, ...revived.values()])],
  );
  return owner?.id;
}

/** In the order in which they were added. Without shared records, names decide, as when two diaries are joined. */
export async function suggestPlacements(store: Store, { records }: Backup): Promise<Placement[]> {
  const theirs = inOrderAdded(
    records.flatMap(({ kind, id, body }) => (kind === 'person' ? { ...body, kind, id, personId: id } : [])),
  );
  const placements: Placement[] = [];
  for (const { id, name } of theirs) {
    const into = await ownerOfAny(
      store,
      records.flatMap((record) => (record.personId === id ? record.id : [])),
    );
    placements.push({ id, name, into, isCertain: into !== undefined });
  }
  const own = await store.list('person');
  for (const [index, person] of theirs.entries()) {
    const [placement, counterpart] = [placements[index], counterpartOf(person, theirs, own)?.id];
    if (placement && placements.every(({ into }) => into !== counterpart)) placement.into ??= counterpart;
  }
  return placements;
}

/** Ids that follow from a medicine's must follow its new one, or a dose that was taken could be taken again. */
function derivedId({ kind, body }: Envelope, medicineId: string): string | undefined {
  if (kind === 'medicineReminder') return medicineReminderId(medicineId);
  const { dueDate: date, slotId } = body as Partial<DiaryRecord<'dose'>>;
  return kind === 'dose' && date && slotId ? doseIdOf({ medicineId, date, slotId }) : undefined;
}

async function newIds(
  sql: Sql,
  records: Envelope[],
  people: Map<string, string>,
): Promise<Map<string, string>> {
  const ids = new Map([
    ...(await revivedIds(
      sql,
      records.map(({ id }) => id),
    )),
    ...people,
  ]);
  for (const record of records) {
    const parentId = ids.get(parentIdOf(record) ?? '');
    const id = parentId && derivedId(record, parentId);
    if (id) ids.set(record.id, id);
  }
  return ids;
}

interface Options {
  placements: Placement[];
  /** An account's first person has the account's id, so that two devices never begin two. */
  accountId?: string;
  /** May throw to cancel, and then nothing is stored. */
  onProgress?(share: number): void | Promise<void>;
}

/** Resolves to the number of records that were added or brought up to date. */
export const restoreBackup = (store: Store, backup: Backup, { placements, accountId, onProgress }: Options) =>
  store.transact(async (transaction): Promise<number> => {
    const own = await transaction.list('person');
    const people = new Map(placements.flatMap(({ id, into }) => (into ? [[id, into]] : [])));
    const first = placements.find(({ id }) => id === accountId) ?? placements[0];
    if (own.length === 0 && accountId && first)
      people.set(first.id, (await revivedIds(transaction.sql, [accountId])).get(accountId) ?? accountId);

    const ids = await newIds(transaction.sql, backup.records, people);
    const renamed = (id: string) => ids.get(id) ?? id;
    const withNewIds = (body: RawBody | null): RawBody =>
      JSON.parse(JSON.stringify(body), (_, value) => (typeof value === 'string' ? renamed(value) : value));
    // The versions of two records of one person say nothing about each other, so this diary's answers stand.
    const isJoined = ({ id }: Envelope) =>
      renamed(id) !== id && own.some((person) => person.id === renamed(id));
    const records = backup.records
      .filter((record) => !isJoined(record))
      .map((record) => ({
        ...record,
        id: renamed(record.id),
        personId: renamed(record.personId),
        body: ids.size > 0 ? withNewIds(record.body) : record.body,
      }));
    const winners = await keepWinners(transaction.sql, records);
    await transaction.put(winners, { dirty: true });
    for (const { id, body } of backup.records.filter(isJoined)) {
      const person = await transaction.get('person', renamed(id));
      if (person) await transaction.save([{ ...body, ...person, addedAt: person.addedAt }]);
    }

    // Those who join a diary come after its own people.
    for (const [index, { id, into }] of placements.entries()) {
      const added = own.length > 0 && !into && (await transaction.get('person', renamed(id)));
      if (added) await transaction.save([{ ...added, addedAt: store.now() + index }]);
    }

    let done = 0;
    for (const [id, read] of backup.files) {
      await putFile(transaction, renamed(id), await read());
      await onProgress?.(++done / backup.files.size);
    }
    return winners.length;
  });
