import { findCounterpart, type Staple, type StapleSelection } from '../foods';

/** Returns the selection data of `staple` in either of its states. */
export function findSelection(staple: Staple): StapleSelection | null {
  return staple.selection ?? findCounterpart(staple.id)?.selection ?? null;
}

/** Returns whether the ids are equal or are the two states of one staple. */
export function isSameFood(foodId: string, otherFoodId: string): boolean {
  return foodId === otherFoodId || findCounterpart(foodId)?.id === otherFoodId;
}

/**
 * Returns whether lists show `staple` in this state: the one in `preferredFoodIds`, else the one
 * that plans use, else cooked. It is true for exactly one of two counterparts.
 */
export function isPreferredState(staple: Staple, preferredFoodIds: readonly string[]): boolean {
  const counterpart = findCounterpart(staple.id);
  if (!counterpart) return true;
  const isListed = preferredFoodIds.includes(staple.id);
  if (isListed !== preferredFoodIds.includes(counterpart.id)) return isListed;
  if (staple.selection || counterpart.selection) return staple.selection !== null;
  return staple.preparationState === 'cooked';
}

/** Returns `preferredFoodIds` with `foodId` as the only state of its staple. */
export function setPreferredState(preferredFoodIds: readonly string[], foodId: string): string[] {
  return [...preferredFoodIds.filter((id) => !isSameFood(id, foodId)), foodId];
}
