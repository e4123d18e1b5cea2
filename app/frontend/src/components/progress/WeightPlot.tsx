import { convertFromKg, type SmoothedWeightEntry } from '@macrocycle/core';
import { area, curveMonotoneX } from 'd3-shape';
import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';

import { ValueAxis } from './chart/ChartAxes';
import type { DayScale } from './chart/dayScale';
import { TargetLine } from './TargetLine';
import { createWeightScale, WEIGHT_PLOT_HEIGHT } from './weightScale';

const POINT_RADIUS_RANGE = { min: 1.6, max: 3.5 };
const MARKER_RADIUS = 5.5;

interface WeightPlotProps {
  entries: SmoothedWeightEntry[];
  selectedEntry?: SmoothedWeightEntry;
  targetLabel: string | null;
  dayScale: DayScale;
}

export function WeightPlot({
  entries,
  selectedEntry,
  targetLabel,
  dayScale,
}: WeightPlotProps): ReactNode {
  const { colors } = useTheme();
  const { units, targetWeightKg } = useActivePlan().profile;
  const { getX, width } = dayScale;
  const { scale, ticks, target } = createWeightScale(
    entries
      .flatMap((entry) => [entry.weightKg, entry.trendWeightKg])
      .map((weightKg) => convertFromKg(weightKg, units)),
    targetWeightKg === null ? null : convertFromKg(targetWeightKg, units),
  );
  const getY = (weightKg: number): number => scale(convertFromKg(weightKg, units));

  const trendArea = area<SmoothedWeightEntry>()
    .curve(curveMonotoneX)
    .x((entry) => getX(entry.date))
    .y0(WEIGHT_PLOT_HEIGHT)
    .y1((entry) => getY(entry.trendWeightKg));
  const pointRadius = clamp(
    width / entries.length / 4,
    POINT_RADIUS_RANGE.min,
    POINT_RADIUS_RANGE.max,
  );
  const markerProps = { r: MARKER_RADIUS, stroke: colors.surface, strokeWidth: 2 };
  const lastEntry = entries.at(-1);

  return (
    <>
      <Defs>
        <LinearGradient id="trendFill" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.22} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <ValueAxis scale={scale} ticks={ticks} fractionDigits={1} plotWidth={width} />
      {!target && (
        <Line x2={width} y1={WEIGHT_PLOT_HEIGHT} y2={WEIGHT_PLOT_HEIGHT} stroke={colors.border} />
      )}
      <Path d={trendArea(entries) ?? ''} fill="url(#trendFill)" />
      {target && targetLabel && <TargetLine {...target} label={targetLabel} plotWidth={width} />}
      <G fill={colors.textMuted} fillOpacity={0.8}>
        {entries.map(({ date, weightKg }) => (
          <Circle key={date} cx={getX(date)} cy={getY(weightKg)} r={pointRadius} />
        ))}
      </G>
      <Path
        d={trendArea.lineY1()(entries) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={3}
        strokeLinecap="round"
      />
      {lastEntry && (
        <Circle
          cx={getX(lastEntry.date)}
          cy={getY(lastEntry.trendWeightKg)}
          fill={colors.accent}
          {...markerProps}
        />
      )}
      {selectedEntry && (
        <G transform={`translate(${getX(selectedEntry.date)} 0)`}>
          <Line y2={WEIGHT_PLOT_HEIGHT} stroke={colors.textMuted} />
          <Circle cy={getY(selectedEntry.weightKg)} fill={colors.text} {...markerProps} />
        </G>
      )}
    </>
  );
}
