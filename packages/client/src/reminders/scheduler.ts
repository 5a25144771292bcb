/** Makes what the system holds equal to a plan. Plans are applied one at a time, in the order given. */
import { ID_PREFIX, type Plan } from '@asthma-diary/core/reminders/plan';
import type { Access, Notifications } from './notifications';

export interface Scheduler {
  /** Resolves with what the system allows. Rejects, after trying them all, if one could not be scheduled. */
  apply(plan: Plan): Promise<Access>;
}

export function createScheduler(notifications: Notifications): Scheduler {
  // Android still lists a notification whose alarm a force stop or a revoked permission has cancelled,
  // so only what this process scheduled under the present access counts as set.
  const scheduled = new Map<string, string>();
  let scheduledUnder: Access | undefined;
  let last: Promise<unknown> = Promise.resolve();

  async function reconcile({ wanted, standing }: Plan): Promise<Access> {
    const access = await notifications.access();
    if (access !== scheduledUnder) scheduled.clear();
    scheduledUnder = access;

    const wantedIds = wanted.map(({ id }) => id);
    const isOutdated = (id: string) => id.startsWith(ID_PREFIX) && !standing.includes(id);
    const pending = await notifications.pendingIds();
    // Cancelling comes first, so that iOS never holds more than its limit.
    for (const id of pending.filter((each) => isOutdated(each) && !wantedIds.includes(each))) {
      await notifications.cancel(id);
    }
    for (const id of (await notifications.shownIds()).filter(isOutdated)) await notifications.dismiss(id);
    for (const id of scheduled.keys()) if (!pending.includes(id)) scheduled.delete(id);

    const outcomes = await Promise.allSettled(
      wanted.map(async (notification) => {
        const content = JSON.stringify(notification);
        if (scheduled.get(notification.id) === content) return;
        await notifications.schedule(notification);
        scheduled.set(notification.id, content);
      }),
    );
    const failure = outcomes.find((outcome) => outcome.status === 'rejected');
    // Without permission iOS may refuse, and that is already what `access` says.
    if (failure && access !== 'unasked' && access !== 'denied') throw failure.reason;
    return access;
  }

  function apply(plan: Plan): Promise<Access> {
    const applied = last.then(() => reconcile(plan));
    last = applied.catch(() => undefined);
    return applied;
  }

  return { apply };
}
