import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';

import { findStaple, isFoodAllowed, STAPLES, subtractMacros, type Staple } from '../foods';
import { MAX_PROPOSED_GRAMS } from '../meals/presetGrams';
import type { FoodPreferences } from '../profile';
import { createMealItem } from './mealItems';
import type { Meal, MealItem } from './planDay';
import { GRAMS_STEP, roundGrams } from './solvePortions';

/** An added catalog or custom food was never a suggestion, so "Never suggest this" leaves it. */
function isItemExcluded(item: MealItem, foodPreferences: FoodPreferences): boolean {
  if (item.eaten || (item.origin === 'added' && !findStaple(item.foodId))) return false;
  return !isFoodAllowed(item.foodId, foodPreferences);
}

/** Returns the allowed staple most like `excluded`: by category, then group, then macros. */
function findSubstitute(excluded: Staple, foodPreferences: FoodPreferences): Staple | undefined {
  const relatedStaples = STAPLES.filter(
    ({ id, category, group }) =>
      (category === excluded.category || group === excluded.group) &&
      isFoodAllowed(id, foodPreferences),
  );
  return sortBy(relatedStaples, [
    ({ category }) => category !== excluded.category,
    ({ group }) => group !== excluded.group,
    ({ per100g }) => Math.hypot(...Object.values(subtractMacros(per100g, excluded.per100g))),
  ])[0];
}

/**
 * Removes the uneaten items that `foodPreferences` exclude, which opens their groups for selection.
 * An addition has no group to open, so it becomes a similar staple with the same calories.
 * Returns `meal` itself if it has no excluded item.
 */
export function removeExcludedItems(meal: Meal, foodPreferences: FoodPreferences): Meal {
  const excludedItems = meal.items.filter((item) => isItemExcluded(item, foodPreferences));
  if (excludedItems.length === 0) return meal;

  const items = meal.items.filter((item) => !excludedItems.includes(item));
  for (const item of excludedItems) {
    const staple = item.origin === 'added' ? findStaple(item.foodId) : undefined;
    const food = staple && findSubstitute(staple, foodPreferences);
    if (!food) continue;
    const equalKcalGrams = roundGrams((item.grams * item.per100g.kcal) / food.per100g.kcal);
    const grams = clamp(equalKcalGrams, GRAMS_STEP, MAX_PROPOSED_GRAMS);
    items.push(createMealItem({ meal: { id: meal.id, items }, food, grams, origin: 'added' }));
  }
  return { ...meal, items };
}
