import {
  calculateMealGap,
  FOOD_GROUPS,
  sumNutrients,
  type FoodEntry,
  type Meal,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Figure, Row, Text, useTheme } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { RADIUS } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';

interface NutrientTileProps {
  label: string;
  color: ColorName;
  value: number;
  unit?: string;
  caption?: string;
}

function NutrientTile({ label, color, value, unit, caption }: NutrientTileProps): ReactNode {
  const { formatNumber } = useFormatter();
  const { colors, isLargeText } = useTheme();
  return (
    <Column
      accessible
      align="center"
      style={[
        styles.tile,
        isLargeText && styles.wideTile,
        { backgroundColor: colors.surfaceRaised },
      ]}
    >
      <Text variant="overline" size={11} color={color}>
        {label}
      </Text>
      <Figure size={26} value={formatNumber(value)} unit={unit} />
      {caption ? (
        <Text variant="caption" color="textMuted" align="center">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}

/** The total of each macro in `meal`, with its gap to the target. */
export function MealGapTiles({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { formatGap } = usePortionFormatter();
  const { macros } = calculateMealGap(meal);
  return (
    <Row wrap align="stretch">
      {FOOD_GROUPS.map((macro) => (
        <NutrientTile
          key={macro}
          label={t(`nutrition.macro.${macro}`)}
          color={macro}
          value={macros[macro].totalG}
          unit={t('units.g')}
          caption={formatGap(macros[macro])}
        />
      ))}
    </Row>
  );
}

/** The calories and macros of `entry` alone. */
export function EntryTiles({ entry }: { entry: FoodEntry }): ReactNode {
  const { t } = useTranslation();
  const nutrients = sumNutrients([entry]);
  return (
    <Row wrap align="stretch">
      <NutrientTile label={t('units.kcal')} color="accentText" value={nutrients.kcal} />
      {FOOD_GROUPS.map((macro) => (
        <NutrientTile
          key={macro}
          label={t(`nutrition.macro.${macro}`)}
          color={macro}
          value={nutrients[macro]}
          unit={t('units.g')}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: 0, paddingVertical: 10, borderRadius: RADIUS.control },
  wideTile: { flexBasis: '40%' },
});
