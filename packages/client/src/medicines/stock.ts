/** Stock costs the same after ten years as after one: the fold over old events is kept as a checkpoint. */
import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import { type Pack, packsAfter, type StockChange } from '@asthma-diary/core/stock/stock';
import { DAY, dateOfWallTime } from '@asthma-diary/core/time/dates';
import { momentAt } from '@asthma-diary/core/time/moment';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

/** It lies a little in the past, since any change before it throws it away. */
const CHECKPOINT_AGE = { fresh: 3 * DAY, stale: 10 * DAY };

interface Checkpoint {
  at: number;
  packs?: Pack[];
}

const readCheckpoint = (reader: Reader, medicineId: string) =>
  reader.json<Checkpoint>(`SELECT json_set(state, '$.at', at) FROM checkpoints WHERE parent_id = ?`, [
    medicineId,
  ]);

async function eventsSince(reader: Reader, parentId: string, checkpoint?: Checkpoint) {
  const selection = { parentId, range: { from: checkpoint && dateOfWallTime(checkpoint.at - DAY) } };
  const events = await Promise.all([reader.list('stockChange', selection), reader.list('dose', selection)]);
  return events.flat().filter(({ at }) => !checkpoint || at >= checkpoint.at);
}

/** In a transaction, so that no write can come between reading the events and keeping their sum. */
const advanceCheckpoint = (store: Store, medicineId: string) =>
  store.transact(async (transaction) => {
    const previous = await readCheckpoint(transaction, medicineId);
    const at = store.now() - CHECKPOINT_AGE.fresh;
    const events = await eventsSince(transaction, medicineId, previous);
    const packs = packsAfter(
      events.filter((event) => event.at < at),
      previous?.packs,
    );
    await transaction.sql('INSERT OR REPLACE INTO checkpoints VALUES (?, ?, ?)', [
      medicineId,
      at,
      JSON.stringify({ packs }),
    ]);
  });

/** `reader` is a snapshot's, so that no write comes between the checkpoint and the events after it. */
export async function loadPacks(
  store: Store,
  reader: Reader,
  medicineId: string,
): Promise<Pack[] | undefined> {
  const checkpoint = await readCheckpoint(reader, medicineId);
  const events = await eventsSince(reader, medicineId, checkpoint);
  // On a full disk this fails, which only makes the next read as slow as this one.
  if (!checkpoint || store.now() - checkpoint.at > CHECKPOINT_AGE.stale)
    advanceCheckpoint(store, medicineId).catch(() => {});
  return packsAfter(events, checkpoint?.packs);
}

export const stockChange = (
  store: Store,
  medicine: Pick<DiaryRecord<'medicine'>, 'id' | 'personId'>,
  change: Pick<StockChange, 'change' | 'units' | 'expiry'>,
): DiaryRecord<'stockChange'> => ({
  kind: 'stockChange',
  id: store.newId(),
  personId: medicine.personId,
  medicineId: medicine.id,
  ...momentAt(store.now()),
  ...change,
});
