import { KCAL_SOURCES, splitKcal, type DailyIntake, type KcalSource } from '@macrocycle/core';
import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { stack } from 'd3-shape';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import type { ColorName } from '@/constants/colors';

import { ValueAxis } from './chart/ChartAxes';
import type { DayScale } from './chart/dayScale';

export const MACROS_PLOT_HEIGHT = 124;

export const SOURCE_COLORS: Record<KcalSource, ColorName> = {
  protein: 'protein',
  carb: 'carb',
  fat: 'fat',
  other: 'textMuted',
};

const TOP_PADDING = 8;
const TICK_COUNT = 3;
const BAR_WIDTH_SHARE = 0.7;
const BAR_CORNER_RADIUS = 2;
const SEGMENT_GAP = 1;

interface BarsProps {
  days: DailyIntake[];
  dayScale: DayScale;
  kcalScale: ScaleLinear<number, number>;
}

function Bars({ days, dayScale: { dayWidth, getX }, kcalScale }: BarsProps): ReactNode {
  const { colors } = useTheme();
  const barWidth = dayWidth * BAR_WIDTH_SHARE;
  const getLeft = (day: DailyIntake): number => getX(day.date) - barWidth / 2;
  const layers = stack<DailyIntake, KcalSource>()
    .keys(KCAL_SOURCES)
    .value((day, source) => splitKcal(day.eaten)[source])(days);

  return (
    <>
      {layers.map((layer) => (
        <G key={layer.key} fill={colors[SOURCE_COLORS[layer.key]]}>
          {layer.map((segment) => {
            const [bottomKcal, topKcal] = segment;
            const top = kcalScale(topKcal);
            const height = kcalScale(bottomKcal) - top - SEGMENT_GAP;
            return (
              height > 0 && (
                <Rect
                  key={segment.data.date}
                  x={getLeft(segment.data)}
                  y={top}
                  width={barWidth}
                  height={height}
                  rx={Math.min(BAR_CORNER_RADIUS, barWidth / 3)}
                />
              )
            );
          })}
        </G>
      ))}
      <Path
        d={days
          .map((day) => `M${getLeft(day)} ${kcalScale(day.target.kcal)} h${barWidth}`)
          .join(' ')}
        stroke={colors.text}
        strokeWidth={2}
      />
    </>
  );
}

interface MacrosPlotProps {
  days: DailyIntake[];
  selectedDay?: DailyIntake;
  dayScale: DayScale;
}

/** One bar per day, stacked by the calories of each macro, with a mark at the day's target. */
export function MacrosPlot({ days, selectedDay, dayScale }: MacrosPlotProps): ReactNode {
  const maxKcal = Math.max(...days.flatMap(({ eaten, target }) => [eaten.kcal, target.kcal]));
  const kcalScale = scaleLinear([0, maxKcal], [MACROS_PLOT_HEIGHT, TOP_PADDING]);
  return (
    <>
      <ValueAxis scale={kcalScale} ticks={kcalScale.ticks(TICK_COUNT)} plotWidth={dayScale.width} />
      <G opacity={selectedDay ? 0.35 : 1}>
        <Bars days={days} dayScale={dayScale} kcalScale={kcalScale} />
      </G>
      {selectedDay && <Bars days={[selectedDay]} dayScale={dayScale} kcalScale={kcalScale} />}
    </>
  );
}
