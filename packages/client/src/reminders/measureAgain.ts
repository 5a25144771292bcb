import { MINUTE } from '@asthma-diary/core/time/dates';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

const noteOf = (personId: string) => `reminders/measure-again/${personId}`;

export const remindToMeasureAgain = (store: Store, personId: string, minutes: number): Promise<void> =>
  store.setNote(noteOf(personId), { askedAt: store.now(), at: store.now() + minutes * MINUTE });

/** When that reminder rings, unless a peak flow has been recorded since it was asked for. */
export async function measureAgainAt(reader: Reader, personId: string): Promise<number | undefined> {
  const asked = await reader.note<{ askedAt: number; at: number }>(noteOf(personId));
  if (!asked) return undefined;
  const [latest] = await reader.list('reading', { personId, where: { type: 'pef' }, newest: 1 });
  return latest && latest.at > asked.askedAt ? undefined : asked.at;
}
