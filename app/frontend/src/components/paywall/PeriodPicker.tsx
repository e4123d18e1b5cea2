import { calculateMonthlyEquivalent, calculateYearlySavingPct } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, CheckCircle, Column, Figure, Row, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import type { BillingPeriod, ProductsByPeriod } from '@/queries/billing';

const PERIODS: BillingPeriod[] = ['yearly', 'monthly'];

interface PeriodPickerProps {
  products: ProductsByPeriod;
  selectedPeriod: BillingPeriod;
  isDisabled: boolean;
  onSelect: (period: BillingPeriod) => void;
}

export function PeriodPicker({
  products,
  selectedPeriod,
  isDisabled,
  onSelect,
}: PeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, locale } = useFormatter();
  const { monthly, yearly } = products;
  const savingPct = calculateYearlySavingPct(monthly.price, yearly.price);
  const monthlyEquivalent = calculateMonthlyEquivalent(yearly.price).toLocaleString(locale, {
    style: 'currency',
    currency: yearly.currencyCode,
  });

  return (
    <Column role="radiogroup" aria-label={t('paywall.periods.label')} gap={SPACING.cardGap}>
      {PERIODS.map((period) => (
        <Touchable
          key={period}
          role="radio"
          aria-checked={period === selectedPeriod}
          disabled={isDisabled}
          onPress={() => onSelect(period)}
        >
          <Card isHighlighted={period === selectedPeriod} style={styles.card}>
            <CheckCircle isChecked={period === selectedPeriod} color="accent" />
            <Row fill wrap justify="space-between">
              <Column style={styles.labels}>
                <Row wrap>
                  <Text variant="heading">{t(`paywall.periods.${period}.title`)}</Text>
                  {period === 'yearly' && savingPct > 0 && (
                    <Badge
                      color="accentText"
                      label={t('paywall.saving', { percent: formatNumber(savingPct) })}
                    />
                  )}
                </Row>
                <Text variant="caption" color="textMuted">
                  {t(`paywall.periods.${period}.description`, { price: monthlyEquivalent })}
                </Text>
              </Column>
              <Figure value={products[period].displayPrice} size={28} />
            </Row>
          </Card>
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 72, flexDirection: 'row', alignItems: 'center', paddingVertical: 12 },
  labels: { flexShrink: 1 },
});
