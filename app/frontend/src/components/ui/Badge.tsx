import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getTintColor, type ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  /** A custom glyph before the label. */
  leading?: ReactNode;
}

/** A tinted status pill. */
export function Badge({ label, color = 'textMuted', icon, leading }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={5} style={[styles.badge, { backgroundColor: getTintColor(colors, color) }]}>
      {leading}
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.pill },
});
