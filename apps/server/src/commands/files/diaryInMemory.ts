/** A file as a diary like the app's, so that the same queries give the same figures. */
import { randomUUID } from 'node:crypto';
import { beginDiary } from '@asthma-diary/client/diary/beginDiary';
import { openStore, type Store } from '@asthma-diary/client/store/store';
import { connectSqlite } from '@asthma-diary/client/store/wasmSqlite';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import type { DiaryFile } from './readDiaryFile';

export async function diaryInMemory(
  file: DiaryFile,
): Promise<{ store: Store; person: DiaryRecord<'person'> }> {
  const store = await openStore(connectSqlite(), {
    now: Date.now,
    newId: randomUUID,
    installationId: randomUUID(),
  });
  const personId = 'backup' in file ? file.personId : await beginDiary(store, file.person);
  if ('backup' in file) await store.transact(({ put }) => put(file.backup.records, { dirty: false }));
  else await store.save(file.entries.map((entry) => ({ ...entry, id: store.newId(), personId })));
  const person = await store.get('person', personId);
  if (!person) throw new Error('The file has no such person.');
  return { store, person };
}
