import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Text, useTheme } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

interface LegendItemProps {
  label: string;
  color: ColorName;
  shape: 'dot' | 'line';
}

export function LegendItem({ label, color, shape }: LegendItemProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={5}>
      <View style={[styles[shape], { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  line: { width: 10, height: 2, borderRadius: RADIUS.pill },
});
