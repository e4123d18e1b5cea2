import { Children, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/layout';

import { Row } from './Flex';
import { useTheme } from './theme';

interface FieldRowProps {
  minFieldWidth?: number;
  children: ReactNode;
}

/** Fields of equal width side by side, or stacked if the window is too narrow for that. */
export function FieldRow({ minFieldWidth = 130, children }: FieldRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const fieldStyle: ViewStyle = { flexGrow: 1, flexBasis: isLargeText ? '100%' : minFieldWidth };
  return (
    <Row wrap align="flex-start" gap={SPACING.cardGap}>
      {Children.map(children, (field) => field && <View style={fieldStyle}>{field}</View>)}
    </Row>
  );
}
