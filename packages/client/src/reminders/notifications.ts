import type {
  NotificationAction,
  NotificationResponse,
  PlannedNotification,
} from '@asthma-diary/core/reminders/notification';

/** `inexact`: Android shows notifications, but may delay them without the exact-alarm permission. */
export type Access = 'allowed' | 'unasked' | 'denied' | 'inexact';

export interface NotificationLabels extends Record<NotificationAction, string> {
  /** What Android's settings call these notifications. */
  channel: string;
}

/** The port that each platform fills. Features go through the diary's plan, not through this. */
export interface Notifications {
  setLabels(labels: NotificationLabels): Promise<void>;
  access(): Promise<Access>;
  /** Asks for what is missing, or opens the system's setting for it. */
  requestAccess(): Promise<void>;
  pendingIds(): Promise<string[]>;
  shownIds(): Promise<string[]>;
  /** Replaces a pending one with the same id. */
  schedule(notification: PlannedNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Each tap is told once, also the one that started the app. Swiping one away is no response. */
  onResponse(listener: (response: NotificationResponse) => void): () => void;
}
