import { MINUTES_PER_HOUR, type NextMeal } from '@macrocycle/core';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useEatMeal } from '@/components/meals/useEatMeal';
import { FoodAmount, FoodIcon, PortionCaption, TimeFigure } from '@/components/nutrition';
import {
  Badge,
  Button,
  Card,
  CheckCircle,
  Column,
  Overline,
  Row,
  Text,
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

interface NextMealCardProps {
  nextMeal: NextMeal;
  mealCount: number;
}

export function NextMealCard({ nextMeal, mealCount }: NextMealCardProps): ReactNode {
  const { t } = useTranslation();
  const eatMeal = useEatMeal();
  const { isCoolingDown, startCooldown } = useCooldown();
  const { meal, status, minutesUntilDue, earlierPendingCount } = nextMeal;

  return (
    <Card isHighlighted={status !== 'upcoming'}>
      <Row wrap justify="space-between">
        <Column style={styles.heading}>
          <Overline>{t('summary.nextMeal.title', { number: meal.index + 1, mealCount })}</Overline>
          <TimeFigure time={meal.time} size={32} />
        </Column>
        <Badge
          color="accentText"
          icon={status === 'overdue' ? 'alert-circle-outline' : 'time-outline'}
          label={t(`summary.nextMeal.${status}`, {
            duration: formatDuration(t, Math.abs(minutesUntilDue)),
          })}
        />
      </Row>
      <Column gap={8}>
        {meal.items.map((item) => (
          <Row key={item.id} gap={12}>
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
        ))}
      </Column>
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
          onPress={() => router.navigate('/meals')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
  link: { marginVertical: -10 },
});
