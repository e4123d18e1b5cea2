import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodIcon } from '@/components/nutrition';
import { Column, IconButton, ListCard, ListRow, QueryContent, Row, Text } from '@/components/ui';
import { useExcludedFoods } from '@/queries/profile';

interface ExcludedFoodListProps {
  /** A subset of the stored profile's `excludedFoodIds`. */
  foodIds: readonly string[];
  onRemove: (foodId: string) => void;
}

export function ExcludedFoodList({ foodIds, onRemove }: ExcludedFoodListProps): ReactNode {
  const { t } = useTranslation();
  const excludedFoods = useExcludedFoods();
  if (foodIds.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="eye-off-outline"
          iconColor="textMuted"
          title={t('foodPreferences.neverSuggest.emptyTitle')}
          subtitle={t('foodPreferences.neverSuggest.emptyDescription')}
        />
      </ListCard>
    );
  }

  return (
    <QueryContent query={excludedFoods}>
      {(foods) => (
        <ListCard>
          {foodIds.map((foodId) => {
            const food = foods.find(({ id }) => id === foodId);
            const name = food?.name ?? t('foodPreferences.neverSuggest.unknownFood');
            return (
              <Row key={foodId} gap={12} style={styles.row}>
                {food && <FoodIcon foodId={foodId} group={food.group} />}
                <Column fill>
                  <Text variant="bodyStrong">{name}</Text>
                </Column>
                <IconButton
                  icon="close"
                  variant="plain"
                  color="textMuted"
                  label={t('foodPreferences.neverSuggest.remove', { name })}
                  onPress={() => onRemove(foodId)}
                />
              </Row>
            );
          })}
        </ListCard>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -10, paddingVertical: 8 },
});
