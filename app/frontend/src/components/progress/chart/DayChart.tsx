import type { LocalDate } from '@macrocycle/core';
import { selectionAsync } from 'expo-haptics';
import minBy from 'lodash/minBy';
import { useState, type ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { DateAxis } from './ChartAxes';
import { useLabelFontSize } from './ChartLabel';
import { createDayScale, type DayScale } from './dayScale';

/** The space for the axis labels, in multiples of their font size. */
const VALUE_AXIS_WIDTH_EM = 3.2;
const DATE_AXIS_HEIGHT_EM = 2;
/** A touch that first moves this far sideways selects days. Vertically, it scrolls the screen. */
const DRAG_THRESHOLD = 8;
const HOLD_DURATION_MS = 300;

interface DayChartProps {
  startDate: LocalDate;
  dayCount: number;
  plotHeight: number;
  /** The dates that have data, in order. */
  selectableDates: LocalDate[];
  selectedDate?: LocalDate;
  onSelect: (date: LocalDate) => void;
  spokenSummary: string;
  spokenSelection?: string;
  /** Returns the SVG elements of the plot. */
  children: (dayScale: DayScale) => ReactNode;
}

/** A plot on a time axis. A tap, a hold, a sideways drag or a screen reader's swipe selects a date. */
export function DayChart({
  startDate,
  dayCount,
  plotHeight,
  selectableDates,
  selectedDate,
  onSelect,
  spokenSummary,
  spokenSelection,
  children,
}: DayChartProps): ReactNode {
  const fontSize = useLabelFontSize();
  const [width, setWidth] = useState(0);
  const height = plotHeight + DATE_AXIS_HEIGHT_EM * fontSize;
  const dayScale = createDayScale(startDate, dayCount, width - VALUE_AXIS_WIDTH_EM * fontSize);

  function selectDate(date: LocalDate | undefined): void {
    if (!date || date === selectedDate) return;
    void selectionAsync();
    onSelect(date);
  }

  function selectNearestDate({ x }: { x: number }): void {
    selectDate(minBy(selectableDates, (date) => Math.abs(dayScale.getX(date) - x)));
  }

  function selectAdjacentDate({ nativeEvent }: AccessibilityActionEvent): void {
    if (!selectedDate) return selectDate(selectableDates.at(-1));
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectDate(selectableDates[selectableDates.indexOf(selectedDate) + step]);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(selectNearestDate);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestDate);
  const holdAndDrag = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DURATION_MS)
    .onStart(selectNearestDate)
    .onUpdate(selectNearestDate);

  return (
    <GestureDetector gesture={Gesture.Race(drag, holdAndDrag, tap)} touchAction="pan-y">
      <View
        accessible
        // `role="slider"` does not set the adjustable trait on iOS.
        accessibilityRole="adjustable"
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={selectAdjacentDate}
        aria-label={spokenSummary}
        aria-valuetext={spokenSelection}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(dayScale)}
            <DateAxis dayScale={dayScale} plotHeight={plotHeight} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}
