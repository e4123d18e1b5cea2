import { toHouseholdMeasure, type FoodEntry } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailsCaption } from './DetailsCaption';

const QUARTER_GLYPHS = ['', '¼', '½', '¾'];

/** Formats a positive multiple of 0.25 as a mixed number, such as "1¾". */
function formatQuarters(quantity: number): string {
  return `${Math.floor(quantity) || ''}${QUARTER_GLYPHS[(quantity % 1) * 4]}`;
}

interface PortionCaptionProps {
  entry: Pick<FoodEntry, 'foodId' | 'brand' | 'preparationState' | 'grams'>;
}

/** The brand, state and household measure of an entry, such as "cooked · about 2 cups". */
export function PortionCaption({ entry }: PortionCaptionProps): ReactNode {
  const { t } = useTranslation();
  const measure = toHouseholdMeasure(entry.foodId, entry.grams);
  const details = [
    entry.brand,
    entry.preparationState && t(`nutrition.preparationState.${entry.preparationState}`),
    measure &&
      t('nutrition.householdMeasure', {
        quantity: formatQuarters(measure.quantity),
        unit: measure.unit,
      }),
  ];
  return <DetailsCaption details={details} />;
}
