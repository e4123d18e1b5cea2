import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconCircleProps {
  icon: IconName;
  color?: ColorName;
  variant?: 'outlined' | 'filled' | 'plain';
}

/** The appearance of an `IconButton`, for controls that handle the touch natively. */
export function IconCircle({ icon, color, variant = 'outlined' }: IconCircleProps): ReactNode {
  const { colors } = useTheme();
  const variantStyles = {
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    filled: { backgroundColor: colors.accent },
    plain: undefined,
  };
  return (
    <View style={[styles.circle, variantStyles[variant]]}>
      <Icon name={icon} size={22} color={variant === 'filled' ? 'onAccent' : color} />
    </View>
  );
}

interface IconButtonProps extends IconCircleProps, Omit<TouchableProps, 'children'> {
  /** The accessible name. */
  label: string;
}

export function IconButton({
  icon,
  color,
  variant,
  label,
  ...touchableProps
}: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} {...touchableProps}>
      <IconCircle icon={icon} color={color} variant={variant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
