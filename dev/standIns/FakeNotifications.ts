import {
  MAX_PENDING_NOTIFICATIONS,
  type LocalNotification,
  type Notifications,
} from '@/services/notifications';

import { FakePermission } from './FakePermission';

/** Records notifications and never delivers one. */
export class FakeNotifications extends FakePermission implements Notifications {
  /** Ordered by `triggerAt` and truncated to iOS's limit. */
  pending: LocalNotification[] = [];
  private readonly tapListeners = new Set<(url: string) => void>();
  private launchUrl: string | null = null;

  async listPending(): Promise<LocalNotification[]> {
    return [...this.pending];
  }

  async schedule(notifications: readonly LocalNotification[]): Promise<void> {
    const notificationsById = new Map(
      [...this.pending, ...notifications].map((notification) => [notification.id, notification]),
    );
    this.pending = [...notificationsById.values()]
      .sort((first, second) => first.triggerAt.getTime() - second.triggerAt.getTime())
      .slice(0, MAX_PENDING_NOTIFICATIONS);
  }

  async cancel(ids: readonly string[]): Promise<void> {
    this.pending = this.pending.filter(({ id }) => !ids.includes(id));
  }

  async cancelAll(): Promise<void> {
    this.pending = [];
  }

  onTap(listener: (url: string) => void): () => void {
    this.tapListeners.add(listener);
    if (this.launchUrl !== null) listener(this.launchUrl);
    this.launchUrl = null;
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  /** Simulates a tap on a notification with `url`; before any subscription, a cold start. */
  simulateTap(url: string): void {
    if (this.tapListeners.size === 0) this.launchUrl = url;
    this.tapListeners.forEach((listener) => listener(url));
  }
}
