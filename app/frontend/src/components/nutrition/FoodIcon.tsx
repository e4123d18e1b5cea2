import { findStaple, type FoodGroup, type StapleCategory } from '@macrocycle/core';
import type { ReactNode } from 'react';

import { IconTile, useTheme, type MaterialIconName } from '@/components/ui';

const CATEGORY_ICONS: Record<StapleCategory, MaterialIconName> = {
  poultry: 'food-drumstick',
  meat: 'food-steak',
  fish: 'fish',
  shellfish: 'fish',
  egg: 'egg',
  dairy: 'cup',
  cheese: 'cheese',
  powder: 'shaker',
  plantProtein: 'sprout',
  grain: 'rice',
  pasta: 'pasta',
  cereal: 'barley',
  potato: 'pot-steam',
  bread: 'bread-slice',
  legume: 'seed',
  fruit: 'food-apple',
  vegetable: 'carrot',
  sweet: 'candy',
  nut: 'peanut',
  seed: 'seed',
  oil: 'water',
  condiment: 'soy-sauce',
};

const GROUP_ICONS: Record<FoodGroup, MaterialIconName> = {
  protein: 'arm-flex',
  carb: 'barley',
  fat: 'water',
};

interface FoodIconProps {
  foodId: string;
  group: FoodGroup;
}

/** A food's icon in its group's color. With large text it yields its space to the name. */
export function FoodIcon({ foodId, group }: FoodIconProps): ReactNode {
  const { isLargeText } = useTheme();
  if (isLargeText) return null;
  const category = findStaple(foodId)?.category;
  return (
    <IconTile
      color={group}
      icon={{ material: category ? CATEGORY_ICONS[category] : GROUP_ICONS[group] }}
    />
  );
}
