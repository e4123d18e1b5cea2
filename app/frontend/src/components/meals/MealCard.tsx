import {
  calculateMealGap,
  isMealEaten,
  isMealPending,
  toMacros,
  type Meal,
  type MealItem,
} from '@macrocycle/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GapNote, MacroLine, TimeFigure, TrainingLabel } from '@/components/nutrition';
import {
  Badge,
  Button,
  Card,
  Column,
  Divider,
  IconButton,
  Row,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { useSetItemsEaten } from '@/queries/plan';

import { MealItemRow } from './MealItemRow';
import { useEatMeal } from './useEatMeal';

interface MealCardProps {
  meal: Meal;
  isNext: boolean;
  isFuture: boolean;
}

function MealStatus({ meal, isNext, isFuture }: MealCardProps): ReactNode {
  const { t } = useTranslation();
  const eatMeal = useEatMeal();
  if (isMealEaten(meal)) return <Badge color="success" label={t('meals.eaten')} />;
  if (meal.skipped) return <Badge label={t('meals.skipped')} />;
  if (isFuture || !isMealPending(meal)) return null;
  return (
    <Touchable
      aria-label={t('meals.eatAllLabel', { number: meal.index + 1 })}
      onPress={() => eatMeal(meal)}
    >
      <Badge
        icon="checkmark"
        color={isNext ? 'accentText' : 'textMuted'}
        label={t('meals.eatAll')}
      />
    </Touchable>
  );
}

function EmptyMealRow({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row wrap justify="space-between" style={styles.line}>
      <Text color="textMuted">{t('meals.emptyMeal')}</Text>
      <Button
        variant="text"
        isCompact
        label={t('meals.addFood')}
        onPress={() => router.navigate(`/food-search?mealId=${meal.id}`)}
      />
    </Row>
  );
}

function MealFoods({ meal, isFuture }: Omit<MealCardProps, 'isNext'>): ReactNode {
  const { mutate: setItemsEaten } = useSetItemsEaten();
  // The eaten items of a skipped meal still count, so they stay listed.
  const items = meal.items.filter((item) => item.eaten || !meal.skipped);

  // Capturing only these keeps toggleItem stable, so the other rows do not render again.
  const { id, date } = meal;

  function toggleItem(item: MealItem): void {
    setItemsEaten({ meal: { id, date }, itemIds: [item.id], eaten: !item.eaten });
  }

  if (meal.skipped && items.length === 0) return null;
  return (
    <>
      <Divider />
      {items.length === 0 ? (
        <EmptyMealRow meal={meal} />
      ) : (
        <Column>
          {items.map((item) => (
            <MealItemRow key={item.id} item={item} onToggle={isFuture ? undefined : toggleItem} />
          ))}
          {!meal.skipped && (
            <GapNote macros={calculateMealGap(meal).macros} style={styles.gapNote} />
          )}
        </Column>
      )}
    </>
  );
}

export const MealCard = memo(function MealCard({
  meal,
  isNext,
  isFuture,
}: MealCardProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const mealName = t('nutrition.mealName', { number: meal.index + 1 });

  function openMeal(): void {
    router.navigate(`/meal/${meal.id}`);
  }

  return (
    <Card role="group" aria-label={mealName} isHighlighted={isNext} style={styles.card}>
      <Row gap={0} wrap={isLargeText}>
        <Touchable
          onPress={openMeal}
          style={[styles.heading, isLargeText ? styles.fullWidth : styles.fill]}
        >
          <Row wrap align="baseline" style={styles.line}>
            <TimeFigure time={meal.time} size={24} />
            <Text variant="bodyStrong">{mealName}</Text>
          </Row>
          <Row wrap style={styles.line}>
            <MacroLine macros={toMacros(meal)} />
            <TrainingLabel meal={meal} />
          </Row>
        </Touchable>
        <MealStatus meal={meal} isNext={isNext} isFuture={isFuture} />
        <IconButton
          icon="chevron-forward"
          variant="plain"
          color="textMuted"
          label={t('meals.openMeal', { mealName })}
          onPress={openMeal}
          style={styles.chevron}
        />
      </Row>
      <MealFoods meal={meal} isFuture={isFuture} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 6, paddingTop: 12, paddingBottom: 6 },
  heading: { paddingBottom: 4 },
  fill: { flex: 1 },
  fullWidth: { maxWidth: '100%' },
  line: { rowGap: 0 },
  chevron: { marginLeft: 'auto', marginRight: -12 },
  gapNote: { paddingTop: 2, paddingBottom: 8 },
});
