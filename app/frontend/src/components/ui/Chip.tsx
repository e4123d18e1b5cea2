import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/layout';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Makes the chip a checkbox. Without it the chip is a button. */
  isSelected?: boolean;
  /** Makes a selectable chip a radio button. */
  isExclusive?: boolean;
  icon?: IconName;
  onPress: () => void;
}

export function Chip({ label, isSelected, isExclusive, icon, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.text, borderColor: colors.text }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  const displayedIcon = isSelected ? 'checkmark' : icon;
  const selectableRole = isExclusive ? 'radio' : 'checkbox';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectableRole}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchable}
    >
      <Row gap={5} style={[styles.chip, colorStyle]}>
        {displayedIcon && <Icon name={displayedIcon} size={16} color={foreground} />}
        <Text variant="captionStrong" size={14} color={foreground}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchable: { maxWidth: '100%' },
  chip: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: RADIUS.pill, borderWidth: 1 },
});
