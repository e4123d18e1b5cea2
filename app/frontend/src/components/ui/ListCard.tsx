import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of rows with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  // toArray drops the null and false children of conditional rows.
  const rows = Children.toArray(children);
  return (
    <Card style={styles.card}>
      {Children.map(rows, (row, index) => (
        <>
          {index > 0 && <Divider />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 2 },
});
