import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Text as SvgText, type TextAnchor } from 'react-native-svg';

import { useTheme } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { TEXT_VARIANTS } from '@/constants/typography';

const FONT_SIZE = 11;
/** Larger labels would overlap. The text around a chart states its figures at full scale. */
const MAX_FONT_SCALE = 1.3;

export function useLabelFontSize(): number {
  const { fontScale } = useWindowDimensions();
  return FONT_SIZE * Math.min(fontScale * useTheme().textScale, MAX_FONT_SCALE);
}

interface ChartLabelProps {
  x: number;
  /** The baseline. */
  y: number;
  textAnchor?: TextAnchor;
  color?: ColorName;
  children: string;
}

export function ChartLabel({ color = 'textMuted', ...textProps }: ChartLabelProps): ReactNode {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors[color]}
      fontFamily={TEXT_VARIANTS.captionStrong.fontFamily}
      fontSize={useLabelFontSize()}
      {...textProps}
    />
  );
}
