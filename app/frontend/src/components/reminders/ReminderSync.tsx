import { focusManager } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import {
  useDueReminders,
  useNotificationPermission,
  useNotificationScheduler,
} from '@/queries/reminders';
import { useServices } from '@/services/services';

import { createReminderNotification } from './reminderNotification';
import { useTimeZoneReload } from './useTimeZoneReload';

/** Keeps the pending notifications equal to the due reminders, and opens the meal of a tapped one. */
export function ReminderSync(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { units } = useActivePlan().profile;
  const { notifications } = useServices();
  const scheduler = useNotificationScheduler();
  const permission = useNotificationPermission();
  const { data: reminders, dataUpdatedAt, refetch } = useDueReminders();

  useTimeZoneReload();

  useEffect(() => notifications.onTap((url) => router.navigate(url as Href)), [notifications]);

  // Each resume reschedules everything, which also applies a newly granted exact alarm permission.
  useEffect(
    () =>
      focusManager.subscribe((isFocused) => {
        if (isFocused) void scheduler.invalidateCache();
      }),
    [scheduler],
  );

  // dataUpdatedAt reruns the effect after a resume or a retry that leaves `reminders` unchanged.
  useEffect(() => {
    if (!reminders || !permission) return;
    const expected =
      permission === 'granted'
        ? reminders.map((reminder) => createReminderNotification(reminder, { t, formatter, units }))
        : [];
    scheduler.replacePending(expected, t('reminders.title')).catch(() =>
      showToast({
        message: t('reminders.syncFailed'),
        action: { label: t('common.retry'), onPress: () => void refetch() },
      }),
    );
  }, [reminders, dataUpdatedAt, permission, scheduler, t, formatter, units, refetch]);

  return null;
}
