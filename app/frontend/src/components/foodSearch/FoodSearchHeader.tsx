import {
  calculateNeededMacroG,
  findReplacedItem,
  getSlotGroup,
  type FoodGroup,
  type MealSlot,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, StackHeader, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import type { FoodTarget } from './foodTarget';
import { openCustomFood } from './navigation';

interface HeaderText {
  title: string;
  subtitle: string;
}

interface FoodSearchHeaderProps {
  target: FoodTarget;
  /** The selected group, whose missing grams the subtitle states. */
  group: FoodGroup | null;
}

export function FoodSearchHeader({ target, group }: FoodSearchHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatDate, formatNumber } = useFormatter();

  function describeSlot(slot: MealSlot): HeaderText {
    const replacedItem = findReplacedItem(slot);
    const macro = group ?? getSlotGroup(slot);
    const neededG = calculateNeededMacroG(slot, macro);
    return {
      title: replacedItem
        ? t(`foodSearch.title.${isLargeText ? 'shortSwap' : 'swap'}`, { name: replacedItem.name })
        : t('foodSearch.title.add', { number: slot.meal.index + 1 }),
      subtitle: t(neededG > 0 ? 'foodSearch.needs' : 'foodSearch.covered', {
        grams: formatNumber(neededG),
        macro: t(`nutrition.macroInSentence.${macro}`),
      }),
    };
  }

  function describeOffPlanDate(): HeaderText {
    const date = formatDate(target.date, 'monthDay');
    return {
      title: t('foodSearch.title.offPlan'),
      subtitle: t('foodSearch.offPlanDate', { date }),
    };
  }

  return (
    <StackHeader
      dismissal="close"
      {...(target.slot ? describeSlot(target.slot) : describeOffPlanDate())}
      actions={
        <IconButton
          icon="add"
          label={t('customFoods.newTitle')}
          onPress={() => openCustomFood(target)}
        />
      }
    />
  );
}
