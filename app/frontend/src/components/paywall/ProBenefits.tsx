import { DAILY_MESSAGE_LIMIT } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, IconTile, Row, Text, useTheme } from '@/components/ui';

const BENEFITS = [
  { key: 'assistant', icon: { material: 'robot-outline' } },
  { key: 'insights', icon: 'trending-down' },
  { key: 'checkIn', icon: 'calendar-outline' },
] as const;

export function ProBenefits(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  return (
    <Column gap={10} style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <Row key={key} gap={12}>
          {!isLargeText && <IconTile icon={icon} />}
          <Column fill>
            <Text variant="bodyStrong">{t(`paywall.benefits.${key}.title`)}</Text>
            <Text variant="caption" color="textMuted">
              {t(`paywall.benefits.${key}.description`, { limit: DAILY_MESSAGE_LIMIT })}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: 6 },
});
