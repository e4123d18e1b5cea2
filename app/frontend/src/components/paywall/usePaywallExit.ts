import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';

/** The accepted values of the `next` parameter: the routes that have a Pro feature. */
const NEXT_ROUTES = ['/', '/assistant', '/check-in', '/progress'] as const;

/**
 * Once `isUnlocked` and the Paywall is focused, replaces it with the route in the `next`
 * parameter. Without an accepted route, returns to the previous screen.
 */
export function usePaywallExit(isUnlocked: boolean): void {
  const { t } = useTranslation();
  const { next } = useLocalSearchParams();
  const nextRoute = NEXT_ROUTES.find((route) => route === next);

  useFocusEffect(
    useCallback(() => {
      if (!isUnlocked) return;
      void notificationAsync(NotificationFeedbackType.Success);
      showToast({ message: t('paywall.status.success') });
      if (nextRoute) router.dismissTo(nextRoute);
      else router.back();
    }, [isUnlocked, nextRoute, t]),
  );
}
