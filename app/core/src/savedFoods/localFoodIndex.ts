import sortBy from 'lodash/sortBy';

import { findStaple, type Food, type PreparationState, type Staple } from '../foods';
import { tokenizeSearchText } from '../search';
import { STAPLES_BY_POPULARITY } from './foodLists';
import type { SavedFood } from './savedFood';

/** Each `Text` field is a list of tokens with a space before and after every one. */
export interface LocalFoodEntry {
  food: Food;
  barcode: string | null;
  isCached: boolean;
  /** The tokens of the name up to its first comma, without qualifiers such as "nonfat". */
  baseNameTokens: string[];
  nameText: string;
  /** The name, brand and aliases. */
  fullText: string;
  stateText: string;
}

/** Entries in the order that breaks ties between equally good matches. */
export type LocalFoodIndex = readonly LocalFoodEntry[];

function toTokenText(text: string): string {
  return ` ${tokenizeSearchText(text).join(' ')} `;
}

const STATE_TEXTS: Record<PreparationState, string> = {
  raw: toTokenText('raw uncooked'),
  dry: toTokenText('dry raw uncooked'),
  cooked: toTokenText('cooked'),
};

function createEntry(food: Staple | SavedFood): LocalFoodEntry {
  const isSaved = 'source' in food;
  const nameText = toTokenText(food.name);
  const [baseName = ''] = food.name.split(',');
  const baseNameText = baseName === food.name ? nameText : toTokenText(baseName);
  const otherNames = isSaved ? [food.brand ?? ''] : food.aliases;
  return {
    food,
    barcode: isSaved ? food.barcode : null,
    isCached: isSaved && food.source === 'provider',
    baseNameTokens: baseNameText.trim().split(' '),
    nameText,
    fullText: nameText + otherNames.map(toTokenText).join(''),
    stateText: food.preparationState ? STATE_TEXTS[food.preparationState] : '',
  };
}

/** Indexes the staples and `savedFoods`. Build it when `savedFoods` changes, not for each query. */
export function createLocalFoodIndex(savedFoods: readonly SavedFood[]): LocalFoodIndex {
  // The catalog also returns staples, so the cache can hold copies of them.
  const otherFoods = sortBy(
    savedFoods.filter(({ id }) => !findStaple(id)),
    [({ brand }) => brand !== null, ({ name }) => name.length],
  );
  return [...STAPLES_BY_POPULARITY, ...otherFoods].map(createEntry);
}
