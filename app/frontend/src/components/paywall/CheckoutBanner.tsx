import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import type { CheckoutStatus } from '@/queries/billing';

import { useStoreName } from './store';

const ICON_PROPS_BY_STATUS = {
  pending: { icon: 'time-outline' },
  refused: { icon: 'card-outline', iconColor: 'danger' },
  notFound: { icon: 'search-outline' },
  unavailable: { icon: 'cloud-offline-outline' },
  receiptRejected: { icon: 'alert-circle-outline' },
} as const;

export type BannerStatus = CheckoutStatus | 'receiptRejected';

export function CheckoutBanner({ status }: { status: BannerStatus | undefined }): ReactNode {
  const { t } = useTranslation();
  const store = useStoreName();
  if (!status || status === 'success' || status === 'cancelled') return null;
  return (
    <Banner message={t(`paywall.status.${status}`, { store })} {...ICON_PROPS_BY_STATUS[status]} />
  );
}
