/** Every change made on this device gets a version that beats the stored one, and joins the outbox. */
import { bodyOf, type Envelope } from '@asthma-diary/core/records/envelope';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { nextVersion } from '@asthma-diary/core/records/version';
import type { Sql } from './database';
import { dependantsOf, envelopesById, putEnvelopes } from './envelopes';
import { type Reader, readerOn } from './reader';

export interface Transaction extends Reader {
  /** Adds or replaces. Throws if a record is invalid, or was deleted. */
  save(records: DiaryRecord[]): Promise<void>;
  /** Deletes for good, with everything that depends on them. */
  remove(ids: string[]): Promise<void>;
  /** Undefined removes the note. */
  setNote(key: string, value: unknown): Promise<void>;
  /** For sync and backup, which bring their own versions. */
  put(envelopes: Envelope[], options: { dirty: boolean }): Promise<void>;
  sql: Sql;
  /** Tells the store's listeners of a change made through `sql`. */
  announce(name: string): void;
}

export class DeletedRecordError extends Error {
  constructor() {
    super('This record has been deleted');
  }
}

export interface Stamping {
  now(): number;
  installationId: string;
}

/** `changed` collects the kinds and note keys that were written. */
export function transactionOn(
  sql: Sql,
  { now, installationId }: Stamping,
  changed: Set<string>,
): Transaction {
  const versionAfter = (seen?: Envelope) => nextVersion(now(), installationId, seen?.version);

  const put: Transaction['put'] = (envelopes, { dirty }) => {
    for (const { kind } of envelopes) changed.add(kind);
    return putEnvelopes(sql, envelopes, dirty);
  };

  return {
    ...readerOn(sql),
    sql,
    put,
    announce: (name) => void changed.add(name),

    async save(records) {
      const stored = await envelopesById(
        sql,
        records.map(({ id }) => id),
      );
      const envelopes = records.map((record): Envelope => {
        const seen = stored.get(record.id);
        if (seen?.body === null) throw new DeletedRecordError();
        const { kind, id, personId } = record;
        return { kind, id, personId, version: versionAfter(seen), body: bodyOf(record, seen?.body) };
      });
      await put(envelopes, { dirty: true });
    },

    async remove(ids) {
      let doomed = [...(await envelopesById(sql, ids)).values()].filter(({ body }) => body !== null);
      while (doomed.length > 0) {
        const marks = doomed.map((envelope) => ({
          ...envelope,
          version: versionAfter(envelope),
          body: null,
        }));
        await put(marks, { dirty: true });
        doomed = await dependantsOf(sql, doomed);
      }
    },

    async setNote(key, value) {
      changed.add(key);
      if (value === undefined) await sql('DELETE FROM notes WHERE key = ?', [key]);
      else await sql('INSERT OR REPLACE INTO notes VALUES (?, ?)', [key, JSON.stringify(value)]);
    },
  };
}
