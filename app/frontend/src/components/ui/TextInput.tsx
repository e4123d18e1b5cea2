import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, useState, type ReactNode, type RefCallback } from 'react';
import {
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { IsInSheetContext } from './Sheet';
import { useScaledFont, type FontProps } from './Text';
import { useTheme } from './theme';

export interface TextInputProps extends NativeTextInputProps, FontProps {
  ref?: RefCallback<NativeTextInput | undefined>;
}

/** A themed input without a frame. Inside a `Sheet`, it keeps the sheet above the keyboard. */
export function TextInput({
  variant,
  size,
  color,
  style,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const font = useScaledFont({ variant, size, color });
  // On iOS, lineHeight shifts single-line input text below the vertical center.
  const { lineHeight, ...fontStyle } = font.style;
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.accentText}
      // Android selects the text again when a focused input is resized, so that the next
      // keystroke would replace what was typed.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, fontStyle, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, minHeight: MIN_TOUCH_SIZE, padding: 0 },
});
