import {
  calculateCalorieBalance,
  FOOD_GROUPS,
  sumEatenNutrients,
  toMacros,
  type PlanDay,
} from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DayTypeBadge, MacroBar } from '@/components/nutrition';
import {
  Card,
  Column,
  Figure,
  Icon,
  ProgressRing,
  Row,
  Text,
  Touchable,
  useTheme,
} from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { Countdown } from './Countdown';

/** The ring's diameter as a share of the window width, beside the bars and above them. */
const RING_WIDTH_SHARE = { row: 0.35, column: 0.55 };
const MAX_PHONE_WIDTH = 430;

export function CalorieCard({ day }: { day: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isLargeText } = useTheme();
  const { width } = useWindowDimensions();
  const ringSize =
    Math.min(width, MAX_PHONE_WIDTH) * RING_WIDTH_SHARE[isLargeText ? 'column' : 'row'];
  const { status, eatenKcal, gapKcal } = calculateCalorieBalance(day);
  const isOnTarget = status === 'onTarget';
  const eaten = sumEatenNutrients(day);
  const targets = toMacros(day);

  return (
    <Touchable onPress={() => router.navigate('/plan')}>
      <Card>
        <Row wrap justify="space-between">
          <DayTypeBadge dayType={day.dayType} />
          <Countdown />
        </Row>
        <Row gap={14} wrap={isLargeText} justify="center">
          <ProgressRing
            fraction={isOnTarget ? 1 : eatenKcal / day.kcal}
            size={ringSize}
            strokeWidth={12}
            color={isOnTarget ? 'success' : 'accent'}
          >
            <Column accessible align="center" style={styles.ringLabel}>
              <Figure
                size={Math.min(42, ringSize * 0.3)}
                value={formatNumber(isOnTarget ? eatenKcal : gapKcal)}
              />
              <Text variant="caption" color="textMuted" align="center" style={styles.ringCaption}>
                {t(`summary.calorieStatus.${status}`)}
              </Text>
            </Column>
          </ProgressRing>
          <Column gap={12} fill={!isLargeText} style={isLargeText && styles.fullWidth}>
            {FOOD_GROUPS.map((macro) => (
              <MacroBar key={macro} macro={macro} totalG={eaten[macro]} targetG={targets[macro]} />
            ))}
          </Column>
        </Row>
        <Row gap={2} justify="flex-end" style={styles.link}>
          <Text variant="captionStrong" size={14} color="accentText">
            {t('summary.yourPlan')}
          </Text>
          <Icon name="chevron-forward" size={16} color="accentText" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ringLabel: { maxWidth: '76%' },
  ringCaption: { marginTop: -4 },
  link: { marginVertical: -4, marginRight: -4 },
  fullWidth: { width: '100%' },
});
