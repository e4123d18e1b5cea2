import {
  addDays,
  calculateCalorieBalance,
  calculateMealTimes,
  getDayType,
  type PlanDay,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DayTypeBadge } from '@/components/nutrition';
import { Card, Column, Divider, IconTile, Overline, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

export function DayCompleteCard({ day }: { day: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatter();
  const { profile } = useActivePlan();
  const { status, gapKcal } = calculateCalorieBalance(day);
  const [firstMealTime] = calculateMealTimes(profile);
  return (
    <Card>
      <Row gap={12}>
        <IconTile icon="checkmark-done" color="success" size={48} />
        <Column fill gap={2}>
          <Text variant="heading">{t('summary.dayComplete.title')}</Text>
          <Text color="textMuted">
            {t(`summary.dayComplete.${status}`, { kcal: formatNumber(gapKcal) })}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row wrap justify="space-between">
        <Column style={{ flexShrink: 1 }}>
          <Overline>{t('summary.dayComplete.tomorrow')}</Overline>
          {firstMealTime && (
            <Text variant="bodyStrong">
              {t('summary.dayComplete.firstMeal', { time: formatTime(firstMealTime) })}
            </Text>
          )}
        </Column>
        <DayTypeBadge dayType={getDayType(profile, addDays(day.date, 1))} />
      </Row>
    </Card>
  );
}
