import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';

import { useTheme } from './theme';

interface CardProps extends ViewProps {
  isHighlighted?: boolean;
}

export function Card({ isHighlighted, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isHighlighted
    ? { backgroundColor: colors.accentSurface, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return <View style={[styles.card, colorStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: SPACING.card, borderRadius: RADIUS.card, borderWidth: 1 },
});
