import {
  DAYS_PER_WEEK,
  listDates,
  parseLocalDate,
  type DayType,
  type LocalDate,
  type PlanDay,
} from '@macrocycle/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { DayTypeBars } from '@/components/nutrition';
import { Figure, Text, Touchable, useTheme } from '@/components/ui';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

import type { DateSelection } from './useDateSelection';

/** The space on each side of a day's tile. It is part of the touch target. */
const TILE_INSET = 2.5;
const MIN_SWIPE_DISTANCE = 30;

interface DayTabProps {
  date: LocalDate;
  /** Undefined for a day without a plan. */
  dayType: DayType | undefined;
  isSelected: boolean;
  onSelect: (date: LocalDate) => void;
}

const DayTab = memo(function DayTab({
  date,
  dayType,
  isSelected,
  onSelect,
}: DayTabProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { colors } = useTheme();
  const { today } = useActivePlan();
  const selectedColor = isSelected ? 'onAccent' : undefined;
  const label = formatDate(date, 'weekdayMonthDay');
  const colorStyle = {
    backgroundColor: isSelected ? colors.accent : colors.surface,
    borderColor: isSelected || date === today ? colors.accent : colors.border,
  };
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        dayType
          ? t('common.labelWithValue', { label, value: t(`nutrition.dayTypeDay.${dayType}`) })
          : label
      }
      onPress={() => onSelect(date)}
      style={styles.tab}
    >
      <View style={[styles.tile, colorStyle]}>
        <Text variant="captionStrong" color={selectedColor ?? 'textMuted'}>
          {formatDate(date, 'narrowWeekday')}
        </Text>
        <Figure
          size={20}
          color={selectedColor}
          value={formatNumber(parseLocalDate(date).getDate())}
        />
        <View style={styles.bars}>
          {dayType && <DayTypeBars dayType={dayType} color={selectedColor} />}
        </View>
      </View>
    </Touchable>
  );
});

interface DateStripProps {
  /** The stored days of the selected week. */
  days: readonly PlanDay[];
  selection: DateSelection;
}

/** The seven days of the selected week. A horizontal swipe changes the week. */
export function DateStrip({ days, selection }: DateStripProps): ReactNode {
  const { width: windowWidth } = useWindowDimensions();
  // On a narrow phone, seven touch targets extend into the screen's padding.
  const missingWidth = DAYS_PER_WEEK * MIN_TOUCH_SIZE - (windowWidth - 2 * SPACING.screen);
  const marginHorizontal = -Math.max(TILE_INSET, missingWidth / 2);
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onStart(({ velocityX }) =>
      velocityX > 0 ? selection.showPreviousWeek?.() : selection.showNextWeek?.(),
    );

  return (
    <GestureDetector gesture={swipe}>
      <View role="tablist" style={[styles.strip, { marginHorizontal }]}>
        {listDates(selection.weekStartDate, DAYS_PER_WEEK).map((date) => (
          <DayTab
            key={date}
            date={date}
            dayType={days.find((day) => day.date === date)?.dayType}
            isSelected={date === selection.selectedDate}
            onSelect={selection.selectDate}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row' },
  tab: { flex: 1, paddingHorizontal: TILE_INSET },
  tile: {
    alignItems: 'center',
    paddingTop: 6,
    paddingBottom: 8,
    borderRadius: 14,
    borderWidth: 1,
  },
  bars: { height: 14, justifyContent: 'flex-end' },
});
