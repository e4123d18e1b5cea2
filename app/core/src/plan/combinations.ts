import { DISHES, type Dish } from '../foods';
import type { Candidate } from './candidates';

function filterDishes(dishes: readonly Dish[], { selection }: Candidate): Dish[] {
  return selection.dishes.filter((dish) => dishes.includes(dish));
}

/** Returns the dishes that `candidates` share, ignoring one that shares none with those before it. */
export function findSharedDishes(candidates: readonly Candidate[]): readonly Dish[] {
  return candidates.reduce<readonly Dish[]>((dishes, candidate) => {
    const sharedDishes = filterDishes(dishes, candidate);
    return sharedDishes.length > 0 ? sharedDishes : dishes;
  }, DISHES);
}

/**
 * Yields each way to take one candidate from every list such that all share one of `dishes`.
 * The last list varies fastest.
 */
export function* listCombinations(
  candidateLists: readonly Candidate[][],
  dishes: readonly Dish[],
  chosen: Candidate[] = [],
): Generator<Candidate[]> {
  const candidates = candidateLists[chosen.length];
  if (!candidates) {
    yield chosen;
    return;
  }
  for (const candidate of candidates) {
    const sharedDishes = filterDishes(dishes, candidate);
    if (sharedDishes.length > 0) {
      yield* listCombinations(candidateLists, sharedDishes, [...chosen, candidate]);
    }
  }
}
