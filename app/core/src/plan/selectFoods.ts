import type { FoodGroup, MealType } from '../foods';
import { calculateMealGap } from '../meals/mealGap';
import type { Candidate } from './candidates';
import { findSharedDishes, listCombinations } from './combinations';
import { createDayRules, DAILY_PROTEIN_ID, getMealType, type DayRules } from './dayRules';
import type { MealDraft } from './mealDraft';
import {
  applySolution,
  findBestSolution,
  isImprovement,
  solveMeal,
  type MealSolution,
} from './mealSolution';
import type { Meal } from './planDay';

/** A week takes new foods of a group for variety until it has this many foods in total. */
const VARIETY_FOOD_COUNT: Record<FoodGroup, number> = { protein: 15, carb: 13, fat: 10 };

/**
 * It takes them for a closer match, or to avoid overusing a food, until it has this many. Beyond
 * that, only a meal that would miss its target adds one, which keeps a week to about 18 foods.
 */
const OPTIONAL_FOOD_COUNT = 17;

/** How many foods of each group a meal type rotates through. */
const ROTATION_SIZE: Record<MealType, Record<FoodGroup, number>> = {
  breakfast: { protein: 2, carb: 2, fat: 1 },
  main: { protein: 4, carb: 3, fat: 2 },
  snack: { protein: 2, carb: 2, fat: 2 },
};

/** A later stage that also misses the target has to be this much closer to be worth its cost. */
const MIN_STAGE_GAIN_G = 3;

/** The candidates for one open group of a meal. */
interface GroupOptions {
  group: FoodGroup;
  /** Foods that the week already has, least recently used first. */
  used: Candidate[];
  unused: Candidate[];
  /** Foods of the week that the day already has enough of. */
  overused: Candidate[];
  /** Foods that would break a repetition rule. */
  repeated: Candidate[];
}

function listGroupOptions(
  group: FoodGroup,
  candidates: readonly Candidate[],
  rules: DayRules,
  usedKeys: readonly string[],
): GroupOptions {
  const options: GroupOptions = { group, used: [], unused: [], overused: [], repeated: [] };
  const dailyProtein =
    rules.needsDailyProtein && candidates.find(({ key }) => key === DAILY_PROTEIN_ID);
  if (dailyProtein) return { ...options, used: [dailyProtein] };

  const avoidsOveruse = usedKeys.length < OPTIONAL_FOOD_COUNT;
  for (const candidate of candidates) {
    if (rules.isRepetition(candidate)) options.repeated.push(candidate);
    else if (!usedKeys.includes(candidate.key)) options.unused.push(candidate);
    else if (avoidsOveruse && rules.isOverused(candidate)) options.overused.push(candidate);
    else options.used.push(candidate);
  }
  options.used.sort((a, b) => usedKeys.indexOf(a.key) - usedKeys.indexOf(b.key));
  return options;
}

function listUnrepeated({ used, overused, unused }: GroupOptions): Candidate[] {
  return [...used, ...overused, ...unused];
}

/** Yields sets of combinations, from the most to the least desirable. */
function* listStages(
  draft: MealDraft,
  usedKeys: readonly string[],
): Generator<Iterable<Candidate[]>> {
  const { meal, dayMeals, pool, storedCandidates, pairedCandidates } = draft;
  const mealType = getMealType(meal, dayMeals);
  const rules = createDayRules(meal, dayMeals);
  const dishes = findSharedDishes(pairedCandidates);
  const groupOptions = draft.openGroups.map((group) =>
    listGroupOptions(group, pool.byMealType[mealType][group], rules, usedKeys),
  );

  function combineOptions(select: (options: GroupOptions) => Candidate[]): Iterable<Candidate[]> {
    return listCombinations(groupOptions.map(select), dishes);
  }

  // The stored foods, completed if one is missing.
  if (storedCandidates.length > 0) {
    const missingLists = groupOptions
      .filter(({ group }) => !storedCandidates.some(({ food }) => food.group === group))
      .map(listUnrepeated);
    const storedDishes = findSharedDishes([...pairedCandidates, ...storedCandidates]);
    const completions = [...listCombinations(missingLists, storedDishes)];
    yield completions.map((candidates) => [...storedCandidates, ...candidates]);
  }

  // The week's foods, after new ones while the rotation has room.
  yield combineOptions(({ group, used, unused }) => {
    const hasRoom =
      usedKeys.length < VARIETY_FOOD_COUNT[group] && used.length < ROTATION_SIZE[mealType][group];
    if (hasRoom) return [...unused, ...used];
    // The week's foods can all be too fatty for a main meal, which then takes a leaner protein or,
    // beside the daily protein, a fat with a smaller minimum portion.
    const leanerGroup = rules.needsDailyProtein ? 'fat' : 'protein';
    const admitsNewFood =
      mealType === 'main' && group === leanerGroup && usedKeys.length < OPTIONAL_FOOD_COUNT;
    return admitsNewFood ? [...used, ...unused] : used;
  });

  // One new food, then any number.
  for (const newGroup of ['carb', 'protein', 'fat'] as const) {
    yield combineOptions(({ group, used, unused }) => (group === newGroup ? unused : used));
  }
  yield combineOptions(listUnrepeated);

  // A repeated protein.
  yield combineOptions((options) =>
    options.group === 'protein' ? options.repeated : listUnrepeated(options),
  );
}

/** Solves a meal for which the meal type has no combination, such as a snack swapped to cod. */
function solveWithAnyFood(draft: MealDraft): MealSolution {
  const candidateLists = draft.openGroups.map((group) => draft.pool.all[group]);
  const combinations = listCombinations(candidateLists, findSharedDishes(draft.pairedCandidates));
  const firstCandidates = candidateLists.flatMap((candidates) => candidates.slice(0, 1));
  return findBestSolution(draft, combinations) ?? solveMeal(draft, firstCandidates);
}

/** Returns the meal with its stored foods, which the user may have bought, if they are on target. */
function solveStoredFoods(draft: MealDraft): Meal | null {
  if (draft.storedCandidates.length < draft.openGroups.length) return null;
  const meal = applySolution(draft, solveMeal(draft, draft.storedCandidates));
  return calculateMealGap(meal).isOnTarget ? meal : null;
}

/**
 * Selects a food for each open group of `draft` and solves the grams. `usedKeys` holds the keys of
 * the week's foods, least recently used first.
 */
export function selectFoods(draft: MealDraft, usedKeys: readonly string[]): Meal {
  const storedMeal = solveStoredFoods(draft);
  if (storedMeal) return storedMeal;

  // The foods beside the user's own choices change only if that puts the meal on target.
  const hasUserItems = draft.swaps.length > 0 || draft.fixedItems.length > 0;
  const minGainG = hasUserItems ? Infinity : MIN_STAGE_GAIN_G;
  let best: MealSolution | undefined;
  for (const combinations of listStages(draft, usedKeys)) {
    const solution = findBestSolution(draft, combinations);
    if (solution && isImprovement(solution, best, minGainG)) best = solution;
    if (best?.isOnTarget) break;
  }
  return applySolution(draft, best ?? solveWithAnyFood(draft));
}
