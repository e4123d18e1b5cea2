import { DAYS_PER_WEEK } from '@macrocycle/core';
import type { ScaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { G, Line } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { ChartLabel, useLabelFontSize } from './ChartLabel';
import type { DayScale } from './dayScale';

const LABEL_GAP = 6;

interface ValueAxisProps {
  scale: ScaleLinear<number, number>;
  ticks: number[];
  fractionDigits?: number;
  plotWidth: number;
}

/** Horizontal grid lines, labelled to the right of the plot. */
export function ValueAxis({ scale, ticks, fractionDigits, plotWidth }: ValueAxisProps): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const baselineOffset = useLabelFontSize() / 3;
  return ticks.map((tick) => (
    <G key={tick}>
      <Line x2={plotWidth} y1={scale(tick)} y2={scale(tick)} stroke={colors.border} />
      <ChartLabel x={plotWidth + LABEL_GAP} y={scale(tick) + baselineOffset}>
        {formatNumber(tick, fractionDigits)}
      </ChartLabel>
    </G>
  ));
}

interface DateAxisProps {
  dayScale: DayScale;
  plotHeight: number;
}

/** Labels every day of a week, or the first, middle and last date of a longer period. */
export function DateAxis({
  dayScale: { dates, width, getX },
  plotHeight,
}: DateAxisProps): ReactNode {
  const { formatDate } = useFormatter();
  const y = plotHeight + LABEL_GAP + useLabelFontSize();

  if (dates.length <= DAYS_PER_WEEK) {
    return dates.map((date) => (
      <ChartLabel key={date} x={getX(date)} y={y} textAnchor="middle">
        {formatDate(date, 'shortWeekday')}
      </ChartLabel>
    ));
  }

  const labels = [
    { date: dates.at(0), x: 0, textAnchor: 'start' },
    { date: dates.at(Math.floor(dates.length / 2)), x: width / 2, textAnchor: 'middle' },
    { date: dates.at(-1), x: width, textAnchor: 'end' },
  ] as const;
  return labels.map(
    ({ date, ...position }) =>
      date && (
        <ChartLabel key={date} y={y} {...position}>
          {formatDate(date, 'monthDay')}
        </ChartLabel>
      ),
  );
}
