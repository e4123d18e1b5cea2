import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_ICONS } from '@/components/profile/GoalOptions';
import { useProfileValue } from '@/components/profile/useProfileForm';
import { Card, Column, EmptyState, Figure, IconTile, Overline, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

const FIGURE_SIZE = 72;

/** The time to the selected target date. */
export function CountdownCard({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const goal = useProfileValue('goal');
  const targetDate = useProfileValue('targetDate');
  if (goal === 'health') return null;
  if (targetDate === null || targetDate <= today) {
    return (
      <EmptyState
        icon={GOAL_ICONS[goal]}
        title={t('profile.targetDate.emptyTitle')}
        description={t(`profile.targetDate.emptyDescription.${goal}`)}
      />
    );
  }

  const totalDayCount = countDaysBetween(today, targetDate);
  const weekCount = Math.floor(totalDayCount / DAYS_PER_WEEK);
  const dayCount = totalDayCount % DAYS_PER_WEEK;
  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <IconTile icon={GOAL_ICONS[goal]} size={64} />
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
  card: { alignItems: 'center', gap: 16, paddingVertical: 22 },
});
