import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { NO_SYMPTOMS, saysAnything } from '@asthma-diary/core/symptoms/symptoms';
import { momentAt } from '@asthma-diary/core/time/moment';
import { asNeededDose } from '../doses/relief';
import type { Store } from '../store/store';

/** Saves the entry and its puffs together. Puffs alone make no symptom entry. */
export function recordSymptoms(
  store: Store,
  entry: DiaryRecord<'symptoms'>,
  { puffs, medicineId }: { puffs: number; medicineId?: string },
): Promise<void> {
  const dose = {
    id: store.newId(),
    personId: entry.personId,
    moment: entry,
    purpose: 'relief',
    medicineId,
    amount: puffs,
  } as const;
  return store.save([...(saysAnything(entry) ? [entry] : []), ...(puffs > 0 ? [asNeededDose(dose)] : [])]);
}

/** Returns the entry's id, for Undo. */
export async function recordNoSymptoms(store: Store, personId: string): Promise<string> {
  const id = store.newId();
  await store.save([{ kind: 'symptoms', id, personId, ...momentAt(store.now()), ...NO_SYMPTOMS }]);
  return id;
}
