import type { PlanDay } from '../plan/planDay';
import { isMealPending, sumEatenNutrients } from './intake';

/** A food's own kcal differs from 4/4/9 by a few percent, so an exact match is not attainable. */
export const COMPLETED_DAY_TOLERANCE_SHARE = 0.05;

export interface CalorieBalance {
  status: 'under' | 'over' | 'onTarget';
  eatenKcal: number;
  /** The absolute difference of `eatenKcal` and the day's target. */
  gapKcal: number;
}

/** Compares what was eaten with the target. Only a day without a pending meal can be `onTarget`. */
export function calculateCalorieBalance(day: PlanDay): CalorieBalance {
  const eatenKcal = Math.round(sumEatenNutrients(day).kcal);
  const gapKcal = Math.abs(day.kcal - eatenKcal);
  const isCompleted = !day.meals.some(isMealPending);
  if (isCompleted && gapKcal <= COMPLETED_DAY_TOLERANCE_SHARE * day.kcal) {
    return { status: 'onTarget', eatenKcal, gapKcal };
  }
  return { status: eatenKcal > day.kcal ? 'over' : 'under', eatenKcal, gapKcal };
}
