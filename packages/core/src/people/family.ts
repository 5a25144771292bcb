/** One account keeps a diary for each of several people. */
import type { DiaryRecord } from '../records/registry';
import { DAY, yearsBetween } from '../time/dates';
import { todayAt } from '../time/moment';
import type { Translate } from '../wording/translate';
import type { Person } from './person';

type StoredPerson = DiaryRecord<'person'>;

/** The same on every device, whoever was edited last. */
export const inOrderAdded = (people: StoredPerson[]): StoredPerson[] =>
  [...people].sort((a, b) => (a.addedAt ?? 0) - (b.addedAt ?? 0) || (a.id < b.id ? -1 : 1));

/** By id. Empty for one person, who needs no name. Joining two diaries can bring a person without one. */
export const namesOf = (people: StoredPerson[], t: Translate): Record<string, string> =>
  people.length < 2
    ? {}
    : Object.fromEntries(
        people.map(({ id, name }, index) => [id, name ?? t('family.unnamed', { number: index + 1 })]),
      );

const spellingOf = (name: string) => name.trim().normalize().toLowerCase();

export const findByName = (people: StoredPerson[], name = ''): StoredPerson | undefined =>
  people.find((person) => person.name !== undefined && spellingOf(person.name) === spellingOf(name));

/** Who among `others` is the same person. In doubt nobody is: two diaries are better than a mixed one. */
export function counterpartOf(person: StoredPerson, people: StoredPerson[], others: StoredPerson[]) {
  const [only] = people.length === 1 && others.length === 1 ? others : [];
  return (
    others.find(({ id }) => id === person.id) ??
    findByName(others, person.name) ??
    (person.name && only?.name ? undefined : only)
  );
}

const GROWN_AT_AGE = 18;
const REVIEW_AFTER = 183 * DAY;

/** Peak flow rises with height, so an old best makes a growing child's zones too lenient. */
export const isBestDueForReview = (
  { birthDate, symptomsOnly }: Person,
  reviewedAt: number,
  now: number,
): boolean =>
  !symptomsOnly &&
  birthDate !== undefined &&
  yearsBetween(birthDate, todayAt(now)) < GROWN_AT_AGE &&
  now - reviewedAt > REVIEW_AFTER;
