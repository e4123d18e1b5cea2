import union from 'lodash/union';

import { convertToCounterpartGrams, findCounterpart, type Food } from '../foods';
import { createFoodEntry, createMealItem } from '../plan/mealItems';
import { foodEntrySchema, type FoodEntry, type Meal, type MealItem } from '../plan/planDay';
import { GRAMS_STEP } from '../plan/solvePortions';
import { getMealItem } from './mealLookup';
import { calculatePresetGrams, toValidGrams } from './presetGrams';

const gramsSchema = foodEntrySchema.shape.grams;

function replaceItem(meal: Meal, itemId: string, newItem: MealItem): Meal {
  return { ...meal, items: meal.items.map((item) => (item.id === itemId ? newItem : item)) };
}

export function addItem(
  meal: Meal,
  food: Food,
  grams: number = calculatePresetGrams({ meal, itemId: null }, food),
): Meal {
  const item = createMealItem({ meal, food, grams: gramsSchema.parse(grams), origin: 'added' });
  return { ...meal, items: [...meal.items, item] };
}

/** Removes an item and records its group in `removedGroups`, unless the user had added it. */
export function removeItem(meal: Meal, itemId: string): Meal {
  const { group, origin } = getMealItem(meal, itemId);
  return {
    ...meal,
    items: meal.items.filter((item) => item.id !== itemId),
    removedGroups: origin === 'added' ? meal.removedGroups : union(meal.removedGroups, [group]),
  };
}

/**
 * Replaces an item with `food`, keeping its position and `eaten`. A food of another group is
 * recorded as a removal and an addition, so each `swapped` item is the source of its own group.
 */
export function swapItem(
  meal: Meal,
  itemId: string,
  food: Food,
  grams: number = calculatePresetGrams({ meal, itemId }, food),
): Meal {
  const { group, origin, eaten } = getMealItem(meal, itemId);
  const isGroupSource = origin !== 'added' && food.group === group;
  const newItem = createMealItem({
    meal,
    food,
    grams: gramsSchema.parse(grams),
    origin: isGroupSource ? 'swapped' : 'added',
  });
  const { removedGroups } = isGroupSource ? meal : removeItem(meal, itemId);
  return replaceItem({ ...meal, removedGroups }, itemId, { ...newItem, eaten });
}

/**
 * Returns the same amount of a staple in its other state: cooked for raw or dry, and the reverse.
 * Throws if the food has no counterpart.
 */
export function convertEntryToCounterpart(entry: FoodEntry): FoodEntry {
  const food = findCounterpart(entry.foodId);
  if (!food) throw new RangeError(`entry.foodId "${entry.foodId}" has no counterpart`);
  const grams = toValidGrams(convertToCounterpartGrams(entry.foodId, entry.grams));
  return createFoodEntry({ id: entry.id, food, grams });
}

/** Switches an item between raw and cooked. Its id, `origin` and `eaten` stay. */
export function switchItemState(meal: Meal, itemId: string): Meal {
  const item = getMealItem(meal, itemId);
  return replaceItem(meal, itemId, { ...item, ...convertEntryToCounterpart(item) });
}

/** Gives the item with the id of `entry` the raw or cooked state and the grams of `entry`. */
export function setItemPortion(meal: Meal, { id, foodId, grams }: FoodEntry): Meal {
  const isSameState = getMealItem(meal, id).foodId === foodId;
  const item = getMealItem(isSameState ? meal : switchItemState(meal, id), id);
  return replaceItem(meal, id, { ...item, grams: gramsSchema.parse(grams) });
}

/** Returns the next multiple of `GRAMS_STEP` above or below `grams`, within `GRAMS_RANGE`. */
export function stepGrams(grams: number, direction: 1 | -1): number {
  const roundStepCount = direction > 0 ? Math.floor : Math.ceil;
  return toValidGrams((roundStepCount(grams / GRAMS_STEP) + direction) * GRAMS_STEP);
}
