import {
  addMinutes,
  countMinutesBetween,
  MINUTES_PER_DAY,
  toMinuteOfDay,
  type LocalTime,
  type SleepSchedule,
} from '../calendar';
import { hasEatenItem } from '../intake/intake';
import type { Meal, PlanDay } from '../plan/planDay';
import { getMeal, replaceMeals } from './mealLookup';

/** The minutes between a shifted meal and the meal that crossed it. */
const SHIFTED_MEAL_GAP_MINUTES = 60;

export type MoveMealResult =
  | { status: 'moved'; day: PlanDay; shiftedMeals: Meal[] }
  | { status: 'crossesEatenMeal' | 'shiftsMealOutOfDay'; blockingMeal: Meal };

/** Eaten items of a skipped meal still count as eaten. */
export function setMealSkipped(meal: Meal, skipped: boolean): Meal {
  return { ...meal, skipped };
}

/** Returns the midpoint of sleep as a minute of the day, or 0 if it precedes midnight. */
function getDayStartMinute({ wakeTime, sleepTime }: SleepSchedule): number {
  return Math.max(0, toMinuteOfDay(wakeTime) - countMinutesBetween(sleepTime, wakeTime) / 2);
}

/** Returns the minutes from the start of `meal.date` to the meal, 1,440 or more after midnight. */
function getMealMinute(meal: Meal): number {
  return toMinuteOfDay(meal.time) + (meal.isAfterMidnight ? MINUTES_PER_DAY : 0);
}

function setMealMinute(meal: Meal, minute: number): Meal {
  return { ...meal, time: addMinutes('00:00', minute), isAfterMidnight: minute >= MINUTES_PER_DAY };
}

/**
 * Moves a meal to `time`, which falls after midnight if it precedes the midpoint of sleep. Each
 * meal that it reaches or crosses shifts in the same direction, so `index` order stays time order.
 */
export function moveMeal(
  day: PlanDay,
  mealId: string,
  time: LocalTime,
  sleepSchedule: SleepSchedule,
): MoveMealResult {
  const meal = getMeal(day, mealId);
  const startMinute = getDayStartMinute(sleepSchedule);
  const movedMeal = { ...meal, time, isAfterMidnight: toMinuteOfDay(time) < startMinute };
  const direction = getMealMinute(movedMeal) < getMealMinute(meal) ? -1 : 1;
  const mealsAhead = day.meals.filter(({ index }) => (index - meal.index) * direction > 0);
  if (direction < 0) mealsAhead.reverse();

  const shiftedMeals: Meal[] = [];
  let minute = getMealMinute(movedMeal);
  for (const nextMeal of mealsAhead) {
    if ((getMealMinute(nextMeal) - minute) * direction > 0) break;
    if (hasEatenItem(nextMeal)) return { status: 'crossesEatenMeal', blockingMeal: nextMeal };
    minute += direction * SHIFTED_MEAL_GAP_MINUTES;
    if (minute < startMinute || minute >= startMinute + MINUTES_PER_DAY) {
      return { status: 'shiftsMealOutOfDay', blockingMeal: nextMeal };
    }
    shiftedMeals.push(setMealMinute(nextMeal, minute));
  }
  return { status: 'moved', day: replaceMeals(day, [movedMeal, ...shiftedMeals]), shiftedMeals };
}
