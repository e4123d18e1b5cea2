import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card, useTheme } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';

const DOT_DELAYS_MS = [0, 160, 320];
const FADE_DURATION_MS = 480;
const MIN_OPACITY = 0.25;

/** Under reduced motion, Reanimated does not start the repetition and the dot stays opaque. */
function TypingDot({ delayMs }: { delayMs: number }): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fade = withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS });
    opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
  }, [delayMs, opacity]);

  return (
    <Animated.View style={[styles.dot, { backgroundColor: colors.textMuted }, animatedStyle]} />
  );
}

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('assistant.typing')} style={styles.bubble}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 5,
    marginTop: SPACING.cardGap,
    paddingVertical: 18,
  },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
});
