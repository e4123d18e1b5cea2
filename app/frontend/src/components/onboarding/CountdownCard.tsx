import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_ICONS } from '@/components/profile/GoalOptions';
import { useProfileValue } from '@/components/profile/useProfileForm';
import { Card, Column, Figure, IconTile, Overline, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

const FIGURE_SIZE = 72;

/** The time to the selected target date. Renders nothing without a future one. */
export function CountdownCard({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const goal = useProfileValue('goal');
  const targetDate = useProfileValue('targetDate');
  if (goal === 'health' || targetDate === null || targetDate <= today) return null;

  const totalDayCount = countDaysBetween(today, targetDate);
  const weekCount = Math.floor(totalDayCount / DAYS_PER_WEEK);
  const dayCount = totalDayCount % DAYS_PER_WEEK;
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <IconTile icon={GOAL_ICONS[goal]} size={56} />
      <Column align="center">
        <Overline>{t(`profile.targetDate.countdown.${goal}`)}</Overline>
        <Row wrap gap={16} justify="center">
          <Figure
            size={FIGURE_SIZE}
            value={formatNumber(weekCount)}
            unit={t('profile.targetDate.weekUnit', { count: weekCount })}
          />
          {dayCount > 0 && (
            <Figure
              size={FIGURE_SIZE}
              value={formatNumber(dayCount)}
              unit={t('profile.targetDate.dayUnit', { count: dayCount })}
            />
          )}
        </Row>
        <Text color="textMuted" align="center">
          {formatDate(targetDate, 'weekdayMonthDay')}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 16, marginTop: 8, paddingVertical: 28 },
});
