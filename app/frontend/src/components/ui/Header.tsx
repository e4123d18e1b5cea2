import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/layout';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Overline } from './Section';
import { Text } from './Text';
import { useTheme } from './theme';

interface TabHeaderProps {
  title: string;
  overline: string;
  actions?: ReactNode;
}

/** With large text, `overline` spans the full width, above `actions`. */
export function TabHeader({ title, overline, actions }: TabHeaderProps): ReactNode {
  const { isLargeText } = useTheme();
  return (
    <Column>
      {isLargeText && <Overline>{overline}</Overline>}
      <Row gap={10}>
        <Column fill>
          {!isLargeText && <Overline>{overline}</Overline>}
          <Text role="heading" variant="title">
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
    </Column>
  );
}

interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** `close` suits the routes in `(modals)`, which slide up from the bottom. */
  dismissal?: 'back' | 'close';
  actions?: ReactNode;
}

export function StackHeader({
  title,
  subtitle,
  dismissal = 'back',
  actions,
}: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={dismissal === 'back' ? 'chevron-back' : 'close'}
        label={t(`common.${dismissal}`)}
        onPress={() => router.back()}
      />
      <Column fill>
        {title ? (
          <Text role="heading" variant="heading" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="textMuted" align="center">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row style={styles.actions}>{actions}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { minWidth: MIN_TOUCH_SIZE },
});
