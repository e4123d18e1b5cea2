import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import minBy from 'lodash/minBy';
import takeRightWhile from 'lodash/takeRightWhile';

import { getMealInstant, type Meal, type PlanDay } from '../plan/planDay';
import { isMealEaten, isMealPending } from './intake';

/** How long after its time a meal is still due, not overdue. */
const GRACE_PERIOD_MINUTES = 15;

export interface NextMeal {
  meal: Meal;
  status: 'upcoming' | 'due' | 'overdue';
  /** Negative after the meal's time. */
  minutesUntilDue: number;
  /** The number of pending meals that precede `meal`. */
  earlierPendingCount: number;
}

function getStatus(minutesUntilDue: number): NextMeal['status'] {
  if (minutesUntilDue > 0) return 'upcoming';
  return minutesUntilDue < -GRACE_PERIOD_MINUTES ? 'overdue' : 'due';
}

/**
 * Returns the pending meal nearest to `now`, preferring those after the last eaten one, so that a
 * missed breakfast does not hide dinner. Returns null if no meal is pending.
 */
export function findNextMeal(day: PlanDay, now: Date): NextMeal | null {
  const pendingMeals = day.meals.filter(isMealPending);
  const laterMeals = takeRightWhile(day.meals, (meal) => !isMealEaten(meal)).filter(isMealPending);
  const candidates = (laterMeals.length > 0 ? laterMeals : pendingMeals).map((meal) => {
    const minutesUntilDue = differenceInMinutes(getMealInstant(meal), now);
    return {
      meal,
      minutesUntilDue,
      status: getStatus(minutesUntilDue),
      earlierPendingCount: pendingMeals.indexOf(meal),
    };
  });
  return minBy(candidates, ({ minutesUntilDue }) => Math.abs(minutesUntilDue)) ?? null;
}
