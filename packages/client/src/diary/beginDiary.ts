import type { Person } from '@asthma-diary/core/people/person';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { momentAt } from '@asthma-diary/core/time/moment';
import type { Sql } from '../store/database';
import { envelopesById } from '../store/envelopes';
import type { Store } from '../store/store';

/** A deletion is final, so the id of a person who was removed is never used again. */
export async function freeId(sql: Sql, wanted: string, newId: () => string): Promise<string> {
  return (await envelopesById(sql, [wanted])).get(wanted)?.body === null ? newId() : wanted;
}

/** Starts a person's diary, and returns their id. */
export async function beginDiary(
  store: Store,
  person: Person,
  personalBest?: number,
  wantedId = store.newId(),
): Promise<string> {
  const personId = await freeId(store.query, wantedId, store.newId);
  const records: DiaryRecord[] = [{ ...person, kind: 'person', id: personId, personId }];
  if (personalBest !== undefined) {
    records.push({
      kind: 'personalBest',
      id: store.newId(),
      personId,
      ...momentAt(store.now()),
      value: personalBest,
    });
  }
  await store.save(records);
  return personId;
}
