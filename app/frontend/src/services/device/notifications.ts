import * as ExpoNotifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';

import type { LocalNotification, Notifications } from '../notifications';
import { toPermissionAnswer, toPermissionStatus } from './permission';

const CHANNEL_ID = 'meal-reminders';
const ANDROID_14_API_LEVEL = 34;

/** iOS truncates a trigger to whole seconds and throws unless the result is in the future. */
const MIN_LEAD_TIME_MS = 2000;

/** iOS reports a pending trigger as a relative interval, so `data` carries the instant. */
const contentSchema = z.object({
  title: z.string(),
  body: z.string().nullish(),
  data: z.object({ url: z.string(), triggerAt: z.iso.datetime() }),
});

async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;

  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, title, body, triggerAt, url } = notification;
  if (triggerAt.getTime() < Date.now() + MIN_LEAD_TIME_MS) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    return;
  }

  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url, triggerAt: triggerAt.toISOString() } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: CHANNEL_ID,
    },
  });
}

function parseRequest(request: ExpoNotifications.NotificationRequest): LocalNotification {
  const { title, body, data } = contentSchema.parse(request.content);
  return {
    id: request.identifier,
    title,
    body: body ?? '',
    triggerAt: new Date(data.triggerAt),
    url: data.url,
  };
}

// Without a handler, a notification is discarded while the app is in the foreground.
ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android shows no banner for a silent notification.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

export const deviceNotifications: Notifications = {
  async getPermission() {
    return toPermissionStatus(await ExpoNotifications.getPermissionsAsync());
  },

  async requestPermission(channelName) {
    // Android 13 shows the prompt only after a channel exists.
    await createChannel(channelName);
    return toPermissionAnswer(await ExpoNotifications.requestPermissionsAsync());
  },

  async listPending() {
    const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
    return requests.map(parseRequest);
  },

  async schedule(notifications, channelName) {
    await createChannel(channelName);
    await Promise.all(notifications.map(scheduleNotification));
  },

  async cancel(ids) {
    await Promise.all(ids.map((id) => ExpoNotifications.cancelScheduledNotificationAsync(id)));
  },

  async cancelAll() {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    await ExpoNotifications.dismissAllNotificationsAsync();
  },

  onTap(listener) {
    let lastDeliveryKey: string | null = null;

    function handleResponse({ notification }: ExpoNotifications.NotificationResponse): void {
      ExpoNotifications.clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      const deliveryKey = `${notification.request.identifier}@${notification.date}`;
      if (deliveryKey === lastDeliveryKey) return;
      lastDeliveryKey = deliveryKey;

      const url = notification.request.content.data?.url;
      if (typeof url === 'string') listener(url);
    }

    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = ExpoNotifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },

  openExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,
};
