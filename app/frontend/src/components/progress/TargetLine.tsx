import type { ReactNode } from 'react';
import { Line, Path } from 'react-native-svg';

import { useTheme } from '@/components/ui';

import { ChartLabel, useLabelFontSize } from './chart/ChartLabel';
import type { TargetPosition } from './weightScale';

const LABEL_GAP = 6;
/** Two slanted strokes, relative to the right edge of the plot. */
const AXIS_BREAK_PATH = 'm9 0 l14 -4 m-14 8 l14 -4';

interface TargetLineProps extends TargetPosition {
  label: string;
  plotWidth: number;
}

export function TargetLine({ y, axisBreakY, label, plotWidth }: TargetLineProps): ReactNode {
  const { colors } = useTheme();
  const labelHeight = useLabelFontSize() + LABEL_GAP;
  const hasSpaceAbove = y > labelHeight;
  return (
    <>
      <Line
        x2={plotWidth}
        y1={y}
        y2={y}
        stroke={colors.success}
        strokeWidth={1.5}
        strokeDasharray="5 4"
      />
      <ChartLabel x={0} y={hasSpaceAbove ? y - LABEL_GAP : y + labelHeight} color="success">
        {label}
      </ChartLabel>
      {axisBreakY !== null && (
        <Path
          d={`M${plotWidth} ${axisBreakY} ${AXIS_BREAK_PATH}`}
          stroke={colors.textMuted}
          strokeLinecap="round"
        />
      )}
    </>
  );
}
