import type { ReactNode } from 'react';
import { StyleSheet, type Role } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  /** The role of a row with `onPress`. Defaults to `button`. */
  role?: Role;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  trailing,
  role,
  onPress,
}: ListRowProps): ReactNode {
  const { isLargeText } = useTheme();
  const content = (
    <Row gap={12} style={styles.row}>
      {icon && !isLargeText && <IconTile icon={icon} color={iconColor} />}
      <Column fill>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textMuted" />)}
    </Row>
  );
  return onPress ? (
    <Touchable role={role} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 12 },
});
