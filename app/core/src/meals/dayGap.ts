import { sumNutrients, type Nutrients } from '../foods';
import { isMealPending, sumEatenNutrients } from '../intake/intake';
import type { PlanDay } from '../plan/planDay';
import { calculateTargetGap, getGapStatus, type GapStatus, type TargetGap } from './mealGap';

const KCAL_TOLERANCE_RATIO = 0.05;

export interface DayGap extends Pick<TargetGap, 'kcal' | 'macros'> {
  /** The absolute difference of `kcal` and the day's target. */
  gapKcal: number;
  kcalStatus: GapStatus;
  /** Whether the calories and every macro are within their tolerance. */
  isOnTarget: boolean;
}

function calculateDayGap(total: Nutrients, day: PlanDay, toleranceRatio: number): DayGap {
  const { kcal, macros, isOnTarget } = calculateTargetGap(total, day);
  const kcalStatus = getGapStatus(kcal - day.kcal, day.kcal * toleranceRatio);
  return {
    kcal,
    macros,
    gapKcal: Math.abs(kcal - day.kcal),
    kcalStatus,
    isOnTarget: isOnTarget && kcalStatus === 'onTarget',
  };
}

/** Compares what has been eaten with the targets. The kcal tolerance applies to a completed day. */
export function calculateEatenGap(day: PlanDay): DayGap {
  const toleranceRatio = day.meals.some(isMealPending) ? 0 : KCAL_TOLERANCE_RATIO;
  return calculateDayGap(sumEatenNutrients(day), day, toleranceRatio);
}

/** Totals everything except the uneaten items of skipped meals. */
export function sumProjectedNutrients({ meals, offPlanEntries }: PlanDay): Nutrients {
  const items = meals.flatMap((meal) => meal.items.filter((item) => item.eaten || !meal.skipped));
  return sumNutrients([...items, ...offPlanEntries]);
}

/** Returns the gap at the end of `day` if every pending item is eaten. */
export function projectDay(day: PlanDay): DayGap {
  return calculateDayGap(sumProjectedNutrients(day), day, KCAL_TOLERANCE_RATIO);
}
