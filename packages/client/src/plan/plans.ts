import type { PlanText } from '@asthma-diary/core/plan/actionPlan';
import { currentVersions, successorOf } from '@asthma-diary/core/records/heads';
import { momentAt } from '@asthma-diary/core/time/moment';
import type { Reader } from '../store/reader';
import type { Store } from '../store/store';

/** Newest first. There is more than one if two devices changed the plan without seeing each other. */
export const loadPlans = async (reader: Reader, personId: string) =>
  currentVersions(await reader.list('actionPlan', { personId })).reverse();

export const savePlan = (
  store: Store,
  personId: string,
  { green, yellow, red, contacts }: PlanText,
): Promise<void> =>
  store.transact(async (transaction) => {
    const { at, replaces } = successorOf(await transaction.list('actionPlan', { personId }), store.now());
    await transaction.save([
      {
        kind: 'actionPlan',
        id: store.newId(),
        personId,
        ...momentAt(at),
        green,
        yellow,
        red,
        contacts,
        replaces,
      },
    ]);
  });

/** Every version goes, or an earlier one would stand again. */
export const deletePlan = (store: Store, personId: string): Promise<void> =>
  store.transact(async (transaction) =>
    transaction.remove((await transaction.list('actionPlan', { personId })).map(({ id }) => id)),
  );
