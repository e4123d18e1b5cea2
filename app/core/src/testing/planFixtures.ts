import fc from 'fast-check';

import { STAPLES } from '../foods';
import { replaceMeals } from '../meals/mealLookup';
import {
  generateWeekPlan,
  regenerateWeekPlan,
  type Meal,
  type MealItem,
  type PlanDay,
  type RegenerationInput,
} from '../plan';
import { DIETS, EXCLUSIONS, type FoodPreferences, type Profile } from '../profile';
import { createProfile, MONDAY } from './createProfile';

export const foodPreferencesArbitrary: fc.Arbitrary<FoodPreferences> = fc.record({
  diet: fc.constantFrom(...DIETS),
  exclusions: fc.subarray([...EXCLUSIONS]),
  excludedFoodIds: fc.subarray(STAPLES.map(({ id }) => id)),
});

export function createGeneratedWeek(
  profile: Profile = createProfile(),
  weekStartDate = MONDAY,
): PlanDay[] {
  return generateWeekPlan({ profile, weightKg: profile.startWeightKg, weekStartDate });
}

/** Regenerates the reference profile's first week on its Monday, unless `overrides` differ. */
export function regenerateWeek(
  storedDays: PlanDay[],
  overrides: Partial<RegenerationInput> = {},
): PlanDay[] {
  return regenerateWeekPlan({
    profile: createProfile(),
    previousProfile: createProfile(),
    weightKg: 85,
    weekStartDate: MONDAY,
    today: MONDAY,
    storedDays,
    previousWeekDays: [],
    ...overrides,
  });
}

export function listWeekMeals(days: readonly PlanDay[]): Meal[] {
  return days.flatMap((day) => day.meals);
}

export function listWeekItems(days: readonly PlanDay[]): MealItem[] {
  return listWeekMeals(days).flatMap((meal) => meal.items);
}

export function listFoodIds(items: readonly MealItem[]): string[] {
  return items.map((item) => item.foodId);
}

export function getDayAt(days: readonly PlanDay[], dayIndex: number): PlanDay {
  const day = days[dayIndex];
  if (!day) throw new RangeError(`days has no element at dayIndex ${dayIndex}`);
  return day;
}

export function getMealAt(days: readonly PlanDay[], dayIndex: number, mealIndex: number): Meal {
  const meal = getDayAt(days, dayIndex).meals[mealIndex];
  if (!meal) throw new RangeError(`day ${dayIndex} has no meal at mealIndex ${mealIndex}`);
  return meal;
}

/** Returns `days` with `meal` in place of the meal that has its id. */
export function storeMeal(days: readonly PlanDay[], meal: Meal): PlanDay[] {
  return days.map((day) => replaceMeals(day, [meal]));
}
