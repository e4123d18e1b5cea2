import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/layout';

import { Icon } from './Icon';
import { useTheme } from './theme';

interface CheckCircleProps {
  isChecked: boolean;
  color: 'accent' | 'success';
}

/** The state indicator of a checkbox or radio row. The row carries the role. */
export function CheckCircle({ isChecked, color }: CheckCircleProps): ReactNode {
  const { colors } = useTheme();
  const stateStyle = isChecked
    ? { backgroundColor: colors[color] }
    : { borderColor: colors.textMuted, borderWidth: 1.5 };
  return (
    <View style={[styles.circle, stateStyle]}>
      {isChecked && (
        <Icon
          name={{ material: 'check-bold' }}
          size={15}
          color={color === 'accent' ? 'onAccent' : 'surface'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
