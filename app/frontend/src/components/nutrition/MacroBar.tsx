import type { FoodGroup } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Figure, ProgressBar, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

/** Where the target marker stands, leaving room to show an excess. */
const MARKER_FRACTION = 0.8;

interface MacroBarProps {
  macro: FoodGroup;
  totalG: number;
  targetG: number;
  /** Describes the gap to the target, which the bar then marks. */
  gapText?: string;
}

export function MacroBar({ macro, totalG, targetG, gapText }: MacroBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const name = t(`nutrition.macro.${macro}`);
  const total = formatNumber(totalG);
  const target = formatNumber(targetG);
  const label = t('nutrition.macroProgressLabel', { macro: name, total, target });
  const markerFraction = gapText ? MARKER_FRACTION : undefined;
  return (
    <Column
      accessible
      role="img"
      aria-label={gapText ? t('common.labelWithValue', { label, value: gapText }) : label}
      gap={4}
    >
      <Row wrap gap={4} align="baseline" justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="captionStrong" size={14}>
          {name}
          {gapText ? <Text variant="caption" color="textMuted">{`  ${gapText}`}</Text> : null}
        </Text>
        <Figure size={20} value={total} unit={t('nutrition.macroTarget', { target })} />
      </Row>
      <ProgressBar
        color={macro}
        fraction={(totalG / Math.max(targetG, 1)) * (markerFraction ?? 1)}
        markerFraction={markerFraction}
      />
    </Column>
  );
}
