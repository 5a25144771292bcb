import type { Person } from '@asthma-diary/core/people/person';
import { useDiary } from '../diary/useDiary';

/** Reads the person anew inside the write, so that quick taps never undo each other. */
export function useChangePerson(): (changes: Person) => Promise<void> {
  const { store, personId } = useDiary();
  return (changes) =>
    store.transact(async (transaction) => {
      const person = await transaction.get('person', personId);
      if (person) await transaction.save([{ ...person, ...changes }]);
    });
}
