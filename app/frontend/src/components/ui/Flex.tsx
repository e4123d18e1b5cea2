import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...viewProps }: ColumnProps): ReactNode {
  const layout = { gap, alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, style]} {...viewProps} />;
}

interface RowProps extends ColumnProps {
  wrap?: boolean;
}

export function Row({
  gap = 8,
  align = 'center',
  wrap,
  style,
  ...columnProps
}: RowProps): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
