import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import noop from 'lodash/noop';

import type { LocalNotification, Notifications } from '@/services/notifications';

/** Changes the pending notifications, one operation at a time, in the order of the calls. */
export interface NotificationScheduler {
  /** Makes the pending notifications equal `expected`, with native calls only for the changes. */
  replacePending(expected: readonly LocalNotification[], channelName: string): Promise<void>;
  /** Makes the next `replacePending` schedule every notification, changed or not. */
  invalidateCache(): Promise<void>;
  cancelAll(): Promise<void>;
}

export function createNotificationScheduler(notifications: Notifications): NotificationScheduler {
  /** The result of the last `replacePending`, or null if the system's state is unknown. */
  let cache: readonly LocalNotification[] | null = null;
  let queueTail: Promise<void> = Promise.resolve();

  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    const result = queueTail.then(operation);
    queueTail = result.catch(noop);
    return result;
  }

  async function applyChanges(
    expected: readonly LocalNotification[],
    channelName: string,
  ): Promise<void> {
    // listPending() cannot show what is missing: it still lists the alarms that an Android
    // force-stop has dropped.
    const obsolete = differenceBy(cache ?? (await notifications.listPending()), expected, 'id');
    const cacheById = keyBy(cache, 'id');
    const changed = expected.filter(
      (notification) => !isEqual(notification, cacheById[notification.id]),
    );

    // Stays null if a native call rejects.
    cache = null;
    await notifications.cancel(obsolete.map(({ id }) => id));
    if (changed.length > 0) await notifications.schedule(changed, channelName);
    cache = expected;
  }

  return {
    replacePending: (expected, channelName) =>
      enqueueOperation(() => applyChanges(expected, channelName)),
    invalidateCache: () =>
      enqueueOperation(async () => {
        cache = null;
      }),
    cancelAll: () =>
      enqueueOperation(async () => {
        cache = null;
        await notifications.cancelAll();
      }),
  };
}
