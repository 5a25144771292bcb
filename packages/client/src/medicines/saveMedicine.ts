import { isSameRegimen, type Regimen, regimenOf } from '@asthma-diary/core/medicines/schedule';
import { successorOf } from '@asthma-diary/core/records/heads';
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { momentAt } from '@asthma-diary/core/time/moment';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { loadSchedules } from './loadMedicines';
import { stockChange } from './stock';

type StoredMedicine = DiaryRecord<'medicine'>;

async function addVersion(
  store: Store,
  transaction: Transaction,
  medicine: StoredMedicine,
  regimen: Regimen,
): Promise<void> {
  const { at, replaces } = successorOf(await loadSchedules(transaction, medicine.id), store.now());
  await transaction.save([
    {
      kind: 'schedule',
      id: store.newId(),
      personId: medicine.personId,
      medicineId: medicine.id,
      ...momentAt(at),
      ...regimenOf(regimen),
      replaces,
    },
  ]);
}

/** Applies from now on, and settles any difference between devices' versions. */
export const setRegimen = (store: Store, medicine: StoredMedicine, regimen: Regimen): Promise<void> =>
  store.transact((transaction) => addVersion(store, transaction, medicine, regimen));

export interface MedicineEdit {
  medicine: StoredMedicine;
  regimen: Regimen;
  /** What the form began with. A regimen that was left as it was makes no new version. */
  regimenBefore?: Regimen;
  firstPack?: { units: number; expiry?: string };
}

export const saveMedicine = (
  store: Store,
  { medicine, regimen, regimenBefore, firstPack }: MedicineEdit,
): Promise<void> =>
  store.transact(async (transaction) => {
    await transaction.save([
      medicine,
      ...(firstPack ? [stockChange(store, medicine, { change: 'pack', ...firstPack })] : []),
    ]);
    if (!regimenBefore || !isSameRegimen(regimen, regimenBefore))
      await addVersion(store, transaction, medicine, regimen);
  });

export async function countDoses(store: Store, medicineId: string): Promise<number> {
  const [row] = await store.query<{ doses: number }>(
    `SELECT count(*) AS doses FROM records WHERE parent_id = ? AND kind = 'dose' AND body ->> 'status' <> 'undone'`,
    [medicineId],
  );
  return row?.doses ?? 0;
}
