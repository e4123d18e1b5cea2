import {
  DAYS_PER_WEEK,
  getWeekStartDate,
  listDates,
  MEALS_PER_DAY_RANGE,
  QUICK_ADD_KCAL_RANGE,
  type FoodEntry,
  type Meal,
  type PlanDay,
} from '@macrocycle/core';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';

import type { UserData } from './userData';

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2099-12-31';

/** A quick add stores its totals as `per100g`, so no other food has a larger value. */
const MAX_NUTRIENT_AMOUNT = QUICK_ADD_KCAL_RANGE.max;

/** Returns the meal items and the off-plan entries of `days`. */
export function listFoodEntries(days: readonly PlanDay[]): FoodEntry[] {
  return days.flatMap((day) => [...day.meals.flatMap((meal) => meal.items), ...day.offPlanEntries]);
}

function isUniqueBy<Row>(rows: readonly Row[], getKey: (row: Row) => string): boolean {
  return new Set(rows.map(getKey)).size === rows.length;
}

function hasUniqueIds(rows: readonly { id: string }[]): boolean {
  return isUniqueBy(rows, ({ id }) => id);
}

function hasUniqueKeys(data: UserData): boolean {
  return (
    [data.weightEntries, data.insights, data.chatMessages, data.savedFoods].every(hasUniqueIds) &&
    data.weightEntries.every(({ id, date }) => id === date) &&
    data.insights.every(({ id, date, kind }) => id === `${date}-${kind}`) &&
    isUniqueBy(data.planWeeks, ({ startDate }) => startDate) &&
    isUniqueBy(data.checkIns, ({ date }) => date) &&
    isUniqueBy(data.foodUsages, ({ foodId }) => foodId) &&
    isUniqueBy(data.shoppingTicks, ({ weekStartDate, itemKey }) => `${weekStartDate}-${itemKey}`)
  );
}

function hasCompleteWeeks({ planWeeks, planDays }: UserData): boolean {
  const expectedDates = planWeeks.flatMap(({ startDate }) => listDates(startDate, DAYS_PER_WEEK));
  return (
    planWeeks.every(({ startDate }) => startDate === getWeekStartDate(startDate)) &&
    isEqual(planDays.map(({ date }) => date).sort(), expectedDates.sort())
  );
}

function hasConsistentItems({ id, items }: Meal): boolean {
  return hasUniqueIds(items) && items.every(({ mealId }) => mealId === id);
}

function isDayConsistent({ date, meals, offPlanEntries }: PlanDay): boolean {
  return (
    meals.length > 0 &&
    meals.length <= MEALS_PER_DAY_RANGE.max &&
    meals.every(
      (meal, index) => meal.date === date && meal.index === index && meal.id === `${date}-${index}`,
    ) &&
    meals.every(hasConsistentItems) &&
    hasUniqueIds(offPlanEntries)
  );
}

/** The forecast iterates over the days between two dates, and `addDays` needs a four-digit year. */
function hasDatesInRange({ profile, ...data }: UserData): boolean {
  const dates = compact([
    profile.birthDate,
    profile.createdAt,
    profile.dietStartDate,
    profile.targetDate,
    profile.bodyFatDate,
    ...profile.dietBreakStartDates,
    ...profile.dietResumeDates,
    ...[...data.planDays, ...data.insights, ...data.checkIns].map(({ date }) => date),
  ]);
  return (
    dates.every((date) => date >= MIN_DATE && date <= MAX_DATE) &&
    // saveWeightEntry accepts any past date.
    data.weightEntries.every(({ date }) => date <= MAX_DATE)
  );
}

/** An unbounded amount can overflow a total, which gives a chart NaN coordinates. */
function hasNutrientsInRange({ planDays, savedFoods }: UserData): boolean {
  return [...listFoodEntries(planDays), ...savedFoods].every(
    ({ per100g }) => Math.max(...Object.values(per100g)) <= MAX_NUTRIENT_AMOUNT,
  );
}

/** Returns whether `data` has the invariants that actions maintain and record schemas omit. */
export function isUserDataConsistent(data: UserData): boolean {
  return (
    hasDatesInRange(data) &&
    hasNutrientsInRange(data) &&
    hasUniqueKeys(data) &&
    hasCompleteWeeks(data) &&
    data.planDays.every(isDayConsistent)
  );
}
