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
import type { Store } from '../store/store';

export async function loadReport(
  store: Store,
  person: DiaryRecord<'person'>,
  choice: ReportChoice,
): Promise<ReportContent> {
  const chosenIn = async (range: DateRange) =>
    (await loadEntries(store, person.id, range)).filter((entry) => choice.topics.includes(topicOf(entry)));
  return {
    ...choice,
    person,
    context: await loadEntryContext(store, person.id),
    entries: await chosenIn(choice.range),
    entriesBefore: await chosenIn(periodBefore(choice.range)),
    madeOn: todayAt(store.now()),
  };
}
