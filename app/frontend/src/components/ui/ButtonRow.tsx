import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Row } from './Flex';

/** Up to two buttons side by side, or stacked when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap gap={SPACING.cardGap}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
