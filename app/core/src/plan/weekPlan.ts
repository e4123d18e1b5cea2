import sortBy from 'lodash/sortBy';

import { DAYS_PER_WEEK, getWeekdayIndex, listDates, type LocalDate } from '../calendar';
import { isFoodAllowed } from '../foods';
import { hasEatenItem } from '../intake/intake';
import { DIETS, type DayType, type FoodPreferences, type Profile } from '../profile';
import { createCandidatePool, listItemCandidates, type CandidatePool } from './candidates';
import { DAILY_PROTEIN_ID } from './dayRules';
import { removeExcludedItems } from './excludedItems';
import { createMealDraft } from './mealDraft';
import type { Meal, PlanDay } from './planDay';
import { scheduleDay } from './scheduleDay';
import { selectFoods } from './selectFoods';

/** Low days select first, because only their fat budget has room for eggs, salmon and beef. */
const SELECTION_ORDER: DayType[] = ['low', 'medium', 'high'];

export interface WeekPlanInput {
  profile: Profile;
  weightKg: number;
  /** A Monday. */
  weekStartDate: LocalDate;
  /** For staples with a counterpart, the ids of the states in which the user weighs them. */
  preferredFoodIds?: readonly string[];
}

export interface RegenerationInput extends WeekPlanInput {
  /** The profile before the edit that causes this regeneration, or else `profile`. */
  previousProfile: Profile;
  /** The current plan date. It precedes `weekStartDate` when next week is generated early. */
  today: LocalDate;
  /** The stored days of this week, in any order. */
  storedDays: readonly PlanDay[];
  /** The latest earlier stored week, whose swaps the days missing from `storedDays` inherit. */
  previousWeekDays: readonly PlanDay[];
}

/** Returns `usedKeys` with the allowed foods of `meal` moved or added to the end. */
function recordFoods(usedKeys: readonly string[], meal: Meal, pool: CandidatePool): string[] {
  const mealKeys = new Set(listItemCandidates(meal.items).map(({ key }) => key));
  const allowedKeys = [...mealKeys].filter((key) => isFoodAllowed(key, pool.foodPreferences));
  return usedKeys.filter((key) => !mealKeys.has(key)).concat(allowedKeys);
}

/** Returns whether the diet is less strict than before, or the daily protein is allowed again. */
function isDietRelaxed(previous: FoodPreferences, current: FoodPreferences): boolean {
  return (
    DIETS.indexOf(current.diet) < DIETS.indexOf(previous.diet) ||
    (isFoodAllowed(DAILY_PROTEIN_ID, current) && !isFoodAllowed(DAILY_PROTEIN_ID, previous))
  );
}

function clearSelection(day: PlanDay): PlanDay {
  const meals = day.meals.map((meal) =>
    hasEatenItem(meal)
      ? meal
      : { ...meal, items: meal.items.filter((item) => item.origin !== 'generated') },
  );
  return { ...day, meals };
}

/** Selects the foods and solves the grams of `scheduledDays`, and returns them in any order. */
function fillDays(
  scheduledDays: readonly PlanDay[],
  storedDays: readonly PlanDay[],
  pool: CandidatePool,
): PlanDay[] {
  let usedKeys: string[] = [];
  for (const meal of storedDays.flatMap((day) => day.meals)) {
    usedKeys = recordFoods(usedKeys, meal, pool);
  }

  return sortBy(scheduledDays, (day) => SELECTION_ORDER.indexOf(day.dayType)).map((day) => {
    const dayMeals = day.meals.map((meal) => removeExcludedItems(meal, pool.foodPreferences));
    for (const [index, meal] of dayMeals.entries()) {
      const isFrozen = hasEatenItem(meal);
      const hasLostItem = meal !== day.meals[index];
      if (isFrozen && !hasLostItem) continue;
      const filledMeal = selectFoods(createMealDraft({ meal, dayMeals, pool, isFrozen }), usedKeys);
      dayMeals[index] = filledMeal;
      usedKeys = recordFoods(usedKeys, filledMeal, pool);
    }
    return { ...day, meals: dayMeals };
  });
}

/**
 * Returns the seven days from `weekStartDate` for the current profile and weight. Stored days
 * before `today` are returned as the same objects. docs/meal-generation.md lists what the others
 * keep.
 */
export function regenerateWeekPlan(input: RegenerationInput): PlanDay[] {
  const { profile, previousProfile, weekStartDate, today, previousWeekDays, preferredFoodIds } =
    input;
  const dates = listDates(weekStartDate, DAYS_PER_WEEK);
  const storedDays = dates.flatMap(
    (date) => input.storedDays.find((day) => day.date === date) ?? [],
  );
  const pastDays = storedDays.filter((day) => day.date < today);
  const scheduledDays = dates
    .filter((date) => !pastDays.some((day) => day.date === date))
    .map((date) => {
      const weekdayIndex = getWeekdayIndex(date);
      const storedDay = storedDays.find((day) => day.date === date);
      const previousWeekDay = previousWeekDays.find(
        (day) => getWeekdayIndex(day.date) === weekdayIndex,
      );
      return scheduleDay({ ...input, date, storedDay, previousWeekDay });
    });

  const pool = createCandidatePool(profile.foodPreferences, weekStartDate, preferredFoodIds);
  const filledDays = isDietRelaxed(previousProfile.foodPreferences, profile.foodPreferences)
    ? fillDays(scheduledDays.map(clearSelection), pastDays, pool)
    : fillDays(scheduledDays, storedDays, pool);
  return sortBy([...pastDays, ...filledDays], (day) => day.date);
}

/** Returns the seven days from `weekStartDate`. The same input gives the same plan. */
export function generateWeekPlan(input: WeekPlanInput): PlanDay[] {
  return regenerateWeekPlan({
    ...input,
    previousProfile: input.profile,
    today: input.weekStartDate,
    storedDays: [],
    previousWeekDays: [],
  });
}
