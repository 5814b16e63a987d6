import * as Notifications from 'expo-notifications';

import { createDeviceReminders } from '../../src/services/reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: () => ({
    notification: { request: { identifier: 'evening-reminder' } },
  }),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'denied' })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const reminders = createDeviceReminders();
const content = { channelName: 'Reminder', title: 'Title', body: 'Body' };

it('creates the Android channel before it requests the permission', async () => {
  await reminders.requestPermission(content);
  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

it('reports a denied permission', async () => {
  expect(await reminders.requestPermission(content)).toBe(false);
});

it('scenario 13: schedules and cancels under one identifier', async () => {
  await reminders.scheduleDaily({ hour: 18, minute: 0 }, content);
  await reminders.scheduleDaily({ hour: 20, minute: 30 }, content);
  await reminders.cancelDaily();
  const [identifier] = notifications.cancelScheduledNotificationAsync.mock.calls[0];
  expect(notifications.scheduleNotificationAsync.mock.calls.flat()).toMatchObject([
    { identifier, trigger: { type: 'daily', hour: 18, minute: 0 } },
    { identifier, trigger: { type: 'daily', hour: 20, minute: 30 } },
  ]);
});

it('reports the tap that started the app, and clears it', () => {
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
