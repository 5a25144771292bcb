/** Keeps the system's notifications equal to the open diary's plan. */
import { loadPlan, type PlanOptions } from '@asthma-diary/client/reminders/loadPlan';
import type { Access } from '@asthma-diary/client/reminders/notifications';
import { createScheduler } from '@asthma-diary/client/reminders/scheduler';
import type { Store } from '@asthma-diary/client/store/store';
import { EMPTY_PLAN } from '@asthma-diary/core/reminders/plan';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { notifications } from '@/platform/notifications';

export type Obstacle = Exclude<Access, 'allowed'> | 'failed';

export const useReminderState = create<{ obstacle?: Obstacle; anyWanted: boolean }>(() => ({
  anyWanted: false,
}));

const scheduler = createScheduler(notifications);
let reconcileCurrent = async (): Promise<void> => {};

/** Lets a save show its result first. Leaving the app does not wait for it. */
const AFTER_WRITE_MS = 300;

/** Without a store, there are to be no reminders. Returns the function that stops it. */
export function keepReminders(store: Store | undefined, options: PlanOptions): () => void {
  const { t } = options.wording;
  const labels = {
    channel: t('reminders.title'),
    open: t('reminders.action.open'),
    taken: t('reminders.action.taken'),
    snooze: t('reminders.action.snooze'),
  };
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function reconcile(): Promise<void> {
    clearTimeout(timer);
    try {
      await notifications.setLabels(labels);
      const plan = store ? await loadPlan(store, options) : EMPTY_PLAN;
      if (stopped) return;
      const access = await scheduler.apply(plan);
      useReminderState.setState({
        obstacle: access === 'allowed' ? undefined : access,
        anyWanted: plan.wanted.length > 0,
      });
    } catch {
      if (!stopped) useReminderState.setState({ obstacle: 'failed', anyWanted: true });
    }
  }

  function reconcileSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(reconcile, AFTER_WRITE_MS);
  }

  reconcileCurrent = reconcile;
  reconcileSoon();
  const unsubscribe = store?.subscribe(reconcileSoon);
  const appState = AppState.addEventListener('change', reconcile);
  return () => {
    stopped = true;
    clearTimeout(timer);
    unsubscribe?.();
    appState.remove();
  };
}

export async function removeObstacle(): Promise<void> {
  await notifications.requestAccess();
  await reconcileCurrent();
}

/** Asked when the first reminder is made, which is when the question makes sense. */
export async function askOnceForNotifications(): Promise<void> {
  if (useReminderState.getState().obstacle === 'unasked') await removeObstacle().catch(() => {});
}
