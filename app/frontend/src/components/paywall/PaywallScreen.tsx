import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import {
  Button,
  Column,
  Logo,
  Screen,
  Skeleton,
  StackHeader,
  Text,
  useTheme,
} from '@/components/ui';
import { useCheckout, useProducts, type BillingPeriod } from '@/queries/billing';
import { useIsEntitled } from '@/queries/entitlement';

import { CheckoutBanner, type BannerStatus } from './CheckoutBanner';
import { PeriodPicker } from './PeriodPicker';
import { ProBenefits } from './ProBenefits';
import { RenewalTerms } from './RenewalTerms';
import { useStoreName } from './store';
import { usePaywallExit } from './usePaywallExit';

/** Below this window height, the logo and fixed renewal terms would push the prices off screen. */
const MIN_FULL_LAYOUT_HEIGHT = 780;

export function PaywallScreen(): ReactNode {
  const { t } = useTranslation();
  const store = useStoreName();
  const { isLargeText } = useTheme();
  const { height } = useWindowDimensions();
  const { reason } = useLocalSearchParams();
  const isEntitled = useIsEntitled();
  const { data: products, isError, refetch } = useProducts();
  const { startCheckout, status, pendingKind, isBusy } = useCheckout();
  const [period, setPeriod] = useState<BillingPeriod>('yearly');

  // After an HTTP 403 the stored entitlement is still active, so only a checkout unlocks.
  const isReceiptRejected = reason === 'receiptRejected';
  usePaywallExit(isEntitled && (!isReceiptRejected || status === 'success'));

  const isCompact = isLargeText || height < MIN_FULL_LAYOUT_HEIGHT;
  const product = products?.[period];
  const isStoreUnavailable = isError && !products;
  const renewalTerms = <RenewalTerms period={period} price={product?.displayPrice} />;

  function getBannerStatus(): BannerStatus | undefined {
    if (status) return status;
    if (isStoreUnavailable) return 'unavailable';
    return isReceiptRejected ? 'receiptRejected' : undefined;
  }

  return (
    <Screen
      header={
        <StackHeader
          dismissal="close"
          actions={
            <Button
              variant="text"
              isCompact
              label={t('paywall.restore')}
              isLoading={pendingKind === 'restore'}
              disabled={isBusy}
              onPress={() => startCheckout({ kind: 'restore' })}
            />
          }
        />
      }
      footer={
        <>
          <CheckoutBanner status={getBannerStatus()} />
          {product && (
            <Button
              label={
                pendingKind === 'purchase'
                  ? t('paywall.waitingForStore', { store })
                  : t(`paywall.periods.${period}.subscribe`, { price: product.displayPrice })
              }
              isLoading={pendingKind === 'purchase'}
              disabled={isBusy}
              onPress={() => startCheckout({ kind: 'purchase', productId: product.id })}
            />
          )}
          {!product && (
            <Button
              label={t(isStoreUnavailable ? 'common.tryAgain' : 'paywall.loadingPrices')}
              isLoading={!isStoreUnavailable}
              onPress={() => void refetch()}
            />
          )}
          {!isCompact && renewalTerms}
        </>
      }
    >
      <Column align="center" gap={6}>
        {!isCompact && <Logo size={76} />}
        <Text role="heading" variant="title" align="center">
          {t('paywall.title')}
        </Text>
        {!isCompact && (
          <Text color="textMuted" align="center">
            {t('paywall.tagline')}
          </Text>
        )}
      </Column>
      <ProBenefits />
      {products && (
        <PeriodPicker
          products={products}
          selectedPeriod={period}
          isDisabled={isBusy}
          onSelect={setPeriod}
        />
      )}
      {!products && !isStoreUnavailable && <Skeleton rowCount={2} />}
      {isCompact && renewalTerms}
    </Screen>
  );
}
