import { parseLocalDate, type LocalDate, type PlanDay } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { DayTypeBars } from '@/components/nutrition';
import { Figure, Text, Touchable, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

interface DateStripProps {
  days: readonly PlanDay[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
}

export function DateStrip({ days, selectedDate, onSelect }: DateStripProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { colors } = useTheme();
  const { today } = useActivePlan();
  return (
    <ScrollView
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.strip}
    >
      {days.map(({ date, dayType }) => {
        const isSelected = date === selectedDate;
        const selectedColor = isSelected ? 'onAccent' : undefined;
        return (
          <Touchable
            key={date}
            role="tab"
            aria-selected={isSelected}
            aria-label={t('common.labelWithValue', {
              label: formatDate(date, 'weekdayMonthDay'),
              value: t(`nutrition.dayTypeDay.${dayType}`),
            })}
            onPress={() => onSelect(date)}
            style={[
              styles.day,
              {
                backgroundColor: isSelected ? colors.accent : colors.surface,
                borderColor: isSelected || date === today ? colors.accent : colors.border,
              },
            ]}
          >
            <Text variant="captionStrong" color={selectedColor ?? 'textMuted'}>
              {formatDate(date, 'narrowWeekday')}
            </Text>
            <Figure color={selectedColor} value={formatNumber(parseLocalDate(date).getDate())} />
            <DayTypeBars dayType={dayType} color={selectedColor} />
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, gap: 5 },
  day: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 7,
    paddingBottom: 10,
    borderRadius: 14,
    borderWidth: 1,
  },
});
