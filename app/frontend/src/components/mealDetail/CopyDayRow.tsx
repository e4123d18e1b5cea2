import { calculateMealGap, type DayType, type Meal } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayTypeBars, GapBadge } from '@/components/nutrition';
import { CheckCircle, Column, Row, Text, Touchable } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';

interface CopyDayRowProps {
  /** The destination meal as it would be after the copy. */
  copiedMeal: Meal;
  dayType: DayType;
  isSelected: boolean;
  onToggle: () => void;
}

export function CopyDayRow({
  copiedMeal,
  dayType,
  isSelected,
  onToggle,
}: CopyDayRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatAmount } = usePortionFormatter();
  const gap = calculateMealGap(copiedMeal);
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle}>
      <Row gap={14} style={styles.row}>
        <CheckCircle isChecked={isSelected} color="accent" />
        <Column fill gap={2} align="flex-start">
          <Text variant="bodyStrong">{formatDate(copiedMeal.date, 'weekday')}</Text>
          <Text variant="caption" color="textMuted">
            {copiedMeal.items.map(formatAmount).join(t('common.separator'))}
          </Text>
          {!gap.isOnTarget && <GapBadge gap={gap} />}
        </Column>
        <Column gap={2} align="flex-end">
          <DayTypeBars dayType={dayType} />
          <Text variant="caption" color="textMuted">
            {t(`nutrition.dayTypeShort.${dayType}`)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
