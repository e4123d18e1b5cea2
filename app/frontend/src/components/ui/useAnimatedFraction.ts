import clamp from 'lodash/clamp';
import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/layout';

/** Animates to `fraction`, clamped to 0 to 1. Reanimated skips the animation under reduced motion. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const clampedFraction = clamp(fraction, 0, 1);
  const animatedFraction = useSharedValue(clampedFraction);
  useEffect(() => {
    animatedFraction.set(withTiming(clampedFraction, { duration: ANIMATION_DURATION_MS }));
  }, [animatedFraction, clampedFraction]);
  return animatedFraction;
}
