import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useIsEntitled } from '@/queries/entitlement';

export const CHECK_IN_PAYWALL_HREF = '/paywall?next=/check-in';

/** Returns the check-in's route, or the Paywall's without an entitlement. */
export function useCheckInHref(): Href {
  return useIsEntitled() ? '/check-in' : CHECK_IN_PAYWALL_HREF;
}

/** Renders nothing with an entitlement. */
export function ProBadge(): ReactNode {
  const { t } = useTranslation();
  const isEntitled = useIsEntitled();
  if (isEntitled) return null;
  return <Badge icon="lock-closed" color="accentText" label={t('checkIn.pro')} />;
}
