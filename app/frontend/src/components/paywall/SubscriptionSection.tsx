import { PRODUCT_IDS, toLocalDate } from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking } from 'react-native';

import { Badge, Icon, ListCard, ListRow, Section, showToast, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useCheckout, type CheckoutStatus } from '@/queries/billing';
import { useActiveEntitlement } from '@/queries/entitlement';
import type { Entitlement } from '@/services/billing';

import { getManagementUrl, useStoreName } from './store';

function ActiveSubscriptionRow({ entitlement }: { entitlement: Entitlement }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { productId, expiresAt } = entitlement;
  const period = t(
    `paywall.periods.${productId === PRODUCT_IDS.yearly ? 'yearly' : 'monthly'}.title`,
  );
  const date = expiresAt && formatDate(toLocalDate(new Date(expiresAt)), 'full');
  return (
    <ListRow
      icon="star"
      title={t('paywall.title')}
      subtitle={date ? t('paywall.subscription.paidUntil', { period, date }) : period}
      trailing={<Badge color="success" label={t('paywall.subscription.active')} />}
    />
  );
}

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const store = useStoreName();
  const entitlement = useActiveEntitlement();
  const { startCheckout, isBusy } = useCheckout();

  function showRestoreStatus(status: CheckoutStatus): void {
    if (status !== 'cancelled') showToast({ message: t(`paywall.status.${status}`, { store }) });
  }

  function openManagementPage(): void {
    Linking.openURL(getManagementUrl(entitlement?.productId)).catch(() =>
      showToast({ message: t('paywall.subscription.manageFailed', { store }) }),
    );
  }

  return (
    <Section title={t('paywall.subscription.title')}>
      <ListCard>
        {entitlement ? (
          <ActiveSubscriptionRow entitlement={entitlement} />
        ) : (
          <ListRow
            icon="star-outline"
            title={t('paywall.subscription.upgrade')}
            subtitle={t('paywall.subscription.upgradeHint')}
            onPress={() => router.navigate('/paywall')}
          />
        )}
        <ListRow
          icon="refresh"
          title={t('paywall.subscription.restore')}
          trailing={
            isBusy && (
              <ActivityIndicator
                accessibilityLabel={t('paywall.waitingForStore', { store })}
                color={colors.textMuted}
              />
            )
          }
          onPress={() => startCheckout({ kind: 'restore' }, showRestoreStatus)}
        />
        <ListRow
          role="link"
          icon="card-outline"
          title={t('paywall.subscription.manage')}
          subtitle={t('paywall.subscription.manageHint', { store })}
          trailing={<Icon name="open-outline" color="textMuted" />}
          onPress={openManagementPage}
        />
      </ListCard>
    </Section>
  );
}
