/** Local notifications on a phone. docs/reminders.md says what each trigger does across clock changes. */
import type { Notifications } from '@asthma-diary/client/reminders/notifications';
import {
  buttonsByTarget,
  type NotificationResponse,
  type Payload,
  type PlannedNotification,
  payloadSchema,
} from '@asthma-diary/core/reminders/notification';
import { requireOptionalNativeModule } from 'expo';
import * as System from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { carryOverReload, hasZoneChanged, takeCarriedOver } from './timeZone';

const CHANNEL_ID = 'reminders';

/** From modules/exact-alarms, since expo-notifications does not tell. Android only. */
const exactAlarms = requireOptionalNativeModule<{ areAllowed(): boolean; openSetting(): void }>(
  'ExactAlarms',
);

// Without a handler, a notification that comes while the app is open is dropped.
System.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

function triggerOf({ at, followsClock }: PlannedNotification): System.NotificationTriggerInput {
  // Android has no calendar trigger, and its daily one cannot skip a day.
  if (Platform.OS !== 'ios' || !followsClock) {
    return { type: System.SchedulableTriggerInputTypes.DATE, date: at, channelId: CHANNEL_ID };
  }
  const local = new Date(at);
  return {
    type: System.SchedulableTriggerInputTypes.CALENDAR,
    year: local.getFullYear(),
    month: local.getMonth() + 1,
    day: local.getDate(),
    hour: local.getHours(),
    minute: local.getMinutes(),
  };
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await System.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === System.AndroidImportance.NONE;
}

const access: Notifications['access'] = async () => {
  // On Android 13, `granted` stays true when the app's notifications are switched off.
  const { status, granted, canAskAgain } = await System.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'unasked' : 'denied';
  if (await isChannelBlocked()) return 'denied';
  return exactAlarms?.areAllowed() === false ? 'inexact' : 'allowed';
};

export const notifications: Notifications = {
  access,

  async setLabels(labels) {
    if (Platform.OS === 'android') {
      await System.setNotificationChannelAsync(CHANNEL_ID, {
        name: labels.channel,
        importance: System.AndroidImportance.HIGH,
      });
    }
    for (const category of ['doses', 'measure'] as const) {
      const buttons = buttonsByTarget[category].map((action) => ({
        identifier: action,
        buttonTitle: labels[action],
        // A button reaches a killed app only if it opens the app.
        options: { opensAppToForeground: true },
      }));
      await System.setNotificationCategoryAsync(category, buttons);
    }
  },

  async requestAccess() {
    const present = await access();
    if (present === 'inexact') exactAlarms?.openSetting();
    if (present === 'denied') await Linking.openSettings();
    if (present === 'unasked')
      await System.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  },

  pendingIds: async () =>
    (await System.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
  shownIds: async () =>
    (await System.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
  cancel: (id) => System.cancelScheduledNotificationAsync(id),
  dismiss: (id) => System.dismissNotificationAsync(id),

  async schedule(notification) {
    const { id, at, title, body, target } = notification;
    const buttons = target.type === 'screen' ? {} : { categoryIdentifier: target.type };
    await System.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { at, target } satisfies Payload, ...buttons },
      trigger: triggerOf(notification),
    });
  },

  onResponse(listener) {
    function tell(response: System.NotificationResponse | null) {
      const payload = payloadSchema.safeParse(response?.notification.request.content.data);
      if (!response || !payload.success) return;
      System.clearLastNotificationResponse();
      // Android leaves a notification on screen when one of its buttons is pressed.
      void System.dismissNotificationAsync(response.notification.request.identifier);
      const pressed = response.actionIdentifier;
      const action = pressed === 'taken' || pressed === 'snooze' ? pressed : 'open';
      (hasZoneChanged() ? carryOverReload : listener)({ ...payload.data, action });
    }
    const carried = takeCarriedOver() as NotificationResponse | undefined;
    if (carried) listener(carried);
    const subscription = System.addNotificationResponseReceivedListener(tell);
    tell(System.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
