import { FOOD_GROUPS, type Macros } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

/** Whole grams of the three macros in one line, such as "P 37 C 62 F 9". */
export function MacroLine({ macros }: { macros: Macros }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const grams = {
    protein: formatNumber(macros.protein),
    carb: formatNumber(macros.carb),
    fat: formatNumber(macros.fat),
  };
  return (
    <Row
      accessible
      role="img"
      aria-label={t('nutrition.macrosLabel', grams)}
      wrap
      style={{ rowGap: 0 }}
    >
      {FOOD_GROUPS.map((macro) => (
        <Text key={macro} variant="caption" color="textMuted">
          <Text variant="captionStrong" color={macro}>
            {t(`nutrition.macroInitial.${macro}`)}
          </Text>
          {` ${grams[macro]}`}
        </Text>
      ))}
    </Row>
  );
}
