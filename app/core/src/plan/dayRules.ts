import minBy from 'lodash/minBy';

import { findStaple, type FoodGroup, type MealType, type StapleCategory } from '../foods';
import { isSameFood } from '../meals/stapleStates';
import type { Candidate } from './candidates';
import type { Meal } from './planDay';

/** The protein that every day has once, unless the user excludes it. */
export const DAILY_PROTEIN_ID = 'chicken-breast-cooked';

const ONCE_A_DAY_CATEGORIES: StapleCategory[] = ['bread', 'fish', 'fruit'];

/** The most meals of a day that should share a food of any other category. */
const MAX_MEAL_COUNT: Record<FoodGroup, number> = { protein: 2, carb: 2, fat: 3 };

const MEAL_TYPES_BY_MEAL_COUNT: Record<number, MealType[]> = {
  3: ['breakfast', 'main', 'main'],
  4: ['breakfast', 'snack', 'main', 'main'],
  5: ['breakfast', 'snack', 'main', 'main', 'snack'],
  6: ['breakfast', 'snack', 'main', 'main', 'main', 'snack'],
  7: ['breakfast', 'snack', 'main', 'main', 'snack', 'main', 'snack'],
};

/**
 * Returns the type by position, not by clock time, so that a night shift starts with breakfast.
 * A training meal has too many carbs for a snack.
 */
export function getMealType(meal: Meal, dayMeals: readonly Meal[]): MealType {
  const mealType = MEAL_TYPES_BY_MEAL_COUNT[dayMeals.length]?.[meal.index] ?? 'main';
  return mealType === 'snack' && meal.trainingRole ? 'main' : mealType;
}

/** Returns whether `meal` has the staple `foodId` in either state. */
export function hasStaple(meal: Meal, foodId: string): boolean {
  const counterpartId = findStaple(foodId)?.counterpartId;
  return meal.items.some((item) => item.foodId === foodId || item.foodId === counterpartId);
}

function hasPowder(meal: Meal): boolean {
  return meal.items.some((item) => findStaple(item.foodId)?.category === 'powder');
}

/** Returns the leanest main meal, which leaves the others for fattier proteins. */
function findDailyProteinMeal(dayMeals: readonly Meal[]): Meal | undefined {
  const mainMeals = dayMeals.filter((meal) => getMealType(meal, dayMeals) === 'main');
  return minBy(mainMeals, (meal) => meal.fatG);
}

/** What the other meals of the day mean for the selection in one meal. */
export interface DayRules {
  needsDailyProtein: boolean;
  /** Returns true for an adjacent meal's protein, a second powder and a second daily protein. */
  isRepetition: (candidate: Candidate) => boolean;
  /** Returns true for a food that the other meals already have as often as a day should. */
  isOverused: (candidate: Candidate) => boolean;
}

export function createDayRules(meal: Meal, dayMeals: readonly Meal[]): DayRules {
  const otherMeals = dayMeals.filter(({ index }) => index !== meal.index);
  const adjacentFoodIds = otherMeals
    .filter(({ index }) => Math.abs(index - meal.index) === 1)
    .flatMap(({ items }) => items.map((item) => item.foodId));
  const hasPowderElsewhere = otherMeals.some(hasPowder);
  // A profile edit can make another meal the leanest, but the daily protein stays in its meal.
  const hasDailyProtein = meal.items.some(
    ({ foodId, origin }) => origin === 'generated' && isSameFood(foodId, DAILY_PROTEIN_ID),
  );
  const needsDailyProtein =
    (hasDailyProtein || findDailyProteinMeal(dayMeals)?.index === meal.index) &&
    !otherMeals.some((otherMeal) => hasStaple(otherMeal, DAILY_PROTEIN_ID));

  function isRepetition({ key, food }: Candidate): boolean {
    if (food.group !== 'protein') return false;
    if (key === DAILY_PROTEIN_ID) return !needsDailyProtein;
    if (food.category === 'powder') return hasPowderElsewhere;
    return adjacentFoodIds.some((foodId) => foodId === food.id || foodId === food.counterpartId);
  }

  function isOverused({ key, food }: Candidate): boolean {
    const maxMealCount = ONCE_A_DAY_CATEGORIES.includes(food.category)
      ? 1
      : MAX_MEAL_COUNT[food.group];
    return otherMeals.filter((otherMeal) => hasStaple(otherMeal, key)).length >= maxMealCount;
  }

  return { needsDailyProtein, isRepetition, isOverused };
}
