import {
  findFoodWarning,
  getServingGrams,
  previewFood,
  sumNutrients,
  type Food,
  type FoodPreview,
  type MealSlot,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DetailsCaption, FoodAmount, FoodIcon, MacroLine } from '@/components/nutrition';
import { Column, Icon, Row, Text, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';
import { useActivePlan } from '@/queries/activePlan';

/** A longer name gets the full width above the amount. */
const MAX_INLINE_NAME_LENGTH = 24;

/** The name, with a star after its last word if `food` is a staple. */
function FoodTitle({ food: { name, staple } }: { food: Food }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  if (!staple) {
    return (
      <Text variant="bodyStrong" numberOfLines={isLargeText ? undefined : 3}>
        {name}
      </Text>
    );
  }
  return (
    <Text variant="bodyStrong" aria-label={t('foodSearch.stapleName', { name })}>
      {`${name}\u00a0`}
      <Icon name="star" size={12} color="accentText" />
    </Text>
  );
}

/** The state and serving, such as "cooked · 3 oz (85 g)". */
function ServingCaption({ food }: { food: Food }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = usePortionFormatter();
  const { preparationState, serving, basisUnit } = food;
  const amount = serving ? formatAmount({ grams: serving.grams, basisUnit }) : '';
  const details = [
    preparationState && t(`nutrition.preparationState.${preparationState}`),
    serving?.description
      ? t('foodSearch.serving', { description: serving.description, amount })
      : amount,
    basisUnit === 'ml' && t('foodSearch.per100ml'),
  ];
  return <DetailsCaption details={details} />;
}

/** The macro that the food would leave over or short of the meal's target. */
function FitNote({ preview: { food, excess, shortfallG } }: { preview: FoodPreview }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const grams = excess?.grams ?? shortfallG;
  if (grams === null) return null;
  return (
    <Text variant="captionStrong" color={excess?.macro ?? 'textMuted'}>
      {t(excess ? 'nutrition.gap.over' : 'nutrition.gap.short', {
        grams: formatNumber(grams),
        macro: t(`nutrition.macroInSentence.${excess?.macro ?? food.group}`),
      })}
    </Text>
  );
}

function EnergyNote({ food, grams }: { food: Food; grams: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { kcal } = sumNutrients([{ per100g: food.per100g, grams }]);
  return (
    <Text variant="caption" color="textMuted">
      {t('units.quantity', { value: formatNumber(kcal), unit: t('units.kcal') })}
    </Text>
  );
}

function PreferenceWarning({ food }: { food: Food }): ReactNode {
  const { t } = useTranslation();
  const warning = findFoodWarning(food, useActivePlan().profile.foodPreferences);
  if (!warning) return null;
  const color = warning === 'excluded' ? 'danger' : 'accentText';
  return (
    <Row gap={4} style={styles.warning}>
      <Icon name={warning === 'excluded' ? 'ban' : 'help-circle-outline'} size={14} color={color} />
      <Text variant="captionStrong" color={color}>
        {t(`foodSearch.warning.${warning}`)}
      </Text>
    </Row>
  );
}

interface FoodRowProps {
  food: Food;
  /** Null shows one serving in place of the amount that fits the meal. */
  slot: MealSlot | null;
}

/** A food with its macros per 100 g, the amount that the user would eat, and its effect. */
export function FoodRow({ food, slot }: FoodRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const preview = slot && previewFood(slot, food);
  const grams = preview?.grams ?? getServingGrams(food);
  const isNameFullWidth = isLargeText || food.name.length > MAX_INLINE_NAME_LENGTH;
  return (
    <Row gap={12} align="flex-start">
      <FoodIcon foodId={food.id} group={food.group} />
      <Column fill gap={2}>
        {isNameFullWidth && <FoodTitle food={food} />}
        <Row>
          <Column fill>
            {!isNameFullWidth && <FoodTitle food={food} />}
            {food.brand !== null && (
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {food.brand}
              </Text>
            )}
            <ServingCaption food={food} />
          </Column>
          <FoodAmount grams={grams} basisUnit={food.basisUnit} />
        </Row>
        <Row wrap justify="space-between" style={styles.notes}>
          <MacroLine macros={food.per100g} />
          {preview ? <FitNote preview={preview} /> : <EnergyNote food={food} grams={grams} />}
        </Row>
        <PreferenceWarning food={food} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notes: { rowGap: 0 },
  warning: { marginTop: 2 },
});
