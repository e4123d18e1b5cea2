import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: { foreground: 'text', background: 'surfaceRaised', border: 'border' },
  danger: { foreground: 'danger', background: 'surfaceRaised', border: 'border' },
  text: { foreground: 'accentText' },
};

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isLoading,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background], paddingHorizontal: 14 },
        border && { borderColor: colors[border], borderWidth: 1 },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <Text variant="button" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
});
