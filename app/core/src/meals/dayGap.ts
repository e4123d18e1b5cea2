import { sumNutrients, type Nutrients } from '../foods';
import { COMPLETED_DAY_TOLERANCE_SHARE } from '../intake/calorieBalance';
import type { PlanDay } from '../plan/planDay';
import { calculateTargetGap, getGapStatus, type GapStatus, type TargetGap } from './mealGap';

export interface DayGap extends Pick<TargetGap, 'kcal' | 'macros'> {
  /** The absolute difference of `kcal` and the day's target. */
  gapKcal: number;
  kcalStatus: GapStatus;
  /** Whether the calories and every macro are within their tolerance. */
  isOnTarget: boolean;
}

/** Totals everything except the uneaten items of skipped meals. */
export function sumProjectedNutrients({ meals, offPlanEntries }: PlanDay): Nutrients {
  const items = meals.flatMap((meal) => meal.items.filter((item) => item.eaten || !meal.skipped));
  return sumNutrients([...items, ...offPlanEntries]);
}

/** Returns the gap at the end of `day` if every pending item is eaten. */
export function projectDay(day: PlanDay): DayGap {
  const { kcal, macros, isOnTarget } = calculateTargetGap(sumProjectedNutrients(day), day);
  const kcalStatus = getGapStatus(kcal - day.kcal, day.kcal * COMPLETED_DAY_TOLERANCE_SHARE);
  return {
    kcal,
    macros,
    gapKcal: Math.abs(kcal - day.kcal),
    kcalStatus,
    isOnTarget: isOnTarget && kcalStatus === 'onTarget',
  };
}
