import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { COLORS_BY_SCHEME, type Colors, type ColorSchemeName } from '@/constants/colors';

/** Below this window width, in points at 100% text size, side-by-side content no longer fits. */
const MIN_ROW_LAYOUT_WIDTH = 300;

interface Theme {
  colorScheme: ColorSchemeName;
  colors: Colors;
  /** The app's text size setting, applied on top of the system font scale. */
  textScale: number;
  /** Whether text is so large for the window that rows should become columns. */
  isLargeText: boolean;
}

const ThemeContext = createContext<Theme>({
  colorScheme: 'light',
  colors: COLORS_BY_SCHEME.light,
  textScale: 1,
  isLargeText: false,
});

interface ThemeProviderProps extends Pick<Theme, 'colorScheme' | 'textScale'> {
  children: ReactNode;
}

export function ThemeProvider({ colorScheme, textScale, children }: ThemeProviderProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = width / (fontScale * textScale) < MIN_ROW_LAYOUT_WIDTH;
  const theme = { colorScheme, colors: COLORS_BY_SCHEME[colorScheme], textScale, isLargeText };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
