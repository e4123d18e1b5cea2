import { MAX_FOOD_QUERY_LENGTH } from '../api/foods';
import { findStaple, type Food } from '../foods';
import { isPreferredState } from '../meals/stapleStates';
import { normalizeBarcode, tokenizeSearchText } from '../search';
import { matchesFilters, type FoodFilters } from './foodLists';
import type { LocalFoodEntry, LocalFoodIndex } from './localFoodIndex';

const MAX_RESULT_COUNT = 50;

const MATCH_RANK = { wholeName: 0, nameWords: 1, namePrefix: 2, otherText: 3 };
/** Added to the rank of a cached catalog food, which follows every staple and custom food. */
const CACHED_RANK_OFFSET = 4;

export interface LocalSearchOptions extends Partial<FoodFilters> {
  /** For staples with two states, the ids of the states in which the user weighs them. */
  preferredFoodIds?: readonly string[];
}

interface ParsedQuery {
  tokens: string[];
  /** A substring of a token text for each token, which matches it as a whole word. */
  wordPatterns: string[];
  /** As `wordPatterns`, but the last token also matches as a prefix. */
  prefixPatterns: string[];
  barcode: string | null;
}

function parseQuery(text: string): ParsedQuery {
  const tokens = tokenizeSearchText(text);
  const wordPatterns = tokens.map((token) => ` ${token} `);
  const prefixPatterns = wordPatterns.map((pattern, index) =>
    index === tokens.length - 1 ? pattern.trimEnd() : pattern,
  );
  return { tokens, wordPatterns, prefixPatterns, barcode: normalizeBarcode(text) };
}

function isMatch(entry: LocalFoodEntry, { prefixPatterns, barcode }: ParsedQuery): boolean {
  if (barcode !== null && entry.barcode === barcode) return true;
  // A state only qualifies other words: "coo" on its way to "cookie" must not list cooked foods.
  const stateText = prefixPatterns.length > 1 ? entry.stateText : '';
  return (
    prefixPatterns.length > 0 &&
    prefixPatterns.every(
      (pattern) => entry.fullText.includes(pattern) || stateText.includes(pattern),
    )
  );
}

function rankMatch({ baseNameTokens, nameText }: LocalFoodEntry, query: ParsedQuery): number {
  const { tokens, wordPatterns, prefixPatterns } = query;
  if (baseNameTokens.every((token) => tokens.includes(token))) return MATCH_RANK.wholeName;
  if (wordPatterns.every((pattern) => nameText.includes(pattern))) return MATCH_RANK.nameWords;
  if (prefixPatterns.every((pattern) => nameText.includes(pattern))) return MATCH_RANK.namePrefix;
  return MATCH_RANK.otherText;
}

/** Of two states of a staple that are both in `foods`, keeps the preferred one. */
function omitDuplicateStates(foods: readonly Food[], preferredFoodIds: readonly string[]): Food[] {
  const foodIds = new Set(foods.map(({ id }) => id));
  return foods.filter(({ id }) => {
    const staple = findStaple(id);
    if (!staple?.counterpartId || !foodIds.has(staple.counterpartId)) return true;
    return isPreferredState(staple, preferredFoodIds);
  });
}

/**
 * Returns the best matches of `text`, which is words in any order or a barcode. Text without a
 * letter or digit matches nothing.
 */
export function searchLocalFoods(
  index: LocalFoodIndex,
  text: string,
  { group = null, staplesOnly = false, preferredFoodIds = [] }: LocalSearchOptions = {},
): Food[] {
  const query = parseQuery(text.trim().slice(0, MAX_FOOD_QUERY_LENGTH));
  const filters = { group, staplesOnly };
  const foodsByRank: Food[][] = [];
  for (const entry of index) {
    const { food } = entry;
    if (!matchesFilters(food, filters) || !isMatch(entry, query)) continue;
    const rank = rankMatch(entry, query) + (entry.isCached ? CACHED_RANK_OFFSET : 0);
    (foodsByRank[rank] ??= []).push(food);
  }
  return omitDuplicateStates(foodsByRank.flat(), preferredFoodIds).slice(0, MAX_RESULT_COUNT);
}
