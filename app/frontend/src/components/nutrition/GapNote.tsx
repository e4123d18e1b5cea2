import { FOOD_GROUPS, MACRO_TOLERANCE_G, type TargetGap } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Icon, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

interface GapNoteProps extends Pick<TargetGap, 'macros'> {
  style?: StyleProp<ViewStyle>;
}

/** Names each macro that misses its target by more than the tolerance, or renders nothing. */
export function GapNote({ macros, style }: GapNoteProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const phrases = FOOD_GROUPS.flatMap((macro) => {
    const { status, gapG } = macros[macro];
    if (status === 'onTarget' || gapG <= MACRO_TOLERANCE_G) return [];
    return t(`nutrition.gap.${status}`, {
      grams: formatNumber(gapG),
      macro: t(`nutrition.macroInSentence.${macro}`),
    });
  });
  if (phrases.length === 0) return null;
  return (
    <Row gap={6} style={style}>
      <Icon name="alert-circle-outline" size={16} color="accentText" />
      <Text variant="captionStrong" color="accentText">
        {phrases.join(t('common.separator'))}
      </Text>
    </Row>
  );
}
