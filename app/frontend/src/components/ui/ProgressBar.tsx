import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

import { useTheme } from './theme';
import { useAnimatedFraction } from './useAnimatedFraction';

interface ProgressBarProps {
  fraction: number;
  color: ColorName;
  /** The position of a tick mark, 0 to 1. */
  markerFraction?: number;
}

/** A decorative bar. The text beside it must state the same figures. */
export function ProgressBar({ fraction, color, markerFraction }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View style={[styles.bar, { backgroundColor: colors.border }]}>
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, widthStyle]} />
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            { left: `${markerFraction * 100}%`, backgroundColor: colors.text },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: RADIUS.pill },
  marker: { position: 'absolute', top: -3, width: 2, height: 12, borderRadius: 1 },
});
