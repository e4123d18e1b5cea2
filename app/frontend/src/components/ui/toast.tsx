import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash/noop';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/layout';
import { i18n } from '@/i18n';

import { Row } from './Flex';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
/** Clears the tab bar. */
const MIN_BOTTOM_OFFSET = 74;

const SetFooterHeightContext = createContext<(height: number) => void>(noop);

interface ToastOptions {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Shows a toast in place of the current one, and announces it to screen readers. */
export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  Toast.show({
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: i18n.t('common.undo'), onPress: onUndo } });
}

export function hideToast(): void {
  Toast.hide();
}

function ToastView({ message, action }: ToastOptions): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={16} style={[styles.toast, { backgroundColor: colors.text }]}>
      <Text color="background" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="button" color="background" align="right">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast would otherwise stay reachable by screen readers.
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastView {...props} />,
};

/** Renders the toasts of `showToast` over `children`. The root layout mounts it once. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = Math.max(insets.bottom, keyboardHeight);
  return (
    <SetFooterHeightContext value={setFooterHeight}>
      {children}
      <Toast
        type="message"
        position="bottom"
        config={TOAST_CONFIG}
        avoidKeyboard={false}
        bottomOffset={bottomInset + Math.max(footerHeight, MIN_BOTTOM_OFFSET)}
      />
    </SetFooterHeightContext>
  );
}

/** Keeps toasts above a footer of `footerHeight` while its screen is focused. */
export function useToastOffset(footerHeight: number): void {
  const setFooterHeight = use(SetFooterHeightContext);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) setFooterHeight(footerHeight);
  }, [isFocused, footerHeight, setFooterHeight]);
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    minHeight: CONTROL_HEIGHT,
    marginHorizontal: SPACING.screen,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.control,
  },
  action: { maxWidth: '45%' },
  message: { flex: 1, paddingVertical: 10 },
});
