import type { Envelope } from '@asthma-diary/core/records/envelope';
import { copyFiles } from '../files/localFiles';
import { keepWinners, selectEnvelopes } from '../store/envelopes';
import type { Store } from '../store/store';
import { CURSOR_NOTE } from '../sync/exchange';

/**
 * Copies a whole diary into another, in one transaction. Records keep their ids and versions, so doing
 * it again after a crash adds nothing. Its person becomes the target's, whose own answers stand.
 */
export async function moveDiary(source: Store, target: Store, personId: string): Promise<void> {
  const [person] = await source.list('person');
  if (!person) return;
  const renamed = (id: string) => id.replace(person.id, personId);
  const records = await selectEnvelopes(source.query, 'id <> ?', [person.id]);
  const notes = await source.query<{ key: string; value: string }>(
    'SELECT key, value FROM notes WHERE key <> ?',
    [CURSOR_NOTE],
  );

  await target.transact(async (transaction) => {
    const moved = records.map((record): Envelope => ({ ...record, personId: renamed(record.personId) }));
    await transaction.put(await keepWinners(transaction.sql, moved), { dirty: true });
    await copyFiles(source, transaction);
    const own = await transaction.get('person', personId);
    await transaction.save([{ ...person, ...own, id: personId, personId }]);
    for (const { key, value } of notes) await transaction.setNote(renamed(key), JSON.parse(value));
  });
}
