import { getWeekdayIndex, getWeekStartDate } from '../calendar';
import { getMeal } from '../meals/mealLookup';
import type { AlternativeMealInput } from './alternativeMeal';
import { createCandidatePool, listItemCandidates } from './candidates';
import { hasStaple } from './dayRules';
import { removeExcludedItems } from './excludedItems';
import { createMealDraft } from './mealDraft';
import type { Meal, MealItem } from './planDay';
import { selectFoods } from './selectFoods';
import { generateWeekPlan } from './weekPlan';

export interface ResetMealInput extends AlternativeMealInput {
  weightKg: number;
}

/**
 * Returns the eaten items and, if the user has swapped, added or removed something, the generated
 * items beside it. In an unedited meal those may be a suggested alternative, which a reset undoes.
 */
function listRetainedItems({ items, removedGroups }: Meal): MealItem[] {
  const isEdited = removedGroups.length > 0 || items.some((item) => item.origin !== 'generated');
  return items.filter((item) => item.eaten || (isEdited && item.origin === 'generated'));
}

/** Returns the generated meal, without uneaten swaps, additions and removals. Eaten items stay. */
export function resetMeal({ day, mealId, ...input }: ResetMealInput): Meal {
  const { foodPreferences } = input.profile;
  const storedMeal = getMeal(day, mealId);
  const weekStartDate = getWeekStartDate(day.date);
  const generatedDays = generateWeekPlan({ ...input, weekStartDate });
  const generatedMeals = generatedDays[getWeekdayIndex(day.date)]?.meals;
  const generatedMeal =
    generatedMeals?.length === day.meals.length ? generatedMeals[storedMeal.index] : undefined;

  // After a profile edit, the stored foods can differ from those of a newly generated week.
  const items = listRetainedItems(storedMeal);
  if (generatedMeal && items.every((item) => hasStaple(generatedMeal, item.foodId))) {
    items.push(
      ...generatedMeal.items.filter(({ group }) => !items.some((item) => item.group === group)),
    );
  }

  const meal = removeExcludedItems({ ...storedMeal, removedGroups: [], items }, foodPreferences);
  const pool = createCandidatePool(foodPreferences, weekStartDate, input.preferredFoodIds);
  const weekItems = generatedDays
    .flatMap(({ meals }) => meals)
    .flatMap((weekMeal) => weekMeal.items);
  const usedKeys = new Set(listItemCandidates(weekItems).map(({ key }) => key));
  return selectFoods(createMealDraft({ meal, dayMeals: day.meals, pool }), [...usedKeys]);
}
