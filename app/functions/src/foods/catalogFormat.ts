import Database from 'better-sqlite3';

/** Increment on any change to `CATALOG_SCHEMA` or to how text becomes index terms. */
export const CATALOG_FORMAT_VERSION = 1;

export const FOOD_KINDS = ['staple', 'generic', 'branded'] as const;
export type FoodKind = (typeof FOOD_KINDS)[number];

/** Each kind has its own index, so that most searches never read the large branded one. */
const INDEX_SCHEMAS = FOOD_KINDS.map(
  (kind) => `
    CREATE VIRTUAL TABLE ${kind}_index USING fts5(
      words, aliases, details, names, heads, food_group,
      content='', columnsize=0, detail=column, tokenize='ascii', prefix='1 2'
    );`,
);

export const CATALOG_SCHEMA = `
  CREATE TABLE foods (
    static_rank INTEGER PRIMARY KEY,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    brand TEXT,
    food_group TEXT NOT NULL,
    staple INTEGER NOT NULL,
    kcal REAL NOT NULL,
    protein REAL NOT NULL,
    carb REAL NOT NULL,
    fat REAL NOT NULL,
    serving_description TEXT,
    serving_grams REAL,
    basis_unit TEXT NOT NULL,
    preparation_state TEXT,
    barcode INTEGER UNIQUE
  ) STRICT;

  CREATE TABLE vocabulary (term TEXT NOT NULL, food_count INTEGER NOT NULL) STRICT;

  ${INDEX_SCHEMAS.join('')}
`;

/** A food's terms in the columns of its index, whose rowid is the food's `static_rank`. */
export interface IndexTerms {
  /** Tokens of the name. */
  words: string[];
  /** Tokens of a staple's other names, or of a product's brand. */
  aliases: string[];
  /** Tokens of a staple's USDA name or a brand's owner. They count only beside one of `heads`. */
  details: string[];
  /** Phrase terms of the food's complete names. */
  names: string[];
  /** Phrase terms of what the food is ("Milk" in "Milk, whole"), or of its brand. */
  heads: string[];
}

/** Returns the single index term that stands for the phrase `tokens`. */
export function createPhraseTerm(tokens: readonly string[]): string {
  return tokens.join('');
}

/** Opens a catalog from its path or its bytes. Throws unless it has this code's format version. */
export function openCatalogDatabase(source: string | Buffer): Database.Database {
  const database = new Database(source, { readonly: true });
  const formatVersion = database.pragma('user_version', { simple: true });
  if (formatVersion !== CATALOG_FORMAT_VERSION) {
    database.close();
    throw new Error(
      `The catalog has format version ${formatVersion}, expected ${CATALOG_FORMAT_VERSION}. ` +
        'Rebuild it with "npm run catalog:build".',
    );
  }
  return database;
}
