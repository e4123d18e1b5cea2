import differenceBy from 'lodash/differenceBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { FOOD_GROUPS, isFoodAllowed, type Food } from '../foods';
import { findReplacedItem, type MealSlot } from '../meals/presetGrams';
import { rankStaples, type StapleRankingOptions } from '../meals/rankStaples';
import { isPreferredState, isSameFood } from '../meals/stapleStates';
import {
  getStateIndependentKey,
  matchesFilters,
  STAPLES_BY_POPULARITY,
  type FoodFilters,
} from './foodLists';

/** For a meal, the best fit has to stay on the first screen. */
const RECENT_FOOD_COUNT = { meal: 3, offPlan: 10 };

/** The foods that the user has marked, picked or created. */
export interface FoodLibrary<CustomFood extends Food = Food> {
  favorites: readonly Food[];
  /** The most recently used first. */
  recents: readonly Food[];
  customFoods: readonly CustomFood[];
}

export interface SuggestionOptions extends FoodFilters, StapleRankingOptions {
  /** Null for a food eaten off plan. */
  slot: MealSlot | null;
}

export interface SuggestionSection {
  kind: keyof FoodLibrary | 'bestFit' | 'common';
  foods: readonly Food[];
}

function listStaples(options: SuggestionOptions): Food[] {
  const { slot, preferredFoodIds } = options;
  if (slot) return rankStaples(slot, options).map(({ food }) => food);
  return sortBy(
    STAPLES_BY_POPULARITY.filter((staple) => isPreferredState(staple, preferredFoodIds)),
    ({ group }) => FOOD_GROUPS.indexOf(group),
  );
}

/**
 * Returns the non-empty sections to show before a search. They obey the filters and the food
 * preferences, omit the food being replaced, and list each food once.
 */
export function listSuggestions(
  library: FoodLibrary,
  options: SuggestionOptions,
): SuggestionSection[] {
  const { slot, foodPreferences } = options;
  const replacedItem = slot && findReplacedItem(slot);
  const sections: SuggestionSection[] = [];

  function isSuggestible(food: Food): boolean {
    if (replacedItem && isSameFood(food.id, replacedItem.foodId)) return false;
    return matchesFilters(food, options) && isFoodAllowed(food.id, foodPreferences);
  }

  function addSection(
    kind: SuggestionSection['kind'],
    candidates: readonly Food[],
    maxCount = Infinity,
  ): void {
    const foods = differenceBy(
      uniqBy(candidates.filter(isSuggestible), getStateIndependentKey),
      sections.flatMap((section) => section.foods),
      getStateIndependentKey,
    );
    if (foods.length > 0) sections.push({ kind, foods: foods.slice(0, maxCount) });
  }

  addSection('favorites', library.favorites);
  addSection('recents', library.recents, slot ? RECENT_FOOD_COUNT.meal : RECENT_FOOD_COUNT.offPlan);
  addSection('customFoods', library.customFoods);
  addSection(slot ? 'bestFit' : 'common', listStaples(options));
  return sections;
}
