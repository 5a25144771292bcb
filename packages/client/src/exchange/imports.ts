/** Stores imported entries: all or none, never one that the diary has, and so that it can be undone. */
import { isShown } from '@asthma-diary/core/history/entry';
import { type ImportedEntry, importedKinds, likenessOf } from '@asthma-diary/core/imports/importedEntry';
import { addDays } from '@asthma-diary/core/time/dates';
import { dateOf } from '@asthma-diary/core/time/moment';
import { v5 } from 'uuid';
import { envelopesById } from '../store/envelopes';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';
import { revivedIds } from './revivedIds';

export interface PastImport {
  at: number;
  fileName: string;
  ids: string[];
}

const REMEMBERED_IMPORTS = 5;
const ENTRIES_PER_STEP = 1000;

const noteOf = (personId: string) => `imports:${personId}`;

/** Each call for a key returns how many there were before. */
function counter(): (key: string) => number {
  const counts = new Map<string, number>();
  return (key) => {
    const before = counts.get(key) ?? 0;
    counts.set(key, before + 1);
    return before;
  };
}

/** With a name for each that is the same whenever and wherever that file is imported. */
async function lacking(reader: Reader, personId: string, entries: ImportedEntry[]) {
  const [first, last] = [entries[0], entries.at(-1)];
  if (!first || !last) return [];
  const range = { from: addDays(dateOf(first), -2), to: addDays(dateOf(last), 2) };
  const held = await Promise.all(importedKinds.map((kind) => reader.list(kind, { personId, range })));
  // Apple Health writes all times in the zone of the day of the export, and a spreadsheet names no zone.
  const clocks = (['wall', 'utc'] as const).map((clock) => {
    const inDiary = counter();
    const inFile = counter();
    const counts = new Map<string, number>();
    for (const entry of held.flat().filter(isShown)) {
      const likeness = likenessOf(entry, clock);
      counts.set(likeness, inDiary(likeness) + 1);
    }
    return (entry: ImportedEntry) => {
      const likeness = likenessOf(entry, clock);
      const repeat = inFile(likeness);
      return { name: `import ${likeness} ${repeat}`, isHeld: repeat < (counts.get(likeness) ?? 0) };
    };
  });
  return entries.flatMap((entry) => {
    const [byWall, byInstant] = clocks.map((compare) => compare(entry));
    return byWall && !byWall.isHeld && !byInstant?.isHeld ? { entry, name: byWall.name } : [];
  });
}

/** `entries` are oldest first. */
export const newEntries = async (reader: Reader, personId: string, entries: ImportedEntry[]) =>
  (await lacking(reader, personId, entries)).map(({ entry }) => entry);

/** Newest first. */
export const pastImports = async (reader: Reader, personId: string): Promise<PastImport[]> =>
  (await reader.note<PastImport[]>(noteOf(personId))) ?? [];

/** `onProgress` may throw to cancel, and then nothing is stored. */
export const importEntries = (
  store: Store,
  personId: string,
  { fileName, entries }: { fileName: string; entries: ImportedEntry[] },
  onProgress?: (share: number) => void | Promise<void>,
): Promise<PastImport> =>
  store.transact(async (transaction) => {
    const wanted = await lacking(transaction, personId, entries);
    const done: PastImport = { at: store.now(), fileName, ids: [] };
    for (let start = 0; start < wanted.length; start += ENTRIES_PER_STEP) {
      const step = wanted.slice(start, start + ENTRIES_PER_STEP);
      const named = step.map(({ entry, name }) => ({ ...entry, personId, id: v5(name, personId) }));
      const revived = await revivedIds(
        transaction.sql,
        named.map(({ id }) => id),
      );
      const records = named.map((record) => ({ ...record, id: revived.get(record.id) ?? record.id }));
      // One that has its id taken was imported before and has been corrected since, unless it is an undone dose.
      const held = await envelopesById(
        transaction.sql,
        records.map(({ id }) => id),
      );
      const added = records.filter(({ id }) => !held.has(id) || held.get(id)?.body?.status === 'undone');
      await transaction.save(added);
      done.ids.push(...added.map(({ id }) => id));
      await onProgress?.((start + step.length) / wanted.length);
    }
    if (done.ids.length > 0) {
      const imports = [done, ...(await pastImports(transaction, personId))];
      await transaction.setNote(noteOf(personId), imports.slice(0, REMEMBERED_IMPORTS));
    }
    return done;
  });

export const undoImport = (store: Store, personId: string, { ids }: PastImport): Promise<void> =>
  store.transact(async (transaction) => {
    await transaction.remove(ids);
    const others = (await pastImports(transaction, personId)).filter((past) => past.ids[0] !== ids[0]);
    await transaction.setNote(noteOf(personId), others);
  });
