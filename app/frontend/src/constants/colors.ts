export type ColorSchemeName = 'light' | 'dark';

const DARK_COLORS = {
  background: '#0b0f14',
  surface: '#131922',
  surfaceRaised: '#1c2431',
  border: '#243041',
  text: '#f8fafc',
  textMuted: '#94a3b8',
  accent: '#ffb300',
  accentGradientEnd: '#f97316',
  accentSurface: '#25241f',
  accentText: '#ffb300',
  onAccent: '#0b0f14',
  protein: '#60a5fa',
  carb: '#a78bfa',
  fat: '#fb923c',
  success: '#34d399',
  danger: '#f87171',
  controlThumb: '#ffffff',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Record<ColorName, string>;

const LIGHT_COLORS: Colors = {
  background: '#f4f6fa',
  surface: '#ffffff',
  surfaceRaised: '#eef2f7',
  border: '#dbe3f0',
  text: '#0f172a',
  textMuted: '#5b6b82',
  accent: '#ffb300',
  accentGradientEnd: '#f97316',
  accentSurface: '#fffaed',
  accentText: '#9a5b00',
  onAccent: '#0b0f14',
  protein: '#1d5ee0',
  carb: '#7c3aed',
  fat: '#b93d0b',
  success: '#047857',
  danger: '#c81e1e',
  controlThumb: '#ffffff',
};

export const COLORS_BY_SCHEME: Record<ColorSchemeName, Colors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** 12% opacity, as a hexadecimal alpha channel. */
const TINT_ALPHA = '1f';

/** Returns a translucent background on which `colorName` keeps a contrast ratio of 4.5. */
export function getTintColor(colors: Colors, colorName: ColorName): string {
  return `${colors[colorName === 'accentText' ? 'accent' : colorName]}${TINT_ALPHA}`;
}
