import { findStaple, isFoodAllowed, type Food } from '../foods';
import type { FoodPreferences } from '../profile';
import { isCustomFood } from './savedFood';

/**
 * `excluded`: the preferences rule the food out.
 * `unverified`: a catalog food, which has no ingredient data to check against a diet or exclusion.
 */
export type FoodWarning = 'excluded' | 'unverified';

export function findFoodWarning(food: Food, foodPreferences: FoodPreferences): FoodWarning | null {
  if (!isFoodAllowed(food.id, foodPreferences)) return 'excluded';
  const hasRestrictions = foodPreferences.diet !== 'any' || foodPreferences.exclusions.length > 0;
  return hasRestrictions && !findStaple(food.id) && !isCustomFood(food) ? 'unverified' : null;
}
