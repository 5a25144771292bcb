import type { DiaryRecord } from '@asthma-diary/core/records/registry';
import {
  periodBefore,
  type ReportChoice,
  type ReportContent,
  topicOf,
} from '@asthma-diary/core/report/content';
import type { DateRange } from '@asthma-diary/core/time/dates';
import { todayAt } from '@asthma-diary/core/time/moment';
import { loadEntries, loadEntryContext } from '../diary/entries';
import { loadAttacks } from '../figures/loadFigures';
import { loadAccounts } from '../medicines/loadMedicines';
import { loadKeptDays } from '../pollen/keptDays';
import { loadReportCurves } from '../readings/curves';
import type { Store } from '../store/store';

export async function loadReport(
  store: Store,
  person: DiaryRecord<'person'>,
  choice: ReportChoice,
): Promise<ReportContent> {
  const chosenIn = async (range: DateRange) =>
    (await loadEntries(store, person.id, range)).filter(
      (entry) => entry.kind !== 'stockChange' && choice.topics.includes(topicOf(entry)),
    );
  const context = await loadEntryContext(store, person.id);
  const entries = await chosenIn(choice.range);
  return {
    ...choice,
    person,
    context,
    medicines: await loadAccounts(
      store,
      choice.topics.includes('medicines') ? context.medicines : [],
      choice.range,
    ),
    entries,
    curves: await loadReportCurves(store, entries),
    entriesBefore: await chosenIn(periodBefore(choice.range)),
    attacks: choice.topics.includes('attacks') ? await loadAttacks(store, person.id, choice.range) : [],
    pollen: choice.topics.includes('pollen') ? await loadKeptDays(store, person.id, choice.range) : [],
    madeOn: todayAt(store.now()),
  };
}
