import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from './Flex';
import { Text } from './Text';

/** The uppercase label of a card or a section. */
export function Overline({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="textMuted">
      {children}
    </Text>
  );
}

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Column gap={8} style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: 4 },
});
