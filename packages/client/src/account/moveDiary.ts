import { counterpartOf } from '@asthma-diary/core/people/family';
import type { Envelope } from '@asthma-diary/core/records/envelope';
import { freeId } from '../diary/beginDiary';
import { copyFiles } from '../files/localFiles';
import { listPeople } from '../people/people';
import { keepWinners, selectEnvelopes } from '../store/envelopes';
import type { Store } from '../store/store';
import { CURSOR_NOTE } from '../sync/exchange';

/**
 * Copies a whole diary into another, in one transaction. Records keep their ids and versions, so doing it again
 * after a crash adds nothing. A person who is in both is merged, and the target's answers stand. In an empty
 * target the first person gets `firstId`.
 */
export async function moveDiary(source: Store, target: Store, firstId?: string): Promise<void> {
  const people = await listPeople(source);
  const records = await selectEnvelopes(source.query, "kind <> 'person' OR body IS NULL", []);
  const notes = await source.query<{ key: string; value: string }>(
    'SELECT key, value FROM notes WHERE key <> ?',
    [CURSOR_NOTE],
  );

  await target.transact(async (transaction) => {
    const others = await listPeople(transaction);
    const newIds = new Map<string, string>();
    for (const [index, person] of people.entries()) {
      const own = counterpartOf(person, people, others);
      const isFirst = others.length === 0 && index === 0;
      const id = own?.id ?? (await freeId(transaction.sql, (isFirst && firstId) || person.id, target.newId));
      const addedAt = own ? own.addedAt : isFirst ? undefined : target.now() + index;
      await transaction.save([{ ...person, ...own, id, personId: id, addedAt }]);
      newIds.set(person.id, id);
    }
    const moved = records.map(
      (record): Envelope => ({ ...record, personId: newIds.get(record.personId) ?? record.personId }),
    );
    await transaction.put(await keepWinners(transaction.sql, moved), { dirty: true });
    await copyFiles(source, transaction);
    for (const { key, value } of notes) {
      const renamed = [...newIds].reduce((name, [from, to]) => name.replace(from, to), key);
      await transaction.setNote(renamed, JSON.parse(value));
    }
  });
}
