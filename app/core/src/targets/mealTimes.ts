import { addMinutes, countMinutesBetween, type LocalTime, type SleepSchedule } from '../calendar';

const WAKE_TO_FIRST_MEAL_MINUTES = 30;
const LAST_MEAL_TO_SLEEP_MINUTES = 90;
const MIN_GAP_MINUTES = 120;
const MAX_GAP_MINUTES = 240;
const TIME_STEP_MINUTES = 5;

export interface MealSchedule extends SleepSchedule {
  mealsPerDay: number;
}

function countFirstMealToSleepMinutes({ wakeTime, sleepTime }: SleepSchedule): number {
  return countMinutesBetween(wakeTime, sleepTime) - WAKE_TO_FIRST_MEAL_MINUTES;
}

/** Returns the meal times in order: fewer than `mealsPerDay` if the minimum gaps do not fit. */
export function calculateMealTimes(schedule: MealSchedule): LocalTime[] {
  const availableMinutes = countFirstMealToSleepMinutes(schedule) - LAST_MEAL_TO_SLEEP_MINUTES;
  const maxMealCount = Math.floor(availableMinutes / MIN_GAP_MINUTES) + 1;
  const mealCount = Math.min(schedule.mealsPerDay, maxMealCount);
  const gapCount = Math.max(1, mealCount - 1);
  const spanMinutes = Math.min(availableMinutes, gapCount * MAX_GAP_MINUTES);

  return Array.from({ length: mealCount }, (_, index) => {
    const stepCount = Math.floor((index * spanMinutes) / (gapCount * TIME_STEP_MINUTES));
    const offsetMinutes = WAKE_TO_FIRST_MEAL_MINUTES + stepCount * TIME_STEP_MINUTES;
    return addMinutes(schedule.wakeTime, offsetMinutes);
  });
}

/**
 * Returns the smallest meal count whose last meal is at most 4 hours before `sleepTime`, or null
 * if `mealsPerDay` already covers the day.
 */
export function suggestMealCount(schedule: MealSchedule): number | null {
  const mealCount = Math.ceil(countFirstMealToSleepMinutes(schedule) / MAX_GAP_MINUTES);
  return mealCount > schedule.mealsPerDay ? mealCount : null;
}
