import clamp from 'lodash/clamp';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';

import {
  classifyFood,
  findStaple,
  FOOD_GROUPS,
  subtractMacros,
  sumNutrients,
  type FoodGroup,
  type Macros,
} from '../foods';
import { calculateMissingMacros } from '../meals/mealGap';
import { MAX_PROPOSED_GRAMS } from '../meals/presetGrams';
import {
  findPreferredCounterpart,
  listItemCandidates,
  type Candidate,
  type CandidatePool,
  type Ingredient,
} from './candidates';
import { toMacros, type Meal, type MealItem } from './planDay';
import { GRAMS_STEP, ZERO_MACROS } from './solvePortions';

const MAX_RESIDUAL_G = 3;

export interface MealDraftInput {
  meal: Meal;
  /** The meals of the same day. The element at `meal.index` is ignored. */
  dayMeals: readonly Meal[];
  pool: CandidatePool;
  /** Whether every item of `meal` keeps its grams, so that only its empty groups are filled. */
  isFrozen?: boolean;
}

/** A meal divided into what the user has decided and what the generator has to decide. */
export interface MealDraft extends Omit<MealDraftInput, 'isFrozen'> {
  /** Items that keep their food and their grams. */
  fixedItems: MealItem[];
  /** Swapped foods, whose grams are solved again. */
  swaps: Ingredient[];
  /** The groups for which the generator selects a food. */
  openGroups: FoodGroup[];
  /** The generator's earlier choices for `openGroups`. */
  storedCandidates: Candidate[];
  /** The foods of the other groups, with which the selection has to share a dish. */
  pairedCandidates: Candidate[];
  /** The meal's targets minus `fixedItems`. */
  target: Macros;
  /** What the earlier meals of the day left missing; negative for an excess. */
  residual: Macros;
}

function calculateResidual(earlierMeals: readonly Meal[]): Macros {
  const residual = { ...ZERO_MACROS };
  for (const meal of earlierMeals) {
    const missing = calculateMissingMacros(meal, null);
    for (const macro of FOOD_GROUPS) {
      residual[macro] = clamp(residual[macro] + missing[macro], -MAX_RESIDUAL_G, MAX_RESIDUAL_G);
    }
  }
  return residual;
}

/** Returns false for a food that solving would inflate, such as broccoli or a diet soda. */
function canSupplyMacro({ foodId, group, per100g }: MealItem, meal: Meal): boolean {
  const maxMacroG = (per100g[group] * MAX_PROPOSED_GRAMS) / 100;
  return maxMacroG > toMacros(meal)[group] && findStaple(foodId)?.category !== 'vegetable';
}

/** Returns, for each group, the swapped item that supplies the most of the group's macro. */
function listSolvableSwaps(swappedItems: readonly MealItem[], meal: Meal): MealItem[] {
  return compact(
    FOOD_GROUPS.map((group) =>
      maxBy(
        swappedItems.filter((item) => item.group === group && canSupplyMacro(item, meal)),
        (item) => item.per100g[group] * item.grams,
      ),
    ),
  );
}

function toSwapIngredient(item: MealItem, { preferredFoodIds }: CandidatePool): Ingredient {
  return {
    food: findPreferredCounterpart(item.foodId, preferredFoodIds) ?? { ...item, id: item.foodId },
    origin: 'swapped',
    portionRange: { min: GRAMS_STEP, max: MAX_PROPOSED_GRAMS },
  };
}

export function createMealDraft({ meal, dayMeals, pool, isFrozen }: MealDraftInput): MealDraft {
  const lockedItems = meal.items.filter(
    (item) => isFrozen || item.eaten || item.origin === 'added',
  );
  const editableItems = meal.items.filter((item) => !lockedItems.includes(item));
  const swappedItems = editableItems.filter(
    (item) => item.origin === 'swapped' && classifyFood(item.per100g) === item.group,
  );
  const solvableSwaps = listSolvableSwaps(swappedItems, meal);
  const keptItems = [...lockedItems, ...swappedItems];
  const fixedItems = keptItems.filter((item) => !solvableSwaps.includes(item));

  // An addition is a side dish: it neither fills its group nor decides the dish.
  const pairedItems = keptItems.filter((item) => item.origin !== 'added');
  const openGroups = FOOD_GROUPS.filter(
    (group) =>
      pool.all[group].length > 0 &&
      !meal.removedGroups.includes(group) &&
      !pairedItems.some((item) => item.group === group),
  );
  const storedItems = openGroups.map((group) =>
    editableItems.find((item) => item.origin === 'generated' && item.group === group),
  );

  return {
    meal,
    dayMeals,
    pool,
    fixedItems,
    swaps: solvableSwaps.map((item) => toSwapIngredient(item, pool)),
    openGroups,
    storedCandidates: listItemCandidates(compact(storedItems), pool.preferredFoodIds),
    pairedCandidates: listItemCandidates(pairedItems),
    target: subtractMacros(toMacros(meal), sumNutrients(fixedItems)),
    residual: calculateResidual(dayMeals.slice(0, meal.index)),
  };
}
