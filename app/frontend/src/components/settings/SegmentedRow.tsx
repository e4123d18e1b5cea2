import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, SegmentedControl, Text } from '@/components/ui';

/** A row of a `ListCard`: a segmented control under its label. */
export function SegmentedRow<Value extends string | number>(
  props: ComponentProps<typeof SegmentedControl<Value>>,
): ReactNode {
  return (
    <Column gap={8} style={styles.row}>
      <Text variant="bodyStrong">{props.label}</Text>
      <SegmentedControl {...props} />
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 12, paddingBottom: 14 },
});
