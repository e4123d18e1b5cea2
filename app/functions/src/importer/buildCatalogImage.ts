import type { Staple } from '@macrocycle/core';
import Database from 'better-sqlite3';

import {
  CATALOG_FORMAT_VERSION,
  CATALOG_SCHEMA,
  FOOD_KINDS,
  type FoodKind,
} from '../foods/catalogFormat';
import { countWords, createCatalogEntries, type CatalogEntry } from './catalogEntries';
import type { ImportedFoods } from './importFoods';

export const CATALOG_PATH = '.cache/catalog.sqlite';

/** Product names contain misspellings, so a rarer word is no target for typo correction. */
const MIN_VOCABULARY_FOOD_COUNT = 20;

function insertFoods(database: Database.Database, entries: CatalogEntry[]): void {
  const insert = database.prepare(
    'INSERT INTO foods VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
  );
  entries.forEach(({ food, barcode }, staticRank) => {
    const { kcal, protein, carb, fat } = food.per100g;
    insert.run(
      [staticRank, food.id, food.name, food.brand, food.group, Number(food.staple)],
      [kcal, protein, carb, fat, food.serving?.description, food.serving?.grams],
      [food.basisUnit, food.preparationState, barcode],
    );
  });
}

/** Foods with one key are one search result: package sizes, or one food in several datasets. */
function getDuplicateKey({ food, kind, words, aliases }: CatalogEntry): string {
  if (kind === 'staple') return food.id;
  if (kind === 'generic') return JSON.stringify(words);
  // Labels of one product differ in word order, and in the rounding of their serving.
  const { protein, carb, fat } = food.per100g;
  return JSON.stringify([words.toSorted(), aliases, [protein, carb, fat].map(Math.round)]);
}

/** Indexes the first of each set of duplicates. The others are found only by their barcode. */
function insertIndexTerms(
  database: Database.Database,
  entries: CatalogEntry[],
  kind: FoodKind,
): void {
  const table = `${kind}_index`;
  const insert = database.prepare(`
    INSERT INTO ${table} (rowid, words, aliases, details, names, heads, food_group)
    VALUES (?, ?, ?, ?, ?, ?, ?)`);
  const indexedKeys = new Set<string>();
  entries.forEach((entry, staticRank) => {
    if (entry.kind !== kind) return;
    const duplicateKey = getDuplicateKey(entry);
    if (indexedKeys.has(duplicateKey)) return;
    indexedKeys.add(duplicateKey);
    const { words, aliases, details, names, heads, food } = entry;
    const columns = [words, aliases, details, names, heads].map((terms) => terms.join(' '));
    insert.run(staticRank, ...columns, food.group);
  });
  database.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
}

function insertVocabulary(database: Database.Database, entries: CatalogEntry[]): void {
  const insert = database.prepare('INSERT INTO vocabulary VALUES (?, ?)');
  const curatedWords = countWords(entries.filter(({ kind }) => kind !== 'branded'));
  for (const [word, foodCount] of countWords(entries)) {
    if (foodCount >= MIN_VOCABULARY_FOOD_COUNT || curatedWords.has(word)) {
      insert.run(word, foodCount);
    }
  }
}

/** Returns the SQLite file of a catalog of `staples` and `importedFoods`. */
export function buildCatalogImage(
  staples: readonly Staple[],
  importedFoods: ImportedFoods = { genericFoods: [], brandedFoods: [] },
): Buffer {
  const entries = createCatalogEntries(staples, importedFoods);
  const database = new Database(':memory:');
  try {
    database.pragma(`user_version = ${CATALOG_FORMAT_VERSION}`);
    database.exec(CATALOG_SCHEMA);
    database.transaction(() => {
      insertFoods(database, entries);
      for (const kind of FOOD_KINDS) insertIndexTerms(database, entries, kind);
      insertVocabulary(database, entries);
    })();
    database.exec('VACUUM');
    return database.serialize();
  } finally {
    database.close();
  }
}
