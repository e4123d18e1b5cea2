import sumBy from 'lodash/sumBy';

import { calculateMacroKcal, subtractMacros, sumNutrients } from '../foods/nutrients';
import { hasEatenItem, isMealPending } from '../intake/intake';
import { toMacros, type MacroTargets, type Meal, type PlanDay } from '../plan/planDay';
import type { Profile } from '../profile';
import { calculateMealTimes, splitMealTargets } from '../targets';
import { projectDay, sumProjectedNutrients, type DayGap } from './dayGap';
import { fitMealToTarget, type MealFit } from './fitMeal';
import { replaceMeals } from './mealLookup';
import { rebalanceTargets } from './rebalanceTargets';

export interface DayRebalance {
  day: PlanDay;
  /** The meals whose grams change. If it is empty, there is no rebalance to offer. */
  mealFits: MealFit[];
  before: DayGap;
  after: DayGap;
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
