import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@/constants/layout';
import type { ConfirmationRequest } from '@/services/nativeControls';
import { useServices } from '@/services/services';

import { SheetContainer } from './SheetProvider';
import { Text } from './Text';
import { useTheme } from './theme';
import { hideToast } from './toast';
import { useBackButton } from './useBackButton';

export const IsInSheetContext = createContext(false);

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function Handle(): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.handle}>
      <View style={[styles.handleIndicator, { backgroundColor: colors.border }]} />
    </View>
  );
}

interface SheetModalProps {
  /** The heading and the accessible name. */
  title: string;
  /** Replaces the visible heading. */
  header?: ReactNode;
  /** Called on a swipe down, a backdrop press or the back button. The parent then unmounts the sheet. */
  onClose: () => void;
  children: ReactNode;
}

function SheetModal({ title, header, onClose, children }: SheetModalProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);

  useBackButton(onClose);
  useEffect(() => {
    // A toast would cover the sheet.
    hideToast();
    // The modal avoids only a keyboard that opens after it.
    void KeyboardController.dismiss().then(() => modalRef.current?.present());
    return () => Keyboard.dismiss();
  }, []);

  function handleDismiss(): void {
    // The modal also reports a dismissal when its exit animation ends after an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      // A content pan gesture would capture the touches of sliders and picker wheels.
      enableContentPanningGesture={false}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - SPACING.screen}
      containerComponent={SheetContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.card }]}
        >
          <IsInSheetContext value>
            {header ?? (
              <Text role="heading" variant="heading" size={20}>
                {title}
              </Text>
            )}
            {children}
          </IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

interface SheetProps extends SheetModalProps {
  /** Set while the sheet has unsaved input. `onClose` is then called only after this confirmation. */
  discardRequest?: ConfirmationRequest | null;
}

/**
 * A bottom sheet that is open while it is mounted and its screen is focused. `children` render in a
 * portal, outside the screen's navigation and form contexts and one commit after their parent. The
 * state of a controlled text input must therefore be read by a component inside `children`.
 */
export function Sheet({ discardRequest, onClose, ...modalProps }: SheetProps): ReactNode {
  const { nativeControls } = useServices();
  const isScreenFocused = useIsFocused();
  const [presentationCount, setPresentationCount] = useState(1);

  async function requestClose(): Promise<void> {
    if (!discardRequest || (await nativeControls.requestConfirmation(discardRequest))) onClose();
    // A dismissed modal opens again only when it is remounted.
    else setPresentationCount((count) => count + 1);
  }

  // A tapped reminder opens another screen, which the sheet would cover.
  if (!isScreenFocused) return null;
  return <SheetModal key={presentationCount} onClose={requestClose} {...modalProps} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingTop: 10, paddingBottom: 16 },
  handleIndicator: { width: 36, height: 5, borderRadius: RADIUS.pill },
  content: { gap: SPACING.card, paddingHorizontal: SPACING.screen },
});
