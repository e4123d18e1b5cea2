import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { findStaple, STAPLES, type Food, type FoodGroup, type Staple } from '../foods';
import { findSelection } from '../meals/stapleStates';

export interface FoodFilters {
  /** Null includes every group. */
  group: FoodGroup | null;
  staplesOnly: boolean;
}

export const STAPLES_BY_POPULARITY: readonly Staple[] = sortBy(
  STAPLES,
  (staple) => -(findSelection(staple)?.weight ?? 0),
);

export function matchesFilters(food: Food, { group, staplesOnly }: FoodFilters): boolean {
  return (group === null || food.group === group) && (!staplesOnly || food.staple);
}

/** Returns a key that the two states of a staple share, and that no other food has. */
export function getStateIndependentKey({ id }: Pick<Food, 'id'>): string {
  const counterpartId = findStaple(id)?.counterpartId;
  return counterpartId && counterpartId < id ? counterpartId : id;
}

/** Returns `localFoods` in their order, followed by the `catalogFoods` that they do not include. */
export function appendCatalogFoods(
  localFoods: readonly Food[],
  catalogFoods: readonly Food[],
): Food[] {
  return uniqBy([...localFoods, ...catalogFoods], getStateIndependentKey);
}
