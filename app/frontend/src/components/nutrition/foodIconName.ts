import { findStaple, type FoodGroup, type StapleCategory } from '@macrocycle/core';

import type { MaterialIconName } from '@/components/ui';

/** Overrides `CATEGORY_ICONS`. The font has no banana or avocado, so they get the nearest shape. */
const ICONS_BY_STAPLE_ID: Record<string, MaterialIconName> = {
  banana: 'moon-waxing-crescent',
  pear: 'fruit-pear',
  avocado: 'fruit-pear',
  grapes: 'fruit-grapes',
  raisins: 'fruit-grapes',
  blueberries: 'fruit-grapes',
  blackberries: 'fruit-grapes',
  raspberries: 'fruit-grapes',
  strawberries: 'fruit-grapes',
  cherries: 'fruit-cherries',
  olives: 'fruit-cherries',
  orange: 'fruit-citrus',
  grapefruit: 'fruit-citrus',
  kiwi: 'fruit-citrus',
  pineapple: 'fruit-pineapple',
  watermelon: 'fruit-watermelon',
  cantaloupe: 'fruit-watermelon',
  papaya: 'fruit-watermelon',
  'skim-milk': 'cup',
  'milk-2': 'cup',
  'almond-milk-unsweetened': 'cup',
  'soy-milk-unsweetened': 'cup',
  'orange-juice': 'cup',
  spinach: 'leaf',
  kale: 'leaf',
  'romaine-lettuce': 'leaf',
  arugula: 'leaf',
  cabbage: 'leaf',
  'sweet-corn': 'corn',
  mushrooms: 'mushroom',
  'bell-pepper': 'chili-mild',
  'pumpkin-puree': 'pumpkin',
  'butternut-squash': 'pumpkin',
  'popcorn-air-popped': 'popcorn',
  'egg-yolks': 'egg-fried',
  honey: 'beehive-outline',
};

const CATEGORY_ICONS: Record<StapleCategory, MaterialIconName> = {
  poultry: 'food-drumstick',
  meat: 'food-steak',
  fish: 'fish',
  shellfish: 'fish',
  egg: 'egg',
  dairy: 'bowl-mix',
  cheese: 'cheese',
  powder: 'blender',
  plantProtein: 'sprout',
  grain: 'rice',
  pasta: 'pasta',
  cereal: 'barley',
  potato: 'pot-steam',
  bread: 'bread-slice',
  legume: 'grain',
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

export function getFoodIconName(foodId: string, group: FoodGroup): MaterialIconName {
  const staple = findStaple(foodId);
  if (!staple) return GROUP_ICONS[group];
  return ICONS_BY_STAPLE_ID[staple.id] ?? CATEGORY_ICONS[staple.category];
}
