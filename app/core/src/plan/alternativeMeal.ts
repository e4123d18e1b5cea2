import sortBy from 'lodash/sortBy';

import { getWeekStartDate } from '../calendar';
import { getMeal } from '../meals/mealLookup';
import type { Profile } from '../profile';
import { createCandidatePool, listItemCandidates, type Candidate } from './candidates';
import { findSharedDishes, listCombinations } from './combinations';
import { createDayRules, getMealType } from './dayRules';
import { hashText } from './hashText';
import { createMealDraft } from './mealDraft';
import { applySolution, findBestSolution } from './mealSolution';
import type { Meal, PlanDay } from './planDay';

export interface AlternativeMealInput {
  profile: Profile;
  day: PlanDay;
  mealId: string;
  preferredFoodIds?: readonly string[];
}

function hashCombination(candidates: readonly Candidate[]): number {
  return hashText(
    candidates
      .map(({ key }) => key)
      .sort()
      .join(),
  );
}

/**
 * Returns the meal with other foods in place of its uneaten generated and swapped items, or null if
 * no other combination is on target. Eaten items, additions and removals stay.
 *
 * The combinations form a cycle in the order of their hashes, and each call advances from the
 * current one. Repeated calls therefore visit many meals without any stored history.
 */
export function generateAlternativeMeal(input: AlternativeMealInput): Meal | null {
  const { profile, day, mealId, preferredFoodIds } = input;
  const meal = getMeal(day, mealId);
  const keptItems = meal.items.filter((item) => item.eaten || item.origin === 'added');
  const pool = createCandidatePool(
    profile.foodPreferences,
    getWeekStartDate(day.date),
    preferredFoodIds,
  );
  const draft = createMealDraft({ meal: { ...meal, items: keptItems }, dayMeals: day.meals, pool });

  const { isRepetition } = createDayRules(meal, day.meals);
  const suitableCandidates = pool.byMealType[getMealType(meal, day.meals)];
  const candidateLists = draft.openGroups.map((group) =>
    suitableCandidates[group].filter((candidate) => !isRepetition(candidate)),
  );

  const currentCandidates = listItemCandidates(
    meal.items.filter((item) => !keptItems.includes(item)),
  );
  const currentHash = hashCombination(currentCandidates);
  const isCurrent = ({ key }: Candidate): boolean =>
    currentCandidates.some((current) => current.key === key);
  const combinations = [
    ...listCombinations(candidateLists, findSharedDishes(draft.pairedCandidates)),
  ];
  const orderedCombinations = sortBy(
    combinations.filter((candidates) => !candidates.every(isCurrent)),
    [
      (candidates) =>
        candidates.some((candidate) => candidate.food.group === 'protein' && isCurrent(candidate)),
      (candidates) => (hashCombination(candidates) - currentHash + 1) % 1,
    ],
  );

  const solution = findBestSolution(draft, orderedCombinations);
  return solution?.isOnTarget ? applySolution(draft, solution) : null;
}
