import { isCustomFood, type Food } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column, Divider, IconButton, Row, Touchable, useTheme } from '@/components/ui';
import { RADIUS, SPACING } from '@/constants/layout';
import { useSetFoodFavorite } from '@/queries/foodLibrary';

import { FoodRow } from './FoodRow';
import type { FoodTarget } from './foodTarget';
import { openCustomFood } from './navigation';

interface FoodListItemProps {
  food: Food;
  target: FoodTarget;
  isFavorite: boolean;
  isFirst: boolean;
  isLast: boolean;
  onPick: (food: Food) => void;
}

/** One row of a section. The list recycles rows, so each draws its own part of the card. */
export function FoodListItem({
  food,
  target,
  isFavorite,
  isFirst,
  isLast,
  onPick,
}: FoodListItemProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const setFoodFavorite = useSetFoodFavorite();
  const colorStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.item, colorStyle, isFirst && styles.first, isLast && styles.last]}>
      <Row gap={0} align="flex-start">
        <Touchable onPress={() => onPick(food)} style={styles.food}>
          <FoodRow food={food} slot={target.slot} />
        </Touchable>
        <Column style={styles.actions}>
          <IconButton
            role="checkbox"
            aria-checked={isFavorite}
            variant="plain"
            icon={isFavorite ? 'heart' : 'heart-outline'}
            color={isFavorite ? 'danger' : 'textMuted'}
            label={t('foodSearch.favorite', { name: food.name })}
            onPress={() => setFoodFavorite.mutate({ food, isFavorite: !isFavorite })}
          />
          {isCustomFood(food) && (
            <IconButton
              variant="plain"
              icon="create-outline"
              color="textMuted"
              label={t('foodSearch.edit', { name: food.name })}
              onPress={() => openCustomFood(target, { foodId: food.id })}
            />
          )}
        </Column>
      </Row>
      {!isLast && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: SPACING.card, borderLeftWidth: 1, borderRightWidth: 1 },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    marginBottom: SPACING.cardGap,
  },
  food: { flex: 1, paddingVertical: 11 },
  actions: { marginTop: 8, marginRight: -12 },
});
