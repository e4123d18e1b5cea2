import { DIETS, type FoodPreferences } from '../profile/foodPreferences';
import { FOOD_GROUPS, type FoodGroup } from './food';
import { findStaple, STAPLES } from './stapleCatalog';

/**
 * Returns whether the preferences allow `foodId`. Excluding one state of a staple also excludes its
 * counterpart. Other foods have no diet or allergen data, so only `excludedFoodIds` rejects them.
 */
export function isFoodAllowed(
  foodId: string,
  { diet, exclusions, excludedFoodIds }: FoodPreferences,
): boolean {
  const staple = findStaple(foodId);
  if (!staple) return !excludedFoodIds.includes(foodId);
  return (
    DIETS.indexOf(diet) <= DIETS.indexOf(staple.strictestDiet) &&
    !exclusions.some((exclusion) => staple.contains.includes(exclusion)) &&
    !excludedFoodIds.some((id) => id === staple.id || id === staple.counterpartId)
  );
}

/** Returns the groups in which `foodPreferences` leave the generator no food, or only powders. */
export function findUnworkableGroups(foodPreferences: FoodPreferences): FoodGroup[] {
  const workableStaples = STAPLES.filter(
    ({ id, selection, category }) =>
      selection !== null && category !== 'powder' && isFoodAllowed(id, foodPreferences),
  );
  return FOOD_GROUPS.filter((group) => !workableStaples.some((staple) => staple.group === group));
}
