import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { LocalDate } from '../calendar';
import {
  convertToCounterpartGrams,
  findCounterpart,
  findStaple,
  isFoodAllowed,
  STAPLES,
  type FoodGroup,
  type MealType,
  type Staple,
  type StapleSelection,
} from '../foods';
import type { FoodPreferences, NumberRange } from '../profile';
import { hashText } from './hashText';
import type { FoodSnapshot } from './mealItems';
import type { MealItem } from './planDay';

/** With fewer regular foods of a group than this, a meal type also gets its fallback foods. */
const MIN_REGULAR_FOOD_COUNT = 4;

/** A food whose grams are yet to be solved. */
export interface Ingredient {
  food: FoodSnapshot;
  origin: MealItem['origin'];
  portionRange: NumberRange;
}

/** A staple that the generator may select, in the state in which the user weighs it. */
export interface Candidate extends Ingredient {
  /** The id of the state that has `selection`, so both states of a food have the same key. */
  key: string;
  food: Staple;
  selection: StapleSelection;
}

export type CandidatesByGroup = Record<FoodGroup, Candidate[]>;

/** The candidates that the preferences allow, each list in the week's seeded order. */
export interface CandidatePool {
  foodPreferences: FoodPreferences;
  preferredFoodIds: readonly string[];
  all: CandidatesByGroup;
  byMealType: Record<MealType, CandidatesByGroup>;
}

/** Returns the counterpart of `foodId` if the user weighs the food in that state. */
export function findPreferredCounterpart(
  foodId: string,
  preferredFoodIds: readonly string[],
): Staple | undefined {
  const counterpart = findCounterpart(foodId);
  return counterpart && preferredFoodIds.includes(counterpart.id) ? counterpart : undefined;
}

/** Returns the candidate for either state of a selectable staple. */
function findCandidate(
  foodId: string,
  preferredFoodIds: readonly string[] = [],
): Candidate | undefined {
  const food = findPreferredCounterpart(foodId, preferredFoodIds) ?? findStaple(foodId);
  const selectable = food?.selection ? food : food && findCounterpart(food.id);
  if (!food || !selectable?.selection) return undefined;

  const { id: key, selection } = selectable;
  const { min, max } = selection.portionRange;
  const portionRange =
    food === selectable
      ? selection.portionRange
      : { min: convertToCounterpartGrams(key, min), max: convertToCounterpartGrams(key, max) };
  return { key, food, selection, portionRange, origin: 'generated' };
}

/** Returns the candidate of each of `items` that has one. */
export function listItemCandidates(
  items: readonly MealItem[],
  preferredFoodIds: readonly string[] = [],
): Candidate[] {
  return compact(items.map((item) => findCandidate(item.foodId, preferredFoodIds)));
}

function mapGroups(listCandidates: (group: FoodGroup) => Candidate[]): CandidatesByGroup {
  return {
    protein: listCandidates('protein'),
    carb: listCandidates('carb'),
    fat: listCandidates('fat'),
  };
}

function filterByMealType(candidates: CandidatesByGroup, mealType: MealType): CandidatesByGroup {
  return mapGroups((group) => {
    const suitable = candidates[group].filter(({ selection }) =>
      selection.mealTypes.includes(mealType),
    );
    const regular = suitable.filter(
      ({ selection }) => !selection.fallbackMealTypes.includes(mealType),
    );
    return regular.length >= MIN_REGULAR_FOOD_COUNT ? regular : suitable;
  });
}

export function createCandidatePool(
  foodPreferences: FoodPreferences,
  weekStartDate: LocalDate,
  preferredFoodIds: readonly string[] = [],
): CandidatePool {
  const allowedStaples = STAPLES.filter(
    ({ id, selection }) => selection && isFoodAllowed(id, foodPreferences),
  );
  // Sorting by an exponential variate with rate `weight` is a weighted shuffle.
  const shuffled = sortBy(
    compact(allowedStaples.map(({ id }) => findCandidate(id, preferredFoodIds))),
    ({ key, selection }) => -Math.log(hashText(weekStartDate + key)) / selection.weight,
  );
  const all = mapGroups((group) => shuffled.filter(({ food }) => food.group === group));
  return {
    foodPreferences,
    preferredFoodIds,
    all,
    byMealType: {
      breakfast: filterByMealType(all, 'breakfast'),
      main: filterByMealType(all, 'main'),
      snack: filterByMealType(all, 'snack'),
    },
  };
}
