import type { Person } from '@asthma-diary/core/people/person';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { momentAt } from '@asthma-diary/core/time/moment';
import type { Store } from '../store/store';

/** Starts a person's diary, and returns their id. */
export async function beginDiary(
  store: Store,
  person: Person,
  personalBest?: number,
  personId = store.newId(),
): Promise<string> {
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
