import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import type { BillingPeriod } from '@/queries/billing';

import { useStoreName } from './store';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

interface RenewalTermsProps {
  period: BillingPeriod;
  /** Undefined until the store has returned its products. */
  price: string | undefined;
}

export function RenewalTerms({ period, price }: RenewalTermsProps): ReactNode {
  const { t } = useTranslation();
  const store = useStoreName();
  return (
    <Column>
      <Text variant="caption" color="textMuted" align="center">
        {price ? `${t(`paywall.periods.${period}.renewal`, { price, store })} ` : null}
        {t('paywall.freeFeatures')}
      </Text>
      <Row gap={16} justify="center" style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <Touchable key={page} role="link" onPress={() => router.navigate(`/${page}`)}>
            <Text variant="caption" color="textMuted" align="center" style={styles.link}>
              {t(`paywall.${page}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets already provide the screen's bottom padding.
  links: { marginBottom: -SPACING.cardGap },
  link: { textDecorationLine: 'underline' },
});
