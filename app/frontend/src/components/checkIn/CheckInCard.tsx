import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, ListRow } from '@/components/ui';
import { CHECK_IN_ICON } from '@/components/yourPlan/icons';
import { useHasDueCheckIn } from '@/queries/checkIns';
import { useIsEntitled } from '@/queries/entitlement';

import { ProBadge, useCheckInHref } from './checkInAccess';

/** Renders nothing unless a check-in is due. */
export function CheckInCard(): ReactNode {
  const { t } = useTranslation();
  const isDue = useHasDueCheckIn();
  const isEntitled = useIsEntitled();
  const href = useCheckInHref();
  if (!isDue) return null;

  return (
    <Card isHighlighted={isEntitled} style={styles.card}>
      <ListRow
        icon={CHECK_IN_ICON}
        title={t('checkIn.card.title')}
        subtitle={t('checkIn.card.subtitle')}
        trailing={isEntitled ? undefined : <ProBadge />}
        onPress={() => router.navigate(href)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
