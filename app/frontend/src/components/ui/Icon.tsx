import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';

import { useTheme } from './theme';

export type MaterialIconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons glyph name, or a MaterialCommunityIcons one for foods and the assistant. */
export type IconName = keyof typeof Ionicons.glyphMap | { material: MaterialIconName };

export const ICON_FONT_ASSETS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return typeof name === 'string' ? (
    <Ionicons aria-hidden name={name} size={size} color={colors[color]} />
  ) : (
    <MaterialCommunityIcons aria-hidden name={name.material} size={size} color={colors[color]} />
  );
}
