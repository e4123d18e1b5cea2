import type { MealItem } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FoodAmount, FoodName } from '@/components/nutrition';
import { CheckCircle, Column, Row, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

interface MealItemRowProps {
  item: MealItem;
  /** Omitted on a future day, whose items cannot be marked. */
  onToggle?: (item: MealItem) => void;
}

export function MealItemRow({ item, onToggle }: MealItemRowProps): ReactNode {
  const content = (
    <Row gap={14} style={styles.row}>
      {onToggle && <CheckCircle isChecked={item.eaten} color="success" />}
      <Column fill>
        <FoodName food={item} isMuted={item.eaten} />
      </Column>
      <FoodAmount grams={item.grams} basisUnit={item.basisUnit} />
    </Row>
  );
  if (!onToggle) return content;
  return (
    <Touchable role="checkbox" aria-checked={item.eaten} onPress={() => onToggle(item)}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 2 },
});
