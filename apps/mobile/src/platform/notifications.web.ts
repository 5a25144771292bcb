/** A browser schedules nothing, so the open page keeps the time, and shows each reminder itself as well. */
import type { Notifications } from '@asthma-diary/client/reminders/notifications';
import type {
  NotificationAction,
  NotificationResponse,
  PlannedNotification,
} from '@asthma-diary/core/reminders/notification';
import { create } from 'zustand';

/** Timers stand still while a computer sleeps, so the clock is read again this often. */
const LONGEST_WAIT_MS = 15_000;

const pending = new Map<string, PlannedNotification>();
const popups = new Map<string, Notification>();
const listeners = new Set<(response: NotificationResponse) => void>();
let timer: ReturnType<typeof setTimeout> | undefined;

export const useShownNotifications = create<PlannedNotification[]>(() => []);

/** Safari on an iPhone has no notifications outside an installed page. */
const permission = () => (typeof Notification === 'undefined' ? 'denied' : Notification.permission);

export function dismiss(id: string): void {
  useShownNotifications.setState((shown) => shown.filter((each) => each.id !== id), true);
  popups.get(id)?.close();
  popups.delete(id);
}

export function respond({ id, at, target }: PlannedNotification, action: NotificationAction): void {
  dismiss(id);
  for (const listener of listeners) listener({ at, target, action });
}

function show(notification: PlannedNotification): void {
  const { id, title, body } = notification;
  dismiss(id);
  useShownNotifications.setState((shown) => [...shown, notification], true);
  if (permission() !== 'granted') return;
  try {
    const popup = new Notification(title, { body, tag: id });
    popup.onclick = () => {
      window.focus();
      respond(notification, 'open');
    };
    popups.set(id, popup);
  } catch {
    // Chrome on Android lets only a service worker notify. The page shows the reminder all the same.
  }
}

function showWhatIsDue(): void {
  for (const notification of pending.values()) {
    if (notification.at > Date.now()) continue;
    pending.delete(notification.id);
    show(notification);
  }
  clearTimeout(timer);
  const waits = [...pending.values()].map(({ at }) => at - Date.now());
  if (waits.length > 0) timer = setTimeout(showWhatIsDue, Math.min(LONGEST_WAIT_MS, ...waits));
}

export const notifications: Notifications = {
  // A page's notifications have no buttons.
  setLabels: async () => undefined,
  access: async () => (({ granted: 'allowed', default: 'unasked', denied: 'denied' }) as const)[permission()],
  async requestAccess() {
    if (permission() === 'default') await Notification.requestPermission();
  },
  pendingIds: async () => [...pending.keys()],
  shownIds: async () => useShownNotifications.getState().map(({ id }) => id),
  async schedule(notification) {
    pending.set(notification.id, notification);
    showWhatIsDue();
  },
  cancel: async (id) => void pending.delete(id),
  dismiss: async (id) => dismiss(id),
  onResponse(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
