import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';

import { Button } from './Button';
import { Column, Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useTheme } from './theme';

interface BannerProps {
  message: string;
  icon?: IconName;
  iconColor?: ColorName;
  action?: { label: string; onPress: () => void };
}

/** An inline notice, such as the offline state or a safety limit. */
export function Banner({
  message,
  icon = 'information-circle-outline',
  iconColor = 'accentText',
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap={10}
      aria-live="polite"
      align="flex-start"
      style={[styles.banner, { backgroundColor: colors.surfaceRaised, borderColor: colors.border }]}
    >
      <Icon name={icon} size={19} color={iconColor} />
      <Column fill align="flex-start">
        <Text variant="captionStrong" size={14}>
          {message}
        </Text>
        {action && <Button variant="text" isCompact style={styles.action} {...action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  action: { marginBottom: -10 },
});
