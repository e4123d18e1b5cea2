import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/layout';

import { useTheme } from './theme';
import { useToastOffset } from './toast';

/** The space kept under a focused input for its hint or error message. */
const FOCUSED_INPUT_MARGIN = 72;

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for a screen that brings its own list, which then also sets its own padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** The frame of every screen: background, safe areas, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  scrollRef,
  children,
}: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const backgroundStyle = { backgroundColor: colors.background };
  useToastOffset(footer ? footerHeight : 0);

  return (
    <View
      style={[styles.fill, backgroundStyle, { paddingTop: insets.top, paddingBottom: bottomInset }]}
    >
      {header && <View style={styles.bar}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          style={styles.fill}
          bottomOffset={footerHeight + FOCUSED_INPUT_MARGIN}
          contentContainerStyle={styles.content}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[styles.bar, backgroundStyle]}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.cardGap,
  },
  content: {
    flexGrow: 1,
    gap: SPACING.cardGap,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.cardGap,
  },
});
