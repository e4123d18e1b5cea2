import { isMealEaten, isMealPending, toMacros, type Meal, type MealItem } from '@macrocycle/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MacroLine, TimeFigure } from '@/components/nutrition';
import { Badge, Card, Column, Divider, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useSetItemsEaten } from '@/queries/plan';

import { MealItemRow } from './MealItemRow';
import { useEatMeal } from './useEatMeal';

interface MealCardProps {
  meal: Meal;
  isNext: boolean;
  isFuture: boolean;
}

export const MealCard = memo(function MealCard({
  meal,
  isNext,
  isFuture,
}: MealCardProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: setItemsEaten } = useSetItemsEaten();
  const eatMeal = useEatMeal();
  const mealName = t('nutrition.mealName', { number: meal.index + 1 });

  function toggleItem(item: MealItem): void {
    setItemsEaten({ meal, itemIds: [item.id], eaten: !item.eaten });
  }

  function openMeal(): void {
    router.navigate(`/meal/${meal.id}`);
  }

  return (
    <Card role="group" aria-label={mealName} isHighlighted={isNext} style={styles.card}>
      <Row gap={0} wrap justify="flex-end">
        <Touchable onPress={openMeal} style={styles.heading}>
          <Row wrap align="baseline" style={styles.title}>
            <TimeFigure time={meal.time} size={24} />
            <Text variant="bodyStrong">{mealName}</Text>
          </Row>
          <MacroLine macros={toMacros(meal)} />
        </Touchable>
        {isMealEaten(meal) && <Badge color="success" label={t('meals.eaten')} />}
        {isMealPending(meal) && !isFuture && (
          <Touchable
            aria-label={t('meals.eatAllLabel', { mealName })}
            onPress={() => eatMeal(meal)}
          >
            <Badge
              icon="checkmark"
              color={isNext ? 'accentText' : 'textMuted'}
              label={t('meals.eatAll')}
            />
          </Touchable>
        )}
        <IconButton
          icon="chevron-forward"
          variant="plain"
          color="textMuted"
          label={t('meals.openMeal', { mealName })}
          onPress={openMeal}
          style={styles.chevron}
        />
      </Row>
      <Divider />
      <Column>
        {meal.items.map((item) => (
          <MealItemRow key={item.id} item={item} onToggle={isFuture ? undefined : toggleItem} />
        ))}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 12, paddingBottom: 6 },
  heading: { flexGrow: 1, flexShrink: 1, paddingBottom: 4 },
  title: { rowGap: 0 },
  chevron: { marginRight: -12 },
});
