import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import memoize from 'lodash/memoize';
import { useTranslation } from 'react-i18next';

import {
  createNotificationScheduler,
  type NotificationScheduler,
} from '@/actions/notificationScheduler';
import { readDueReminders, type MealReminder } from '@/actions/reminders';
import type { PermissionAnswer, PermissionStatus } from '@/services/permission';
import { useServices } from '@/services/services';

import { useDatabaseQuery } from './database';

const PERMISSION_KEY = ['notificationPermission'];

/** Memoized so that all callers share one queue. */
const getNotificationScheduler = memoize(createNotificationScheduler);

export function useNotificationScheduler(): NotificationScheduler {
  return getNotificationScheduler(useServices().notifications);
}

export function useDueReminders(): UseQueryResult<MealReminder[]> {
  return useDatabaseQuery({
    key: ['dueReminders'],
    read: readDueReminders,
    refetchOnWindowFocus: 'always',
  });
}

/** Undefined until it is read. Read again on resume, because the system settings can change it. */
export function useNotificationPermission(): PermissionStatus | undefined {
  const { notifications } = useServices();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => notifications.getPermission(),
    refetchOnWindowFocus: 'always',
  });
  return permission;
}

/** `onAnswer` runs even if the component has unmounted. */
export function useRequestNotificationPermission(
  onAnswer?: (answer: PermissionAnswer) => void,
): UseMutationResult<PermissionAnswer, Error, void> {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => notifications.requestPermission(t('reminders.title')),
    onSuccess: onAnswer,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
}
