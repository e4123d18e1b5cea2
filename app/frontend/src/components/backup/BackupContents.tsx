import {
  hasEatenItem,
  isCustomFood,
  toLocalDate,
  toLocalTime,
  type PlanDay,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Backup } from '@/actions/backupFile';
import { GOAL_ICONS } from '@/components/profile/GoalOptions';
import { Column, Figure, ListCard, ListRow, Overline, Row, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

function isDayLogged(day: PlanDay): boolean {
  return day.meals.some(hasEatenItem) || day.offPlanEntries.length > 0;
}

export function BackupContents({ backup }: { backup: Backup }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatDate, formatNumber, formatTime } = useFormatter();
  const { profile, planDays, weightEntries, savedFoods, chatMessages } = backup.data;
  const exportedAt = new Date(backup.exportedAt);
  const counts = [
    { name: 'loggedDays', count: planDays.filter(isDayLogged).length },
    { name: 'weighIns', count: weightEntries.length },
    { name: 'customFoods', count: savedFoods.filter(isCustomFood).length },
    { name: 'chatMessages', count: chatMessages.length },
  ] as const;

  return (
    <ListCard>
      <ListRow
        icon={GOAL_ICONS[profile.goal]}
        title={t(`profile.goal.${profile.goal}.title`)}
        subtitle={t('backup.preview.savedAt', {
          date: formatDate(toLocalDate(exportedAt), 'full'),
          time: formatTime(toLocalTime(exportedAt)),
        })}
      />
      <Row wrap gap={12} style={styles.counts}>
        {counts.map(({ name, count }) => (
          <Column key={name} accessible style={isLargeText ? styles.fullWidth : styles.halfWidth}>
            <Overline>{t(`backup.preview.counts.${name}`)}</Overline>
            <Figure size={28} value={formatNumber(count)} />
          </Column>
        ))}
      </Row>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  counts: { paddingVertical: 12 },
  halfWidth: { flexBasis: '45%', flexGrow: 1 },
  fullWidth: { flexBasis: '100%' },
});
