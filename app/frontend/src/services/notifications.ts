import type { PermissionAnswer, PermissionStatus } from './permission';

/** iOS discards pending notifications beyond this count. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  triggerAt: Date;
  /** The route that a tap opens, such as `/meal/42`. */
  url: string;
}

/** Local notifications. `channelName` is their user-facing name in Android's settings. */
export interface Notifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(channelName: string): Promise<PermissionAnswer>;
  listPending(): Promise<LocalNotification[]>;
  /** Replaces a pending notification with the same `id`. A past `triggerAt` is never delivered. */
  schedule(notifications: readonly LocalNotification[], channelName: string): Promise<void>;
  cancel(ids: readonly string[]): Promise<void>;
  /** Cancels every pending notification and dismisses the delivered ones. */
  cancelAll(): Promise<void>;
  /**
   * Calls `listener` with the `url` of each tapped notification, including, once, a tap that
   * preceded the subscription (a cold start). Returns the unsubscribe function.
   */
  onTap(listener: (url: string) => void): () => void;
  /**
   * Opens the "Alarms & reminders" setting, without which delivery can be up to an hour late.
   * Defined only where that setting is off by default: Android 14 and later.
   */
  openExactAlarmSettings?: () => Promise<void>;
}
