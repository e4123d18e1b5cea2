import type { Staple } from '@macrocycle/core';
import Database from 'better-sqlite3';

import { CATALOG_FORMAT_VERSION, CATALOG_SCHEMA } from '../foods/catalogFormat';
import { countTerms, createCatalogEntries, type CatalogEntry } from './catalogEntries';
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
function getDuplicateKey({ food, kind }: CatalogEntry): string {
  if (kind === 'staple') return food.id;
  const { protein, carb, fat } = food.per100g;
  const fields = kind === 'generic' ? [food.name] : [food.name, food.brand, protein, carb, fat];
  return JSON.stringify(fields).toLowerCase();
}

/** Indexes the first of each set of duplicates. The others are found only by their barcode. */
function insertIndexTerms(database: Database.Database, entries: CatalogEntry[]): void {
  const insert = database.prepare(`
    INSERT INTO food_index (rowid, words, aliases, details, names, heads, tags)
    VALUES (?, ?, ?, ?, ?, ?, ?)`);
  const indexedKeys = new Set<string>();
  entries.forEach((entry, staticRank) => {
    const duplicateKey = getDuplicateKey(entry);
    if (indexedKeys.has(duplicateKey)) return;
    indexedKeys.add(duplicateKey);
    const { words, aliases, details, names, heads, kind, food } = entry;
    const columns = [words, aliases, details, names, heads, [kind, food.group]];
    insert.run(staticRank, ...columns.map((terms) => terms.join(' ')));
  });
  database.exec("INSERT INTO food_index (food_index) VALUES ('optimize')");
}

function insertVocabulary(database: Database.Database, entries: CatalogEntry[]): void {
  const insert = database.prepare('INSERT INTO vocabulary VALUES (?, ?)');
  const curatedWords = new Set(
    entries
      .filter(({ kind }) => kind !== 'branded')
      .flatMap(({ words, aliases }) => [...words, ...aliases]),
  );
  for (const [word, foodCount] of countTerms(entries.map(({ words }) => words))) {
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
      insertIndexTerms(database, entries);
      insertVocabulary(database, entries);
    })();
    database.exec('VACUUM');
    return database.serialize();
  } finally {
    database.close();
  }
}
