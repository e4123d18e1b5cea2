import { sumNutrients, type MealItem } from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodAmount, FoodIcon, MacroLine, PortionCaption } from '@/components/nutrition';
import { Column, MenuButton, Row, Text, Touchable, useTheme } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';
import type { MenuAction } from '@/services/nativeControls';

function ItemStatus({ item }: { item: MealItem }): ReactNode {
  const { t } = useTranslation();
  if (!item.eaten && item.origin === 'generated') return null;
  return (
    <Text variant="overline" size={11} color={item.eaten ? 'success' : 'accentText'}>
      {t(item.eaten ? 'mealDetail.item.eaten' : 'mealDetail.item.userChoice')}
    </Text>
  );
}

interface EditableItemRowProps {
  item: MealItem;
  onSwap: () => void;
  onAdjust: () => void;
  onRemove: () => void;
  /** Omitted for a food that is already excluded. */
  onExclude?: () => void;
}

export function EditableItemRow({
  item,
  onSwap,
  onAdjust,
  onRemove,
  onExclude,
}: EditableItemRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = usePortionFormatter();
  const { colors, isLargeText } = useTheme();
  const { name } = item;
  const Container = isLargeText ? Column : Row;
  const menuActions = compact<MenuAction>([
    { title: t('mealDetail.item.swap'), symbolName: 'arrow.left.arrow.right', onPress: onSwap },
    { title: t('mealDetail.item.adjust'), symbolName: 'scalemass', onPress: onAdjust },
    onExclude && { title: t('mealDetail.item.exclude'), symbolName: 'nosign', onPress: onExclude },
    {
      title: t('mealDetail.item.remove'),
      symbolName: 'trash',
      isDestructive: true,
      onPress: onRemove,
    },
  ]);

  return (
    <Container role="group" aria-label={name} gap={8} style={styles.row}>
      <Touchable
        accessibilityHint={t('mealDetail.item.swapHint')}
        onPress={onSwap}
        style={!isLargeText && styles.fill}
      >
        <Row gap={12}>
          <FoodIcon foodId={item.foodId} group={item.group} />
          <Column fill gap={1}>
            <ItemStatus item={item} />
            <Text variant="bodyStrong" numberOfLines={2}>
              {name}
            </Text>
            <PortionCaption entry={item} />
            <MacroLine macros={sumNutrients([item])} />
          </Column>
        </Row>
      </Touchable>
      <Row gap={0} justify="space-between" style={styles.controls}>
        <Touchable
          aria-label={t('mealDetail.item.amountLabel', { name, amount: formatAmount(item) })}
          onPress={onAdjust}
          style={[styles.amount, { backgroundColor: colors.surfaceRaised }]}
        >
          <FoodAmount grams={item.grams} basisUnit={item.basisUnit} />
        </Touchable>
        <MenuButton
          label={t('mealDetail.item.menuLabel', { name })}
          actions={menuActions}
          icon="ellipsis-vertical"
          variant="plain"
          color="textMuted"
        />
      </Row>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 12 },
  fill: { flex: 1 },
  controls: { marginRight: -14 },
  amount: { paddingHorizontal: 12, paddingVertical: 6, borderRadius: RADIUS.control },
});
