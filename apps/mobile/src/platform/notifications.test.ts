/** The native adapter under the real planner and scheduler, with expo-notifications faked at its boundary. */
import { pathOf } from '@asthma-diary/client/reminders/respond';
import { createScheduler } from '@asthma-diary/client/reminders/scheduler';
import { EMPTY_PLAN, planNotifications } from '@asthma-diary/core/reminders/plan';
import { createWording } from '@asthma-diary/core/wording/wording';
import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import * as System from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { notifications } from './notifications';

const mockPhone = { pending: new Map(), shown: [], lastResponse: null, permission: {}, exact: true };
const mockOpenAlarmSetting = jest.fn();

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(() => [{ timeZone: 'Europe/Berlin' }]) }));
jest.mock('expo', () => ({
  reloadAppAsync: jest.fn(),
  requireOptionalNativeModule: () => ({
    areAllowed: () => mockPhone.exact,
    openSetting: () => mockOpenAlarmSetting(),
  }),
}));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date', CALENDAR: 'calendar' },
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: () => {},
  getPermissionsAsync: async () => mockPhone.permission,
  getNotificationChannelAsync: async () => ({ importance: 6 }),
  scheduleNotificationAsync: jest.fn(async (request) =>
    mockPhone.pending.set(request.identifier, JSON.parse(JSON.stringify(request))),
  ),
  cancelScheduledNotificationAsync: async (id) => mockPhone.pending.delete(id),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.pending.values()],
  getPresentedNotificationsAsync: async () => mockPhone.shown,
  dismissNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => mockPhone.lastResponse,
  clearLastNotificationResponse() {
    mockPhone.lastResponse = null;
  },
}));

const ID = '00000000-0000-4000-8000-000000000001';
const now = new Date(2027, 2, 1, 7, 59).getTime();
const at = now + 60_000;
const planFor = (target) =>
  planNotifications({
    now,
    prompts: [{ at, target }],
    notices: [],
    snoozes: {},
    names: {},
    wording: createWording({ language: 'en', weightUnit: 'kg' }),
  });
const measurement = planFor({
  type: 'measure',
  personId: ID,
  readingType: 'pef',
  reminderId: ID,
  date: '2027-03-01',
});

beforeEach(() => {
  Object.assign(mockPhone, {
    pending: new Map(),
    shown: [],
    permission: { status: 'granted', granted: true },
    exact: true,
  });
  jest.clearAllMocks();
});

test.each([
  ['ios', { type: 'calendar', year: 2027, month: 3, day: 1, hour: 8, minute: 0 }],
  ['android', { type: 'date', date: at, channelId: 'reminders' }],
])(
  'check 6: on %s a reminder a minute ahead is scheduled, and its tap on a cold start opens Add reading',
  async (system, trigger) => {
    jest.replaceProperty(Platform, 'OS', system);
    await createScheduler(notifications).apply(measurement);
    const [request] = mockPhone.pending.values();
    expect(request).toMatchObject({ trigger, content: { title: 'Measure peak flow' } });

    mockPhone.lastResponse = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { request },
    };
    const opened = [];
    for (const _start of [1, 2])
      notifications.onResponse(({ action, target }) => opened.push([action, pathOf(target)]));
    expect(opened).toEqual([['open', '/reading?type=pef']]);
  },
);

test('a button pressed after a flight is answered once, after the reload for the new time zone', async () => {
  await createScheduler(notifications).apply(measurement);
  const [request] = mockPhone.pending.values();
  mockPhone.lastResponse = { actionIdentifier: 'snooze', notification: { request } };
  const listener = jest.fn();

  jest.useFakeTimers();
  getCalendars.mockReturnValueOnce([{ timeZone: 'America/New_York' }]);
  notifications.onResponse(listener);
  jest.runAllTimers();
  jest.useRealTimers();
  expect([listener.mock.calls.length, reloadAppAsync.mock.calls.length]).toEqual([0, 1]);

  for (const _start of [1, 2]) notifications.onResponse(listener);
  expect(listener.mock.calls).toEqual([[{ ...request.content.data, action: 'snooze' }]]);
});

test('an unchanged plan schedules nothing again, and a taken dose is cancelled and taken off the screen', async () => {
  const scheduler = createScheduler(notifications);
  const dose = planFor({
    type: 'doses',
    personId: ID,
    doses: [{ medicineId: ID, date: '2027-03-01', slotId: ID }],
  });
  await scheduler.apply(dose);
  await scheduler.apply(dose);
  expect(System.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  const [request] = mockPhone.pending.values();
  expect(request.content.categoryIdentifier).toBe('doses');

  mockPhone.shown = [{ request }];
  await scheduler.apply(EMPTY_PLAN);
  expect(mockPhone.pending.size).toBe(0);
  expect(System.dismissNotificationAsync).toHaveBeenCalledWith(request.identifier);
});

test('scenario 4: missing notifications or exact alarms are told apart, and each leads to its setting', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  mockPhone.exact = false;
  expect(await notifications.access()).toBe('inexact');
  await notifications.requestAccess();
  mockPhone.permission = { status: 'denied', granted: false, canAskAgain: false };
  expect(await notifications.access()).toBe('denied');
  await notifications.requestAccess();
  expect([mockOpenAlarmSetting.mock.calls.length, openSettings.mock.calls.length]).toEqual([1, 1]);
});
