import { tokenizeSearchText, type Food, type Staple } from '@macrocycle/core';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import { createPhraseTerm, type FoodKind, type IndexTerms } from '../foods/catalogFormat';
import { splitSegments } from './formatText';
import type { ImportedFood, ImportedFoods } from './importFoods';

/** Qualifiers that leave a generic food the plain one: "Apple, raw" is what "apple" means. */
const NEUTRAL_TOKENS = new Set(tokenizeSearchText('raw fresh plain regular'));
/** A query names a brand only if this share of the foods with the brand's words are its own. */
const MIN_BRAND_SHARE = 0.2;

export interface CatalogEntry extends Omit<IndexTerms, 'tags'> {
  food: Food;
  kind: FoodKind;
  barcode: string | null;
}

/** Returns the number of lists in `termLists` that contain each term. */
export function countTerms(termLists: Iterable<readonly string[]>): Map<string, number> {
  const counts = new Map<string, number>();
  for (const terms of termLists) {
    for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

function convertToPhraseTerm(text: string): string {
  return createPhraseTerm(tokenizeSearchText(text));
}

function removeNeutralTokens(tokens: string[]): string[] {
  return tokens.filter((token) => !NEUTRAL_TOKENS.has(token));
}

/** Returns the segments of a generic name without its synonyms and notes in parentheses. */
function listMainSegments(name: string): string[] {
  return splitSegments(name.replace(/\(.*?\)/g, ''));
}

function createStapleEntry(staple: Staple, usdaName = ''): CatalogEntry {
  const names = [staple.name, ...staple.aliases];
  return {
    food: staple,
    kind: 'staple',
    barcode: null,
    words: uniq(tokenizeSearchText(`${staple.name} ${staple.preparationState ?? ''}`)),
    aliases: staple.aliases.flatMap(tokenizeSearchText),
    details: tokenizeSearchText(usdaName),
    names: names.map(convertToPhraseTerm),
    heads: [...names, ...listMainSegments(usdaName).slice(0, 1)].map(convertToPhraseTerm),
  };
}

function createGenericEntry(food: ImportedFood): CatalogEntry {
  const segments = listMainSegments(food.name).map(tokenizeSearchText);
  // USDA inverts names: "Milk, whole" is also "whole milk".
  const wordOrders = [segments.flat(), segments.toReversed().flat()];
  return {
    food,
    kind: 'generic',
    barcode: null,
    words: uniq(tokenizeSearchText(food.name)),
    aliases: [],
    details: [],
    names: [...wordOrders, ...wordOrders.map(removeNeutralTokens)].map(createPhraseTerm),
    heads: segments.slice(0, 1).map(createPhraseTerm),
  };
}

function createBrandedEntry(food: ImportedFood): CatalogEntry {
  const brandTokens = tokenizeSearchText(food.brand ?? '');
  const heads = brandTokens.length > 0 ? [createPhraseTerm(brandTokens)] : [];
  return {
    food,
    kind: 'branded',
    barcode: food.barcode,
    words: uniq([...brandTokens, ...heads, ...tokenizeSearchText(food.name)]),
    aliases: [],
    details: tokenizeSearchText(food.brandOwner ?? ''),
    names: [],
    heads,
  };
}

/** Orders generic foods by how few and how common their words are. */
function rankGenericEntries(
  entries: CatalogEntry[],
  wordCounts: Map<string, number>,
  foodCount: number,
): CatalogEntry[] {
  const getSpecificity = (word: string): number =>
    Math.log(foodCount / (wordCounts.get(word) ?? 1));
  return sortBy(entries, ({ words }) => sumBy(removeNeutralTokens(words), getSpecificity));
}

/**
 * Orders products by the length of their name, then by the size of their brand. A brand that is
 * mostly an ordinary word, such as "Honey", loses its head term.
 */
function rankBrandedEntries(
  entries: CatalogEntry[],
  wordCounts: Map<string, number>,
): CatalogEntry[] {
  const productCounts = countTerms(entries.map(({ heads }) => heads));
  const getProductCount = (head: string): number => productCounts.get(head) ?? 0;
  const isDistinctive = (head: string): boolean =>
    getProductCount(head) >= MIN_BRAND_SHARE * (wordCounts.get(head) ?? 0);
  return sortBy(entries, [
    ({ food }) => tokenizeSearchText(food.name).length,
    ({ heads }) => -sumBy(heads, getProductCount),
  ]).map((entry) => (entry.heads.every(isDistinctive) ? entry : { ...entry, heads: [] }));
}

/** Returns every food in static rank order. A staple replaces the generic food with its `fdcId`. */
export function createCatalogEntries(
  staples: readonly Staple[],
  { genericFoods, brandedFoods }: ImportedFoods,
): CatalogEntry[] {
  const usdaNames = new Map(genericFoods.map(({ fdcId, name }) => [fdcId, name]));
  const stapleFdcIds = new Set(staples.map(({ fdcId }) => fdcId));
  const genericEntries = genericFoods
    .filter(({ fdcId }) => !stapleFdcIds.has(fdcId))
    .map(createGenericEntry);
  const brandedEntries = brandedFoods.map(createBrandedEntry);
  const wordLists = [...genericEntries, ...brandedEntries].map(({ words }) => words);
  const wordCounts = countTerms(wordLists);
  return [
    ...staples.map((staple) => createStapleEntry(staple, usdaNames.get(staple.fdcId))),
    ...rankGenericEntries(genericEntries, wordCounts, wordLists.length),
    ...rankBrandedEntries(brandedEntries, wordCounts),
  ];
}
