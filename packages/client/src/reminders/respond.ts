import { doseKeyOf, MISSED_AFTER } from '@asthma-diary/core/medicines/occurrences';
import {
  type NotificationResponse,
  promptKeysOf,
  type Target,
} from '@asthma-diary/core/reminders/notification';
import type { Snoozes } from '@asthma-diary/core/reminders/plan';
import { DAY, MINUTE } from '@asthma-diary/core/time/dates';
import { answerDose } from '../doses/answerDose';
import type { Store } from '../store/store';
import { SNOOZES_NOTE, TEST_NOTE } from './loadPlan';

const SNOOZE = 15 * MINUTE;
export const TEST_DELAY_SECONDS = 5;

export const askForTestReminder = (store: Store): Promise<void> =>
  store.setNote(TEST_NOTE, store.now() + TEST_DELAY_SECONDS * 1000);

const snooze = (store: Store, target: Target): Promise<number> =>
  store.transact(async (transaction) => {
    const until = store.now() + SNOOZE;
    const recent = Object.entries((await transaction.note<Snoozes>(SNOOZES_NOTE)) ?? {}).filter(
      ([, at]) => at > store.now() - DAY,
    );
    await transaction.setNote(
      SNOOZES_NOTE,
      Object.fromEntries([...recent, ...promptKeysOf(target).map((key) => [key, until])]),
    );
    return until;
  });

/** A dose's reminder always leads to its present state, so that it can never prompt a second one. */
export function pathOf(target: Target): string {
  if (target.type === 'screen') return target.path;
  if (target.type === 'measure') return `/reading?type=${target.readingType}`;
  return `/due?doses=${encodeURIComponent(target.doses.map(doseKeyOf).join())}`;
}

/** Does what a notification's button asks. Returns until when it is snoozed, if it is. */
export async function respond(
  store: Store,
  { action, target, at }: NotificationResponse,
): Promise<number | undefined> {
  if (action === 'snooze') return snooze(store, target);
  // An old notification may be mistaken for the present dose's, so its button only opens the dose.
  if (action === 'taken' && target.type === 'doses' && store.now() - at <= MISSED_AFTER)
    for (const dose of target.doses) await answerDose(store, dose, 'taken');
  return undefined;
}
