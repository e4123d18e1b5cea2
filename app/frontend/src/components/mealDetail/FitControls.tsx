import {
  calculateMealGap,
  fitMealToTarget,
  type FitAdvice,
  type ItemChange,
  type Meal,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, showToast, Text, useCooldown } from '@/components/ui';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';
import { useEditMeal } from '@/queries/plan';
import { useMealUndoToast } from '@/queries/undo';

function useFormatChange(): (change: ItemChange) => string {
  const { t } = useTranslation();
  const { formatAmount } = usePortionFormatter();
  return ({ item, grams }) =>
    t('mealDetail.fit.change', {
      name: item.name,
      from: formatAmount(item),
      to: grams === 0 ? t('mealDetail.fit.zeroAmount') : formatAmount({ ...item, grams }),
    });
}

interface FitButtonProps {
  meal: Meal;
  variant: 'primary' | 'secondary';
}

export function FitButton({ meal, variant }: FitButtonProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: editMeal, isPending } = useEditMeal();
  const { isCoolingDown, startCooldown } = useCooldown();
  const formatChange = useFormatChange();
  const showMealUndoToast = useMealUndoToast();

  function fitMeal(): void {
    startCooldown();
    editMeal({ meal, edit: (storedMeal) => fitMealToTarget(storedMeal).meal }, (revision) => {
      const { changes } = fitMealToTarget(revision.previous);
      if (changes.length === 0) return showToast({ message: t('mealDetail.fit.unchanged') });
      const outcome = t(
        calculateMealGap(revision.current).isOnTarget
          ? 'mealDetail.fit.done'
          : 'mealDetail.fit.closest',
      );
      showMealUndoToast([outcome, ...changes.map(formatChange)].join('\n'), revision);
    });
  }

  return (
    <Button
      variant={variant}
      icon={{ material: 'scale-balance' }}
      label={t('mealDetail.fit.action')}
      disabled={isPending || isCoolingDown}
      onPress={fitMeal}
    />
  );
}

interface FitAdviceSectionProps {
  meal: Meal;
  advice: FitAdvice;
}

/** The way back to the target: a fit with a preview of its changes, or the kind of food needed. */
export function FitAdviceSection({ meal, advice }: FitAdviceSectionProps): ReactNode {
  const { t } = useTranslation();
  const formatChange = useFormatChange();
  return (
    <Column gap={8} style={styles.section}>
      {advice.kind === 'fit' ? (
        <>
          <FitButton meal={meal} variant="primary" />
          <Text variant="caption" color="textMuted" align="center">
            {advice.changes.map(formatChange).join('\n')}
          </Text>
        </>
      ) : (
        <Banner
          icon="bulb-outline"
          message={t(`mealDetail.fit.${advice.kind}`, {
            macro: t(`nutrition.macroInSentence.${advice.macro}`),
          })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 6 },
});
