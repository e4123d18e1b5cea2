import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification } from '../notifications';
import { deviceNotifications } from './notifications';

// An automatic mock would import the package, which throws under jest-expo's Android preset.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(ExpoNotifications);

const REMINDER: LocalNotification = {
  id: 'meal-42',
  title: 'Meal 3',
  body: '90 g chicken breast',
  triggerAt: new Date('2027-01-11T13:30:00Z'),
  url: '/meal/42',
};

const TAP_RESPONSE: ExpoNotifications.NotificationResponse = {
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: {
    date: REMINDER.triggerAt.getTime(),
    request: createRequest({ url: REMINDER.url }),
  },
};

function createRequest(data: Record<string, unknown> = {}): ExpoNotifications.NotificationRequest {
  const { id, title, body } = REMINDER;
  return {
    identifier: id,
    content: { title, body, data, subtitle: null, categoryIdentifier: null, sound: null },
    trigger: null,
  };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-01-11T09:00:00Z') });
});

test('lists a scheduled notification with its original triggerAt and url', async () => {
  await deviceNotifications.schedule([REMINDER], 'Meal reminders');
  const data = expoNotifications.scheduleNotificationAsync.mock.lastCall?.[0].content.data;
  expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([createRequest(data)]);

  expect(await deviceNotifications.listPending()).toEqual([REMINDER]);
});

test('schedules on an Android channel named channelName', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await deviceNotifications.schedule([REMINDER], 'Meal reminders');

  const [channelId, channel] = expoNotifications.setNotificationChannelAsync.mock.lastCall ?? [];
  expect(channel?.name).toBe('Meal reminders');
  expect(expoNotifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
    channelId,
  });
});

test('skips a triggerAt that iOS would truncate into the past', async () => {
  jest.setSystemTime(REMINDER.triggerAt.getTime() - 500);

  await deviceNotifications.schedule([REMINDER], 'Meal reminders');

  expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

describe('onTap', () => {
  function subscribeListener(launchResponse: ExpoNotifications.NotificationResponse | null) {
    expoNotifications.getLastNotificationResponse.mockReturnValue(launchResponse);
    const listener = jest.fn();
    deviceNotifications.onTap(listener);
    return listener;
  }

  function emitTapResponse() {
    expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](TAP_RESPONSE);
  }

  test('reports a tap while the app is running', () => {
    const listener = subscribeListener(null);

    emitTapResponse();

    expect(listener.mock.calls).toEqual([[REMINDER.url]]);
  });

  test('reports the tap that launched the app', () => {
    expect(subscribeListener(TAP_RESPONSE).mock.calls).toEqual([[REMINDER.url]]);
  });

  test('reports the launch tap once when it also arrives as an event', () => {
    const listener = subscribeListener(TAP_RESPONSE);

    emitTapResponse();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
