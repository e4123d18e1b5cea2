import {
  calculateMacroKcal,
  FOOD_GROUPS,
  sumNutrients,
  type FoodGroup,
  type Macros,
  type Portion,
} from '../foods';
import { MACRO_TOLERANCE_G } from '../meals/mealGap';
import type { NumberRange } from '../profile';
import type { Candidate, Ingredient } from './candidates';
import type { MealDraft } from './mealDraft';
import { createMealItem } from './mealItems';
import { GRAMS_RANGE, toMacros, type Meal, type MealItem } from './planDay';
import { roundGrams, solvePortions } from './solvePortions';

const MATCH_TOLERANCE_G: Macros = { protein: 2, carb: 3, fat: 2 };

/** The largest meal to which a portion range applies unscaled. */
const ORDINARY_MEAL = { kcal: 700, proteinG: 55 };

export interface MealSolution {
  portions: (Portion & { ingredient: Ingredient })[];
  /** The Euclidean distance from the target plus the residual. */
  distanceG: number;
  /** Whether each macro is within `MACRO_TOLERANCE_G`, both with and without the residual. */
  isOnTarget: boolean;
  /** Whether it is also within `MATCH_TOLERANCE_G` with the residual, which ends a search. */
  isMatch: boolean;
}

function calculatePortionScale(meal: Meal): number {
  const kcal = calculateMacroKcal(toMacros(meal));
  return Math.max(1, kcal / ORDINARY_MEAL.kcal, meal.proteinG / ORDINARY_MEAL.proteinG);
}

/** Solves the rounded grams of the swaps of `draft` together with `candidates`. */
export function solveMeal(draft: MealDraft, candidates: readonly Candidate[]): MealSolution {
  const { target, residual } = draft;
  const ingredients = draft.swaps.concat(candidates);
  const portionScale = calculatePortionScale(draft.meal);
  const foods: Partial<Record<FoodGroup, Macros>> = {};
  const gramRanges: Partial<Record<FoodGroup, NumberRange>> = {};
  for (const { food, portionRange } of ingredients) {
    const max = Math.min(GRAMS_RANGE.max, portionRange.max * portionScale);
    foods[food.group] = food.per100g;
    gramRanges[food.group] = { min: portionRange.min, max };
  }

  const carriedTarget = {
    protein: target.protein + residual.protein,
    carb: target.carb + residual.carb,
    fat: target.fat + residual.fat,
  };
  const grams = solvePortions(foods, carriedTarget, gramRanges);
  const portions = ingredients.map((ingredient) => ({
    ingredient,
    per100g: ingredient.food.per100g,
    grams: roundGrams(grams[ingredient.food.group]),
  }));

  const total = sumNutrients(portions);
  let squaredDistance = 0;
  let isOnTarget = true;
  let isClose = true;
  for (const macro of FOOD_GROUPS) {
    // No choice of foods makes up for a group that has nothing to solve.
    if (!foods[macro] && total[macro] < target[macro]) continue;
    const carriedGapG = Math.abs(total[macro] - carriedTarget[macro]);
    squaredDistance += carriedGapG ** 2;
    isOnTarget &&=
      Math.max(carriedGapG, Math.abs(total[macro] - target[macro])) <= MACRO_TOLERANCE_G;
    isClose &&= carriedGapG <= MATCH_TOLERANCE_G[macro];
  }
  return {
    portions,
    distanceG: Math.sqrt(squaredDistance),
    isOnTarget,
    isMatch: isOnTarget && isClose,
  };
}

/** Returns the first of `combinations` that is a match, else the closest. */
export function findBestSolution(
  draft: MealDraft,
  combinations: Iterable<Candidate[]>,
): MealSolution | undefined {
  let best: MealSolution | undefined;
  for (const candidates of combinations) {
    const solution = solveMeal(draft, candidates);
    if (solution.isMatch) return solution;
    if (isImprovement(solution, best, 0)) best = solution;
  }
  return best;
}

/** Returns whether `solution` alone is on target or, failing that, is over `minGainG` closer. */
export function isImprovement(
  solution: MealSolution,
  best: MealSolution | undefined,
  minGainG: number,
): boolean {
  if (!best) return true;
  if (solution.isOnTarget !== best.isOnTarget) return solution.isOnTarget;
  return solution.distanceG < best.distanceG - minGainG;
}

/** Orders protein, carb and fat before additions. */
function getItemRank({ origin, group }: MealItem): number {
  return origin === 'added' ? FOOD_GROUPS.length : FOOD_GROUPS.indexOf(group);
}

export function applySolution({ meal, fixedItems }: MealDraft, { portions }: MealSolution): Meal {
  const items = [...fixedItems];
  for (const { ingredient, grams } of portions) {
    const { food, origin } = ingredient;
    items.push(createMealItem({ meal: { id: meal.id, items }, food, grams, origin }));
  }
  return { ...meal, items: items.sort((a, b) => getItemRank(a) - getItemRank(b)) };
}
