import sumBy from 'lodash/sumBy';

import { calculateMacroKcal, subtractMacros, sumNutrients, type Portion } from '../foods/nutrients';
import { hasEatenItem, isMealPending } from '../intake/intake';
import { toMacros, type MacroTargets, type Meal, type PlanDay } from '../plan/planDay';
import type { Profile } from '../profile';
import { calculateMealTimes, splitMealTargets } from '../targets';
import { fitMealToTarget, type MealFit } from './fitMeal';
import { calculateTargetGap, getGapStatus, type GapStatus, type TargetGap } from './mealGap';
import { replaceMeals } from './mealLookup';
import { rebalanceTargets } from './rebalanceTargets';

const KCAL_TOLERANCE_RATIO = 0.05;

/** How a day ends if every pending item is eaten. */
export interface DayProjection extends Pick<TargetGap, 'kcal' | 'macros'> {
  /** The absolute difference of `kcal` and the day's target. */
  gapKcal: number;
  kcalStatus: GapStatus;
  /** Whether the calories and every macro are within their tolerance. */
  isOnTarget: boolean;
}

export interface DayRebalance {
  day: PlanDay;
  /** The meals whose grams change. If it is empty, there is no rebalance to offer. */
  mealFits: MealFit[];
  before: DayProjection;
  after: DayProjection;
}

function listProjectedPortions({ meals, offPlanEntries }: PlanDay): Portion[] {
  const items = meals.flatMap((meal) => meal.items.filter((item) => item.eaten || !meal.skipped));
  return [...items, ...offPlanEntries];
}

export function projectDay(day: PlanDay): DayProjection {
  const { kcal, macros, isOnTarget } = calculateTargetGap(listProjectedPortions(day), day);
  const kcalStatus = getGapStatus(kcal - day.kcal, day.kcal * KCAL_TOLERANCE_RATIO);
  return {
    kcal,
    macros,
    gapKcal: Math.abs(kcal - day.kcal),
    kcalStatus,
    isOnTarget: isOnTarget && kcalStatus === 'onTarget',
  };
}

function sumUnattributedKcal(day: PlanDay): number {
  return sumBy(day.offPlanEntries, (entry) => {
    const nutrients = sumNutrients([entry]);
    return Math.max(0, nutrients.kcal - calculateMacroKcal(nutrients));
  });
}

/**
 * Returns each meal's share of the day's targets. The stored targets may come from an earlier
 * rebalance, and a moved meal must not change which meal is the high-carb one.
 */
function calculatePlannedTargets(day: PlanDay, profile: Profile): MacroTargets[] {
  const scheduledTimes = calculateMealTimes(profile);
  const mealTimes =
    scheduledTimes.length === day.meals.length ? scheduledTimes : day.meals.map(({ time }) => time);
  return splitMealTargets({ profile, date: day.date, dayTargets: day, mealTimes });
}

function isMealAdjustable(meal: Meal): boolean {
  return isMealPending(meal) && !hasEatenItem(meal);
}

/**
 * Distributes what is left of the day's targets over the pending meals without an eaten item, by
 * changing their targets and grams. Meals are solved in order, so each absorbs the residual of
 * the earlier ones.
 */
export function rebalanceDay(day: PlanDay, profile: Profile): DayRebalance {
  const before = projectDay(day);
  const plannedTargets = calculatePlannedTargets(day, profile);
  const adjustableMeals = before.isOnTarget ? [] : day.meals.filter(isMealAdjustable);
  const unattributedKcal = sumUnattributedKcal(day);

  function getPlannedTargets(meal: Meal): MacroTargets {
    return plannedTargets[meal.index] ?? meal;
  }

  let rebalancedDay = day;
  const mealFits: MealFit[] = [];
  for (const [index, meal] of adjustableMeals.entries()) {
    const remainingMeals = adjustableMeals.slice(index);
    const fixedMeals = rebalancedDay.meals.filter((other) => !remainingMeals.includes(other));
    const fixedTotal = sumNutrients(listProjectedPortions({ ...day, meals: fixedMeals }));
    const targets = rebalanceTargets(
      getPlannedTargets(meal),
      remainingMeals.map(getPlannedTargets),
      { macros: subtractMacros(toMacros(day), fixedTotal), unattributedKcal },
    );
    const fit = fitMealToTarget({ ...meal, ...targets });
    if (fit.changes.length === 0) continue;
    mealFits.push(fit);
    rebalancedDay = replaceMeals(rebalancedDay, [fit.meal]);
  }
  return { day: rebalancedDay, mealFits, before, after: projectDay(rebalancedDay) };
}
