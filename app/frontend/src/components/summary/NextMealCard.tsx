import {
  calculateMealGap,
  isMealPending,
  MINUTES_PER_HOUR,
  type Meal,
  type MealItem,
  type NextMeal,
} from '@macrocycle/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEatMeal } from '@/components/meals/useEatMeal';
import {
  FoodAmount,
  FoodIcon,
  GapNote,
  PortionCaption,
  TimeFigure,
  TrainingLabel,
} from '@/components/nutrition';
import {
  Badge,
  Button,
  Card,
  CheckCircle,
  Column,
  Icon,
  Overline,
  Row,
  Text,
  Touchable,
  useCooldown,
} from '@/components/ui';

function formatDuration(t: TFunction, minuteCount: number): string {
  const hours = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const minutes = minuteCount % MINUTES_PER_HOUR;
  if (hours === 0) return t('units.minutes', { minutes });
  return minutes === 0
    ? t('units.hours', { hours })
    : t('units.hoursAndMinutes', { hours, minutes });
}

function ItemRow({ item }: { item: MealItem }): ReactNode {
  return (
    <Row gap={12}>
      <FoodIcon foodId={item.foodId} group={item.group} />
      <Column fill>
        <Text variant="bodyStrong" color={item.eaten ? 'textMuted' : 'text'}>
          {item.name}
        </Text>
        <PortionCaption entry={item} />
      </Column>
      {item.eaten && <CheckCircle isChecked color="success" />}
      <FoodAmount grams={item.grams} basisUnit={item.basisUnit} />
    </Row>
  );
}

interface NextMealCardProps {
  nextMeal: NextMeal;
  /** All meals of the day. */
  meals: readonly Meal[];
}

export function NextMealCard({ nextMeal, meals }: NextMealCardProps): ReactNode {
  const { t } = useTranslation();
  const eatMeal = useEatMeal();
  const { isCoolingDown, startCooldown } = useCooldown();
  const { meal, status, minutesUntilDue, earlierPendingCount } = nextMeal;
  const firstPendingMeal = meals.find(isMealPending) ?? meal;

  return (
    <Card isHighlighted={status !== 'upcoming'}>
      <Touchable
        accessibilityHint={t('summary.nextMeal.openHint')}
        onPress={() => router.navigate(`/meal/${meal.id}`)}
        style={styles.details}
      >
        <Column gap={2}>
          <Row justify="space-between">
            <Overline>
              {t('summary.nextMeal.title', { number: meal.index + 1, mealCount: meals.length })}
            </Overline>
            <Icon name="chevron-forward" size={18} color="textMuted" />
          </Row>
          <Row wrap justify="space-between" gap={4}>
            <TimeFigure time={meal.time} size={32} />
            <Badge
              color="accentText"
              icon={status === 'overdue' ? 'alert-circle-outline' : 'time-outline'}
              label={t(`summary.nextMeal.${status}`, {
                duration: formatDuration(t, Math.abs(minutesUntilDue)),
              })}
            />
          </Row>
          <TrainingLabel meal={meal} />
        </Column>
        {meal.items.map((item) => (
          <ItemRow key={item.id} item={item} />
        ))}
        <GapNote macros={calculateMealGap(meal).macros} />
      </Touchable>
      <Button
        icon="checkmark"
        label={t('nutrition.markMealEaten')}
        disabled={isCoolingDown}
        onPress={() => {
          startCooldown();
          eatMeal(meal);
        }}
      />
      {earlierPendingCount > 0 && (
        <Button
          variant="text"
          isCompact
          style={styles.link}
          label={t('summary.nextMeal.earlierPending', { count: earlierPendingCount })}
          onPress={() => router.navigate(`/meal/${firstPendingMeal.id}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { gap: 8 },
  link: { marginVertical: -10 },
});
