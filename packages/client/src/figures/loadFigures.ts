import { ATTACK_DAYS, spanOf } from '@asthma-diary/core/attacks/attack';
import { diaryDays } from '@asthma-diary/core/history/days';
import { earlyNotice, noticeRange } from '@asthma-diary/core/notice/earlyNotice';
import { addDays, type DateRange, type LocalDate, lastDays } from '@asthma-diary/core/time/dates';
import { dateOf } from '@asthma-diary/core/time/moment';
import { loadEntries } from '../diary/entries';
import { loadAccounts } from '../medicines/loadMedicines';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

/** Also those that began before the range and reach into it. */
export const loadAttacks = async (reader: Reader, personId: string, { from, to }: DateRange) =>
  (await reader.list('attack', { personId, range: { from: addDays(from, -ATTACK_DAYS.max), to } })).filter(
    (attack) => spanOf(attack).to >= from,
  );

export async function loadFourWeeks(store: Store, personId: string, today: LocalDate) {
  const range = lastDays(28, today);
  const recent = await loadEntries(store, personId, noticeRange(today));
  const entries = recent.filter((entry) => dateOf(entry) >= range.from);
  return {
    entries,
    days: diaryDays(entries),
    medicines: await loadAccounts(store, await store.list('medicine', { personId }), range),
    notice: earlyNotice(diaryDays(recent), today),
  };
}
