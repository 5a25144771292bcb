import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { NO_SYMPTOMS, saysAnything } from '@asthma-diary/core/symptoms/symptoms';
import { momentAt } from '@asthma-diary/core/time/moment';
import { type Relief, recordRelief } from '../doses/relief';
import type { Store } from '../store/store';

/** Saves the entry and its puffs together. Puffs alone make no symptom entry. */
export const recordSymptoms = (
  store: Store,
  entry: DiaryRecord<'symptoms'>,
  relief: Omit<Relief, 'id' | 'personId' | 'moment'>,
): Promise<void> =>
  store.transact(async (transaction) => {
    if (saysAnything(entry)) await transaction.save([entry]);
    if (relief.puffs > 0) {
      await recordRelief(transaction, {
        ...relief,
        id: store.newId(),
        personId: entry.personId,
        moment: entry,
      });
    }
  });

/** Returns the entry's id, for Undo. */
export async function recordNoSymptoms(store: Store, personId: string): Promise<string> {
  const id = store.newId();
  await store.save([{ kind: 'symptoms', id, personId, ...momentAt(store.now()), ...NO_SYMPTOMS }]);
  return id;
}
