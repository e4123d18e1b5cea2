import {
  calculateMacroKcal,
  isQuickAddEntry,
  type FoodEntry,
  type MealFit,
  type RebalanceOffer,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodName, GapNote } from '@/components/nutrition';
import {
  Badge,
  Banner,
  Button,
  Card,
  Column,
  Figure,
  Icon,
  Overline,
  Row,
  Sheet,
  Text,
  useCooldown,
} from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

interface FigureChangeProps {
  previousValue: number;
  value: number;
  unit: string;
  size: number;
}

function FigureChange({ previousValue, value, unit, size }: FigureChangeProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const figures = { previous: formatNumber(previousValue), value: formatNumber(value), unit };
  return (
    <Row
      accessible
      role="img"
      aria-label={t('offPlan.rebalance.change', figures)}
      gap={6}
      wrap
      style={styles.change}
    >
      <Figure size={size * 0.8} color="textMuted" value={figures.previous} />
      <Icon name="arrow-forward" size={size * 0.6} color="textMuted" />
      <Column align="flex-end" style={styles.newValue}>
        <Figure size={size} value={figures.value} unit={unit} />
      </Column>
    </Row>
  );
}

function isCaloriesOnly(entry: FoodEntry): boolean {
  return isQuickAddEntry(entry) && calculateMacroKcal(entry.per100g) === 0;
}

function DayResultCard({ offer: { day, before, after } }: { offer: RebalanceOffer }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { kcalStatus, gapKcal } = after;
  return (
    <Card style={styles.result}>
      <Row wrap justify="space-between">
        <Column style={styles.change}>
          <Overline>{t('offPlan.rebalance.dayTotal')}</Overline>
          <FigureChange
            previousValue={before.kcal}
            value={after.kcal}
            unit={t('units.kcal')}
            size={36}
          />
        </Column>
        <Badge
          color={kcalStatus === 'onTarget' ? 'success' : 'accentText'}
          label={t(`offPlan.rebalance.result.${kcalStatus}`, { kcal: formatNumber(gapKcal) })}
        />
      </Row>
      {/* With a calories-only entry, the day's macros are unknown. */}
      {!day.offPlanEntries.some(isCaloriesOnly) && <GapNote macros={after.macros} />}
      <Text variant="caption" color="textMuted">
        {t(`offPlan.rebalance.explanation.${kcalStatus}`)}
      </Text>
    </Card>
  );
}

function MealChanges({ meal, changes }: MealFit): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const mealName = t('nutrition.mealName', { number: meal.index + 1 });
  return (
    <Column gap={4}>
      <Overline>{[mealName, formatTime(meal.time)].join(t('common.separator'))}</Overline>
      {changes.map(({ item, grams }) => (
        <Row key={item.id} wrap justify="space-between" style={styles.itemRow}>
          <FoodName food={item} />
          <FigureChange
            previousValue={item.grams}
            value={grams}
            unit={t(`units.${item.basisUnit}`)}
            size={22}
          />
        </Row>
      ))}
    </Column>
  );
}

interface RebalanceSheetProps {
  offer: RebalanceOffer;
  onApply: () => void;
  onClose: () => void;
}

/** The sheet stays on screen during its exit animation, where a double tap would apply twice. */
function ApplyButton({ onApply }: Pick<RebalanceSheetProps, 'onApply'>): ReactNode {
  const { t } = useTranslation();
  const { isCoolingDown, startCooldown } = useCooldown();
  return (
    <Button
      label={t('offPlan.rebalance.apply')}
      disabled={isCoolingDown}
      onPress={() => {
        startCooldown();
        onApply();
      }}
    />
  );
}

/** Previews each changed amount of `offer` and the gap that remains. */
export function RebalanceSheet({ offer, onApply, onClose }: RebalanceSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t('offPlan.rebalance.title')} onClose={onClose}>
      <DayResultCard offer={offer} />
      {offer.mealFits.map((fit) => (
        <MealChanges key={fit.meal.id} {...fit} />
      ))}
      {offer.earlierPendingCount > 0 && (
        <Banner
          message={t('offPlan.rebalance.earlierPending', { count: offer.earlierPendingCount })}
        />
      )}
      <ApplyButton onApply={onApply} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  result: { gap: 8 },
  change: { maxWidth: '100%', rowGap: 0 },
  // Three digits and a unit, so that the arrows of consecutive rows align.
  newValue: { minWidth: 42 },
  itemRow: { rowGap: 0 },
});
