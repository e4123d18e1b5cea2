import { findRebalanceOffer, type PlanDay, type RebalanceOffer } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, Text, Touchable, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useCurrentTime } from '@/queries/currentTime';
import { useApplyRebalance } from '@/queries/mealEdits';
import { useMealUndoToast } from '@/queries/undo';

import { RebalanceSheet } from './RebalanceSheet';

function OfferCard({ offer }: { offer: RebalanceOffer }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isLargeText } = useTheme();
  const { mutate: applyRebalance } = useApplyRebalance();
  const showMealUndoToast = useMealUndoToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { kcalStatus, gapKcal } = offer.before;

  function applyOffer(): void {
    setIsSheetOpen(false);
    applyRebalance(offer, (revision) =>
      showMealUndoToast(t('offPlan.rebalance.applied'), revision),
    );
  }

  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)}>
        <Card isHighlighted style={styles.card}>
          {!isLargeText && (
            <Icon name={{ material: 'scale-balance' }} size={22} color="accentText" />
          )}
          <Column fill>
            <Text variant="bodyStrong" size={15}>
              {t('offPlan.rebalance.title')}
            </Text>
            {!isLargeText && (
              <Text variant="caption" color="textMuted">
                {t(`offPlan.rebalance.reason.${kcalStatus}`, { kcal: formatNumber(gapKcal) })}
              </Text>
            )}
          </Column>
          <Icon name="chevron-forward" color="accentText" />
        </Card>
      </Touchable>
      {isSheetOpen && (
        <RebalanceSheet offer={offer} onApply={applyOffer} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** Offers to rebalance `day`, which must be today. Renders nothing if that would not help. */
export function RebalancePrompt({ day }: { day: PlanDay }): ReactNode {
  const { profile } = useActivePlan();
  const offer = findRebalanceOffer(day, profile, useCurrentTime());
  return offer && <OfferCard offer={offer} />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 9,
    paddingHorizontal: 12,
  },
});
