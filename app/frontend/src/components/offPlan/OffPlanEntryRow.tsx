import {
  calculateMacroKcal,
  isQuickAddEntry,
  sumNutrients,
  type FoodEntry,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodAmount, FoodName, MacroLine } from '@/components/nutrition';
import { Column, Figure, IconButton, Row, Text, Touchable, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

interface OffPlanEntryRowProps {
  entry: FoodEntry;
  onEdit: () => void;
  onRemove: () => void;
}

export function OffPlanEntryRow({ entry, onEdit, onRemove }: OffPlanEntryRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isLargeText } = useTheme();
  const nutrients = sumNutrients([entry]);
  const energy = { value: formatNumber(nutrients.kcal), unit: t('units.kcal') };
  const isQuickAdd = isQuickAddEntry(entry);
  return (
    <Row gap={2}>
      <Touchable
        accessibilityHint={t('offPlan.editHint')}
        onPress={onEdit}
        style={[styles.entry, isLargeText ? styles.column : styles.row]}
      >
        <Column fill={!isLargeText} style={styles.description}>
          <FoodName food={entry} />
          <Row wrap style={styles.nutrients}>
            {!isQuickAdd && (
              <Text variant="caption" color="textMuted">
                {t('units.quantity', energy)}
              </Text>
            )}
            {calculateMacroKcal(nutrients) > 0 && <MacroLine macros={nutrients} />}
          </Row>
        </Column>
        {isQuickAdd ? (
          <Figure {...energy} />
        ) : (
          <FoodAmount grams={entry.grams} basisUnit={entry.basisUnit} />
        )}
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="textMuted"
        label={t('offPlan.remove', { name: entry.name })}
        onPress={onRemove}
        style={styles.removeButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  entry: { flex: 1, minHeight: 52, paddingVertical: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  column: { alignItems: 'flex-start' },
  description: { maxWidth: '100%' },
  nutrients: { rowGap: 0 },
  removeButton: { marginRight: -12 },
});
