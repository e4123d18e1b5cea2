import type { DatedTargets, DayType } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, useTheme } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

const MAX_BAR_HEIGHT = 92;
const MAX_BAR_WIDTH_PCT = 55;
const BAR_OPACITY: Record<DayType, number> = { high: 1, medium: 0.65, low: 0.35 };

/** A vertical bar, or a horizontal one at a text size at which seven figures exceed the width. */
function DayBar({ day, fraction }: { day: DatedTargets; fraction: number }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const isToday = day.date === useActivePlan().today;
  return (
    <View style={isLargeText ? styles.horizontalDay : styles.verticalDay}>
      <View
        style={[
          styles.weekday,
          isLargeText && styles.largeWeekday,
          isToday && { backgroundColor: colors.accent },
        ]}
      >
        <Text variant="captionStrong" color={isToday ? 'onAccent' : 'textMuted'} align="center">
          {formatDate(day.date, 'narrowWeekday')}
        </Text>
      </View>
      <View
        style={[
          styles.bar,
          { backgroundColor: colors.carb, opacity: BAR_OPACITY[day.dayType] },
          isLargeText
            ? { width: `${fraction * MAX_BAR_WIDTH_PCT}%` }
            : { height: fraction * MAX_BAR_HEIGHT },
        ]}
      />
      <Text variant="numeric" size={17}>
        {formatNumber(day.carbG)}
      </Text>
    </View>
  );
}

/** The carb target of each of `days`. */
export function CycleChart({ days }: { days: readonly DatedTargets[] }): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const maxCarbG = Math.max(...days.map((day) => day.carbG));
  const spokenDays = days.map(({ date, carbG }) =>
    t('yourPlan.cycle.spokenDay', {
      weekday: formatDate(date, 'weekday'),
      grams: formatNumber(carbG),
    }),
  );
  const Container = isLargeText ? Column : Row;
  return (
    <Container accessible role="img" aria-label={spokenDays.join(' ')} gap={8} align="stretch">
      {days.map((day) => (
        <DayBar key={day.date} day={day} fraction={day.carbG / maxCarbG} />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  verticalDay: { flex: 1, flexDirection: 'column-reverse', alignItems: 'center', gap: 5 },
  horizontalDay: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  bar: { alignSelf: 'stretch', borderRadius: 8 },
  weekday: { minWidth: 23, paddingVertical: 3, borderRadius: RADIUS.pill },
  largeWeekday: { minWidth: 40 },
});
