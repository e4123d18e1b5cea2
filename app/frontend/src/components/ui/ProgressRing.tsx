import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '@/constants/colors';

import { Column } from './Flex';
import { useTheme } from './theme';
import { useAnimatedFraction } from './useAnimatedFraction';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ProgressRingProps {
  fraction: number;
  size: number;
  strokeWidth: number;
  color?: ColorName;
  /** Centered in the ring. */
  children: ReactNode;
}

export function ProgressRing({
  fraction,
  size,
  strokeWidth,
  color = 'accent',
  children,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const animatedFraction = useAnimatedFraction(fraction);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));
  return (
    <Column align="center" justify="center" style={{ width: size, height: size }}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.border} />
          <AnimatedCircle
            {...circleProps}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
