import type { InsightStreak } from '@macrocycle/core';
import type { ReactNode } from 'react';

import { Card, Column, IconTile, Row, Text, useTheme, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/colors';

import { useInsightText, type InsightMessageKey } from './useInsightText';

const TILES: Record<InsightMessageKey, { icon: IconName; color: ColorName }> = {
  tooFast: { icon: 'speedometer-outline', color: 'danger' },
  tooSlow: { icon: 'hourglass-outline', color: 'accentText' },
  lowAdherence: { icon: 'restaurant-outline', color: 'accentText' },
  safeRate: { icon: 'trending-down', color: 'success' },
  atMaintenance: { icon: 'checkmark', color: 'success' },
  steady: { icon: 'checkmark', color: 'success' },
  gaining: { icon: 'trending-up', color: 'accentText' },
};

export function InsightCard({ streak }: { streak: InsightStreak }): ReactNode {
  const { isLargeText } = useTheme();
  const { messageKey, title, text, footnote } = useInsightText(streak);
  const { icon, color } = TILES[messageKey];
  return (
    <Card accessible>
      <Row gap={12} align="flex-start">
        {!isLargeText && <IconTile icon={icon} color={color} />}
        <Column fill gap={3}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" size={14} color="textMuted">
            {text}
          </Text>
          {footnote ? (
            <Text variant="captionStrong" color={color}>
              {footnote}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Card>
  );
}
