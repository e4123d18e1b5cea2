import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type FontProps } from './Text';

interface FigureProps extends Pick<FontProps, 'size' | 'color'> {
  value: string;
  unit?: string;
}

/** A formatted number in the numeric font, followed by its unit as a caption. */
export function Figure({ value, unit, size, color }: FigureProps): ReactNode {
  return (
    <Text variant="numeric" size={size} color={color} style={styles.figure}>
      {value}
      {unit ? <Text variant="caption" color="textMuted">{` ${unit}`}</Text> : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 0, maxWidth: '100%' },
});
