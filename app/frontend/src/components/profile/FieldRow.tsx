import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, useTheme } from '@/components/ui';
import { SPACING } from '@/constants/layout';

const MIN_FIELD_WIDTH = 150;

/** Fields of equal width side by side, or stacked if the window is too narrow for that. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Row wrap align="flex-start" gap={SPACING.cardGap}>
      {Children.map(
        children,
        (field) =>
          field && <View style={isLargeText ? styles.fullWidth : styles.field}>{field}</View>,
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: MIN_FIELD_WIDTH },
  fullWidth: { width: '100%' },
});
