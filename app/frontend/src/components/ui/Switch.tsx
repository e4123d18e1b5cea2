import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from './theme';

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessible
      // Switch ignores aria-label on both platforms.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      thumbColor={colors.controlThumb}
      trackColor={{ false: colors.textMuted, true: colors.accent }}
    />
  );
}
