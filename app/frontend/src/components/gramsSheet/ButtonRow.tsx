import { Children, type ReactNode } from 'react';

import { Column, Row, useTheme } from '@/components/ui';
import { SPACING } from '@/constants/layout';

/** Buttons side by side at equal widths, or stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return <Column gap={SPACING.cardGap}>{children}</Column>;
  return (
    <Row gap={SPACING.cardGap}>
      {Children.map(children, (button) => button && <Column fill>{button}</Column>)}
    </Row>
  );
}
