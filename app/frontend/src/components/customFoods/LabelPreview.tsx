import {
  calculateMacroKcal,
  calculatePer100g,
  classifyFood,
  findEnergyWarning,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FoodIcon, MacroLine } from '@/components/nutrition';
import { Banner, Card, Column, ListCard, ListRow, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { labelFormSchema, type LabelFormControl } from './labelForm';

interface LabelPreviewProps {
  control: LabelFormControl;
  foodId: string;
}

/** The group and the values per 100 g of the label as typed, and a warning for unlikely calories. */
export function LabelPreview({ control, foodId }: LabelPreviewProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const values = useWatch({ control });
  // The name affects no figure, so a missing one must not hide the preview.
  const { data: label } = labelFormSchema.safeParse({ ...values, name: t('customFoods.newTitle') });

  if (!label) {
    return (
      <ListCard>
        <ListRow
          icon="pie-chart-outline"
          iconColor="textMuted"
          title={t('customFoods.groupPending')}
          subtitle={t('customFoods.groupPendingHint')}
        />
      </ListCard>
    );
  }

  const per100g = calculatePer100g(label);
  const group = classifyFood(per100g);
  const energyWarning = findEnergyWarning(label);
  return (
    <>
      {energyWarning && (
        <Banner
          icon="alert-circle-outline"
          message={t(`customFoods.energyWarning.${energyWarning}`, {
            kcal: formatNumber(calculateMacroKcal(label)),
          })}
        />
      )}
      <Card aria-live="polite">
        <Row gap={12}>
          <FoodIcon foodId={foodId} group={group} />
          <Column fill gap={1}>
            <Text variant="bodyStrong">
              {t('customFoods.group', { group: t(`foodSearch.group.${group}`) })}
            </Text>
            <Text variant="caption" color="textMuted">
              {t('customFoods.kcalPer100', {
                kcal: formatNumber(per100g.kcal),
                unit: t(`units.${label.basisUnit}`),
              })}
            </Text>
            <MacroLine macros={per100g} />
          </Column>
        </Row>
      </Card>
    </>
  );
}
