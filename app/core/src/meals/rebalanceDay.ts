import isEqual from 'lodash/isEqual';
import sumBy from 'lodash/sumBy';

import { FOOD_GROUPS } from '../foods/food';
import { calculateMacroKcal, subtractMacros, sumNutrients } from '../foods/nutrients';
import { hasEatenItem, isMealPending } from '../intake/intake';
import { findNextMeal } from '../intake/nextMeal';
import { toMacros, type MacroTargets, type Meal, type PlanDay } from '../plan/planDay';
import type { Profile } from '../profile';
import { splitMealTargets } from '../targets';
import { projectDay, sumProjectedNutrients, type DayGap } from './dayGap';
import { fitMealToTarget, type MealFit } from './fitMeal';
import { MACRO_TOLERANCE_G } from './mealGap';
import { replaceMeals } from './mealLookup';
import { setMealSkipped } from './mealSchedule';
import { rebalanceTargets } from './rebalanceTargets';

export interface DayRebalance {
  day: PlanDay;
  /** The meals whose grams change. */
  mealFits: MealFit[];
  before: DayGap;
  after: DayGap;
}

export interface RebalanceOffer extends DayRebalance {
  /** The number of pending meals before the next one. They stay unchanged and count as eaten. */
  earlierPendingCount: number;
}

function sumUnattributedKcal(day: PlanDay): number {
  return sumBy(day.offPlanEntries, (entry) => {
    const nutrients = sumNutrients([entry]);
    return Math.max(0, nutrients.kcal - calculateMacroKcal(nutrients));
  });
}

/** Returns each meal's share of the day's targets. The stored ones may come from a rebalance. */
function calculatePlannedTargets(day: PlanDay, profile: Profile): MacroTargets[] {
  const mealTimes = day.meals.map(({ time }) => time);
  return splitMealTargets({ profile, date: day.date, dayTargets: day, mealTimes });
}

function isMealAdjustable(meal: Meal): boolean {
  return isMealPending(meal) && !hasEatenItem(meal);
}

/**
 * Distributes what is left of the day's targets over the pending meals without an eaten item, by
 * changing their targets and grams. Meals are solved in order, so each absorbs the residual of
 * the earlier ones. Meals before `firstMealIndex` stay unchanged.
 */
export function rebalanceDay(day: PlanDay, profile: Profile, firstMealIndex = 0): DayRebalance {
  const before = projectDay(day);
  const plannedTargets = calculatePlannedTargets(day, profile);
  const adjustableMeals = before.isOnTarget
    ? []
    : day.meals.slice(firstMealIndex).filter(isMealAdjustable);
  const unattributedKcal = sumUnattributedKcal(day);

  function getPlannedTargets(meal: Meal): MacroTargets {
    return plannedTargets[meal.index] ?? meal;
  }

  let rebalancedDay = day;
  const mealFits: MealFit[] = [];
  for (const [index, meal] of adjustableMeals.entries()) {
    const remainingMeals = adjustableMeals.slice(index);
    const fixedMeals = rebalancedDay.meals.filter((other) => !remainingMeals.includes(other));
    const fixedTotal = sumProjectedNutrients({ ...day, meals: fixedMeals });
    const targets = rebalanceTargets(
      getPlannedTargets(meal),
      remainingMeals.map(getPlannedTargets),
      { macros: subtractMacros(toMacros(day), fixedTotal), unattributedKcal },
    );
    // A later rebalance can restore a reduced item, but not a removed one.
    const fit = fitMealToTarget({ ...meal, ...targets }, { keepsEveryItem: true });
    if (fit.changes.length === 0) continue;
    mealFits.push(fit);
    rebalancedDay = replaceMeals(rebalancedDay, [fit.meal]);
  }
  return { day: rebalancedDay, mealFits, before, after: projectDay(rebalancedDay) };
}

/** Returns whether `day` has an off-plan entry, a skipped meal or a meal with rebalanced targets. */
function hasPlanDeviation(day: PlanDay, profile: Profile): boolean {
  if (day.offPlanEntries.length > 0 || day.meals.some((meal) => meal.skipped)) return true;
  const plannedMacros = calculatePlannedTargets(day, profile).map(toMacros);
  return day.meals
    .filter(isMealAdjustable)
    .some((meal) => !isEqual(toMacros(meal), plannedMacros[meal.index]));
}

/** A change within the tolerance is rounding noise, which a repeated rebalance also produces. */
function isChangeSignificant({ before, after }: DayRebalance): boolean {
  return FOOD_GROUPS.some(
    (macro) =>
      Math.abs(after.macros[macro].totalG - before.macros[macro].totalG) > MACRO_TOLERANCE_G,
  );
}

/**
 * Returns the rebalance of the meals from the next one at `now` onward. Returns null if `day`
 * follows its plan, is on target, or cannot get closer to it.
 */
export function findRebalanceOffer(
  day: PlanDay,
  profile: Profile,
  now: Date,
): RebalanceOffer | null {
  if (!hasPlanDeviation(day, profile)) return null;
  // Skips are ignored here, so that undoing one rebalances the same meals as the skip did.
  const unskippedMeals = day.meals.map((meal) => setMealSkipped(meal, false));
  const nextMeal = findNextMeal({ ...day, meals: unskippedMeals }, now)?.meal;
  if (!nextMeal) return null;

  const rebalance = rebalanceDay(day, profile, nextMeal.index);
  const earlierPendingCount = day.meals.slice(0, nextMeal.index).filter(isMealPending).length;
  return isChangeSignificant(rebalance) ? { ...rebalance, earlierPendingCount } : null;
}
