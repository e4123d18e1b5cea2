import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Row } from './Flex';
import { useTheme } from './theme';

const BAR_HEIGHT_FRACTIONS = [0.48, 0.74, 1];

interface RisingBarsProps {
  /** The number of opaque bars, 1 to 3. */
  filledCount: number;
  height: number;
  color: ColorName;
}

/** The three bars of the logo, which also mark the day types. */
export function RisingBars({ filledCount, height, color }: RisingBarsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row align="flex-end" gap={height / 6}>
      {BAR_HEIGHT_FRACTIONS.map((fraction, index) => (
        <View
          key={fraction}
          style={{
            width: height * 0.38,
            height: height * fraction,
            borderRadius: height / 8,
            backgroundColor: colors[color],
            opacity: index < filledCount ? 1 : 0.25,
          }}
        />
      ))}
    </Row>
  );
}
