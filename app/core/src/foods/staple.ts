import { z } from 'zod';

import { DIETS, EXCLUSIONS } from '../profile/foodPreferences';
import { foodSchema, servingSchema } from './food';

const STAPLE_CATEGORIES = [
  'poultry',
  'meat',
  'fish',
  'shellfish',
  'egg',
  'dairy',
  'cheese',
  'powder',
  'plantProtein',
  'grain',
  'pasta',
  'cereal',
  'potato',
  'bread',
  'legume',
  'fruit',
  'vegetable',
  'sweet',
  'nut',
  'seed',
  'oil',
  'condiment',
] as const;
export type StapleCategory = (typeof STAPLE_CATEGORIES)[number];

/** In the order of the shopping list. */
export const STORE_SECTIONS = [
  'produce',
  'meatAndFish',
  'dairyAndEggs',
  'refrigerated',
  'bakery',
  'pantry',
  'frozen',
  'supplements',
] as const;

const mealTypeSchema = z.enum(['breakfast', 'main', 'snack']);
export type MealType = z.infer<typeof mealTypeSchema>;

export const DISHES = [
  'porridge',
  'cerealBowl',
  'fruitBowl',
  'nutButterSnack',
  'snackBox',
  'shake',
  'eggPlate',
  'eggsAndPorridge',
  'plantScramble',
  'toast',
  'sandwich',
  'grainBowl',
  'stirFry',
  'potatoPlate',
  'stuffedPotato',
  'pasta',
  'tacos',
] as const;
export type Dish = (typeof DISHES)[number];

const selectionSchema = z.object({
  mealTypes: z.array(mealTypeSchema).min(1),
  /** The `mealTypes` in which the food appears only if the preferences leave few others. */
  fallbackMealTypes: z.array(mealTypeSchema),
  /** Foods go together if they have a dish in common. */
  dishes: z.array(z.enum(DISHES)).min(1),
  /** Grams in a meal of ordinary size. */
  portionRange: z.object({ min: z.int().positive(), max: z.int().positive() }),
  /** The relative probability of being first in a week's order. */
  weight: z.number().positive(),
});
export type StapleSelection = z.infer<typeof selectionSchema>;

export const stapleSchema = foodSchema.extend({
  /** The USDA FoodData Central record that `per100g` comes from. */
  fdcId: z.int().positive(),
  aliases: z.array(z.string().min(1)),
  /** The same food in its other state: raw or dry for a cooked food, and the reverse. */
  counterpartId: z.string().nullable(),
  serving: servingSchema,
  householdUnit: z.object({
    singular: z.string().min(1),
    plural: z.string().min(1),
    grams: z.number().positive(),
    /** The smallest fraction of the unit that is worth stating. */
    step: z.number().positive(),
  }),
  /** Whether the food is bought as a number of its `householdUnit`, not by weight. */
  isBoughtByCount: z.boolean(),
  category: z.enum(STAPLE_CATEGORIES),
  storeSection: z.enum(STORE_SECTIONS),
  /** The last of `DIETS` that allows the food. */
  strictestDiet: z.enum(DIETS),
  /** What the food contains, or what common brands of it do. */
  contains: z.array(z.enum(EXCLUSIONS)),
  /** Null unless the generator may select the food. At most one of two counterparts has it. */
  selection: selectionSchema.nullable(),
});
export type Staple = z.infer<typeof stapleSchema>;
