import isEqual from 'lodash/isEqual';

import type { LocalDate } from '../calendar';
import { hasEatenItem } from '../intake/intake';
import type { Profile } from '../profile';
import { calculateDayTargets, calculateMealTimes, splitMealTargets } from '../targets';
import { createMealItem } from './mealItems';
import type { Meal, MealItem, PlanDay } from './planDay';

interface ScheduleDayInput {
  profile: Profile;
  previousProfile: Profile;
  weightKg: number;
  date: LocalDate;
  today: LocalDate;
  storedDay: PlanDay | undefined;
  /** The same weekday of the week before. */
  previousWeekDay: PlanDay | undefined;
}

type MealTime = Pick<Meal, 'time' | 'isAfterMidnight'>;

/** A new schedule replaces the stored times, moved ones included, unless an item is eaten. */
function listMealTimes({ profile, previousProfile, storedDay }: ScheduleDayInput): MealTime[] {
  const scheduledTimes = calculateMealTimes(profile);
  const keepsStoredTimes =
    storedDay &&
    (storedDay.meals.some(hasEatenItem) ||
      isEqual(scheduledTimes, calculateMealTimes(previousProfile)));
  return keepsStoredTimes
    ? storedDay.meals
    : scheduledTimes.map((time) => ({ time, isAfterMidnight: time < profile.wakeTime }));
}

function inheritSwaps(mealId: string, previousMeal: Meal | undefined): MealItem[] {
  const items: MealItem[] = [];
  for (const item of previousMeal?.items ?? []) {
    if (item.origin !== 'swapped') continue;
    const { grams, origin } = item;
    const food = { ...item, id: item.foodId };
    items.push(createMealItem({ meal: { id: mealId, items }, food, grams, origin }));
  }
  return items;
}

/**
 * Returns a day with its targets and meal times. Its meals hold only the items that carry over from
 * `storedDay` or, for a new day, the swaps of `previousWeekDay`, with their grams not yet solved.
 */
export function scheduleDay(input: ScheduleDayInput): PlanDay {
  const { profile, weightKg, date, today, storedDay, previousWeekDay } = input;
  const dayTargets = calculateDayTargets({ profile, weightKg, date });
  const mealTimes = listMealTimes(input);
  const mealTargets = splitMealTargets({
    profile,
    date,
    dayTargets,
    mealTimes: mealTimes.map(({ time }) => time),
  });
  // The meal count decides which meals are snacks, so a new count needs a new selection.
  const keepsGeneratedItems = storedDay?.meals.length === mealTimes.length;

  const meals = mealTimes.map(({ time, isAfterMidnight }, index): Meal => {
    const storedMeal = storedDay?.meals[index];
    if (storedMeal && hasEatenItem(storedMeal)) return storedMeal;

    const targets = mealTargets[index];
    if (!targets) throw new RangeError(`mealTargets has no element at index ${index}`);
    const id = `${date}-${index}`;
    const storedItems = storedMeal?.items ?? [];
    return {
      id,
      date,
      index,
      time,
      isAfterMidnight,
      ...targets,
      skipped: storedMeal?.skipped ?? false,
      removedGroups: storedMeal?.removedGroups ?? [],
      items: storedDay
        ? storedItems.filter((item) => keepsGeneratedItems || item.origin !== 'generated')
        : inheritSwaps(id, previousWeekDay?.meals[index]),
    };
  });

  return {
    date,
    ...dayTargets,
    isBackfilled: date < today,
    meals,
    offPlanEntries: storedDay?.offPlanEntries ?? [],
  };
}
