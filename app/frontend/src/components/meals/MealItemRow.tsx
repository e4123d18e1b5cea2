import type { MealItem } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodAmount } from '@/components/nutrition';
import { CheckCircle, Column, Row, Text, Touchable } from '@/components/ui';
import { MIN_TOUCH_SIZE } from '@/constants/layout';

interface MealItemRowProps {
  item: MealItem;
  /** Omitted on a future day, whose items cannot be marked. */
  onToggle?: (item: MealItem) => void;
}

export function MealItemRow({ item, onToggle }: MealItemRowProps): ReactNode {
  const { t } = useTranslation();
  const content = (
    <Row gap={14} style={styles.row}>
      {onToggle && <CheckCircle isChecked={item.eaten} color="success" />}
      <Column fill>
        <Text variant="bodyStrong" color={item.eaten ? 'textMuted' : 'text'}>
          {item.name}
          {item.preparationState && (
            <Text
              variant="caption"
              color="textMuted"
            >{` ${t(`nutrition.preparationState.${item.preparationState}`)}`}</Text>
          )}
        </Text>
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
