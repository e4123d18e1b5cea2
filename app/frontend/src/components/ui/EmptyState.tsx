import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  iconColor?: ColorName;
  title: string;
  description?: string;
  action?: { label: string; onPress: () => void };
}

/** A card in place of missing content, with the next step. */
export function EmptyState({
  icon,
  iconColor,
  title,
  description,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} color={iconColor} size={64} />
      <Column gap={4}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {description ? (
          <Text color="textMuted" align="center">
            {description}
          </Text>
        ) : null}
      </Column>
      {action && <Button isCompact style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: 22 },
  action: { paddingHorizontal: 22 },
});
