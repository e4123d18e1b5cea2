import { tokenizeSearchText, type Food, type Staple } from '@macrocycle/core';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import uniq from 'lodash/uniq';

import { createPhraseTerm, type FoodKind, type IndexTerms } from '../foods/catalogFormat';
import { splitSegments } from './formatText';
import type { ImportedFood, ImportedFoods } from './importFoods';

/** Qualifiers that leave a generic food the plain one: "Apple, raw" is what "apple" means. */
const NEUTRAL_TOKENS = new Set(tokenizeSearchText('raw fresh plain regular'));
/** A query names a brand only if this share of the foods with the brand's words are its own. */
const MIN_BRAND_SHARE = 0.2;

export interface CatalogEntry extends IndexTerms {
  food: Food;
  kind: FoodKind;
  barcode: string | null;
}

/** Returns the number of `entries` per term. `getTerms` must not repeat a term. */
function countTerms(
  entries: CatalogEntry[],
  getTerms: (entry: CatalogEntry) => string[],
): Map<string, number> {
  const counts = new Map<string, number>();
  for (const entry of entries) {
    for (const term of getTerms(entry)) counts.set(term, (counts.get(term) ?? 0) + 1);
  }
  return counts;
}

/** Returns the number of `entries` that have each token in their name, aliases or brand. */
export function countWords(entries: CatalogEntry[]): Map<string, number> {
  return countTerms(entries, ({ words, aliases }) => union(words, aliases));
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
    words: uniq(tokenizeSearchText(food.name)),
    aliases: union(brandTokens, heads),
    details: difference(tokenizeSearchText(food.brandOwner ?? ''), brandTokens),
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
  const productCounts = countTerms(entries, ({ heads }) => heads);
  const getProductCount = (head: string): number => productCounts.get(head) ?? 0;
  const isDistinctive = (head: string): boolean =>
    getProductCount(head) >= MIN_BRAND_SHARE * (wordCounts.get(head) ?? 0);
  return sortBy(entries, [
    ({ words }) => words.length,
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
  const usdaEntries = [...genericEntries, ...brandedEntries];
  const wordCounts = countWords(usdaEntries);
  return [
    ...staples.map((staple) => createStapleEntry(staple, usdaNames.get(staple.fdcId))),
    ...rankGenericEntries(genericEntries, wordCounts, usdaEntries.length),
    ...rankBrandedEntries(brandedEntries, wordCounts),
  ];
}
