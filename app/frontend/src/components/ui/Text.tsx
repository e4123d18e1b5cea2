import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { ColorName } from '@/constants/colors';
import {
  DISPLAY_FONT_SIZE,
  MAX_DISPLAY_TEXT_SCALE,
  MAX_TEXT_SCALE,
  TEXT_VARIANTS,
  type TextVariant,
} from '@/constants/typography';

import { useTheme } from './theme';

export interface FontProps {
  variant?: TextVariant;
  /** Overrides the font size of `variant`. The line height follows. */
  size?: number;
  color?: ColorName;
}

interface ScaledFont {
  style: TextStyle;
  maxFontSizeMultiplier: number;
}

/** Resolves a text variant against the color scheme and the text size setting. */
export function useScaledFont({ variant = 'body', size, color = 'text' }: FontProps): ScaledFont {
  const { colors, textScale } = useTheme();
  const font = TEXT_VARIANTS[variant];
  const baseFontSize = size ?? font.fontSize;
  const maxScale = baseFontSize >= DISPLAY_FONT_SIZE ? MAX_DISPLAY_TEXT_SCALE : MAX_TEXT_SCALE;
  const scale = Math.min(textScale, maxScale);
  const fontSize = baseFontSize * scale;
  const lineHeight = Math.round((fontSize * font.lineHeight) / font.fontSize);
  return {
    style: { ...font, fontSize, lineHeight, color: colors[color] },
    maxFontSizeMultiplier: maxScale / scale,
  };
}

interface TextProps extends NativeTextProps, FontProps {
  align?: TextStyle['textAlign'];
}

export function Text({ variant, size, color, align, style, ...textProps }: TextProps): ReactNode {
  const font = useScaledFont({ variant, size, color });
  return (
    <NativeText
      maxFontSizeMultiplier={font.maxFontSizeMultiplier}
      style={[font.style, { textAlign: align, flexShrink: 1 }, style]}
      {...textProps}
    />
  );
}
