import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { Barlow_800ExtraBold } from '@expo-google-fonts/barlow/800ExtraBold';

export const FONT_ASSETS = {
  Barlow_400Regular,
  Barlow_500Medium,
  Barlow_600SemiBold,
  Barlow_700Bold,
  Barlow_800ExtraBold,
  BarlowCondensed_700Bold,
};

interface FontStyle {
  fontFamily: keyof typeof FONT_ASSETS;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
}

export const TEXT_VARIANTS = {
  title: { fontFamily: 'Barlow_800ExtraBold', fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: 'Barlow_700Bold', fontSize: 18, lineHeight: 22 },
  button: { fontFamily: 'Barlow_700Bold', fontSize: 16, lineHeight: 21 },
  body: { fontFamily: 'Barlow_400Regular', fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Barlow_600SemiBold', fontSize: 16, lineHeight: 21 },
  caption: { fontFamily: 'Barlow_500Medium', fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: 'Barlow_600SemiBold', fontSize: 13, lineHeight: 17 },
  overline: {
    fontFamily: 'Barlow_700Bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  numeric: { fontFamily: 'BarlowCondensed_700Bold', fontSize: 22, lineHeight: 26 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The cap on the product of the system font scale and the app's text size setting. */
export const MAX_TEXT_SCALE = 2;

/** Text of `DISPLAY_FONT_SIZE` or more is already large, so it scales less. */
export const DISPLAY_FONT_SIZE = 28;
export const MAX_DISPLAY_TEXT_SCALE = 1.3;
