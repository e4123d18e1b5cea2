import type { ShoppingItem } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FoodName } from '@/components/nutrition';
import { CheckCircle, Column, Figure, Text, Touchable, useTheme } from '@/components/ui';

import { useFormatAmounts } from './useFormatAmounts';

interface ShoppingItemRowProps {
  item: ShoppingItem;
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
}

export function ShoppingItemRow({ item, isTicked, onChange }: ShoppingItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const formatAmounts = useFormatAmounts();
  const { primary, secondary } = formatAmounts(item);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isTicked}
      onPress={() => onChange(!isTicked)}
      style={[styles.item, styles.row]}
    >
      <CheckCircle isChecked={isTicked} color="success" />
      <View style={[styles.content, !isLargeText && styles.row]}>
        <Column fill={!isLargeText}>
          <FoodName food={item} isMuted={isTicked} />
          {item.brand ? (
            <Text variant="caption" color="textMuted">
              {item.brand}
            </Text>
          ) : null}
        </Column>
        <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
          <Figure color={isTicked ? 'textMuted' : 'text'} {...primary} />
          {secondary && (
            <Text variant="caption" color="textMuted">
              {t('units.quantity', secondary)}
            </Text>
          )}
        </Column>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: 54, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  content: { flex: 1 },
});
