import {
  findCounterpart,
  findStaple,
  preparationStateSchema,
  type FoodEntry,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DetailsCaption, FoodIcon, PortionCaption } from '@/components/nutrition';
import { Column, Row, SegmentedControl, Text, useTheme } from '@/components/ui';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';

/** The brand and servings of a catalog or custom food, such as "Acme · 2 servings of 1 scoop". */
function ServingCaption({ entry }: { entry: FoodEntry }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatServings } = usePortionFormatter();
  const { brand, serving, grams, basisUnit } = entry;
  const details = [
    brand,
    serving &&
      t('gramsSheet.servingsOfSize', {
        servings: formatServings(grams / serving.grams),
        size: serving.description ?? formatAmount({ grams: serving.grams, basisUnit }),
      }),
  ];
  return <DetailsCaption details={details} />;
}

interface GramsSheetHeaderProps {
  entry: FoodEntry;
  onSwitchState: () => void;
}

export function GramsSheetHeader({ entry, onSwitchState }: GramsSheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const counterpart = findCounterpart(entry.foodId);
  const stateOptions = preparationStateSchema.options
    .filter((state) => state === entry.preparationState || state === counterpart?.preparationState)
    .map((state) => ({ value: state, label: t(`gramsSheet.state.${state}`) }));
  return (
    <Row gap={12} wrap>
      <FoodIcon foodId={entry.foodId} group={entry.group} />
      <Column fill style={styles.name}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {entry.name}
        </Text>
        {findStaple(entry.foodId) ? (
          <PortionCaption entry={counterpart ? { ...entry, preparationState: null } : entry} />
        ) : (
          <ServingCaption entry={entry} />
        )}
      </Column>
      {counterpart && (
        <View style={isLargeText ? styles.fullWidth : styles.stateSwitch}>
          <SegmentedControl
            label={t('gramsSheet.stateLabel')}
            options={stateOptions}
            value={entry.preparationState}
            onChange={(state) => {
              if (state !== entry.preparationState) onSwitchState();
            }}
          />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { minWidth: 72 },
  stateSwitch: { width: 140 },
  fullWidth: { width: '100%' },
});
