const FOOD_COLUMNS = `
  name TEXT NOT NULL,
  brand TEXT,
  "group" TEXT NOT NULL,
  per100g TEXT NOT NULL,
  serving TEXT NOT NULL,
  basisUnit TEXT NOT NULL,
  preparationState TEXT`;

const MACRO_TARGET_COLUMNS = `
  proteinG INTEGER NOT NULL,
  carbG INTEGER NOT NULL,
  fatG INTEGER NOT NULL`;

/** A `sequence` column records the order of insertion. */
export const VERSION_1 = `
CREATE TABLE documents (
  name TEXT PRIMARY KEY,
  content TEXT NOT NULL
) STRICT;

CREATE TABLE planWeeks (
  startDate TEXT PRIMARY KEY,
  generationDate TEXT NOT NULL
) STRICT;

CREATE TABLE planDays (
  date TEXT PRIMARY KEY,
  dayType TEXT NOT NULL,
  kcal INTEGER NOT NULL,
  ${MACRO_TARGET_COLUMNS},
  isBackfilled INTEGER NOT NULL
) STRICT;

CREATE TABLE meals (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL REFERENCES planDays ON DELETE CASCADE,
  "index" INTEGER NOT NULL,
  time TEXT NOT NULL,
  isAfterMidnight INTEGER NOT NULL,
  ${MACRO_TARGET_COLUMNS},
  trainingRole TEXT,
  skipped INTEGER NOT NULL,
  removedGroups TEXT NOT NULL,
  UNIQUE (date, "index")
) STRICT;

CREATE TABLE mealItems (
  sequence INTEGER PRIMARY KEY,
  mealId TEXT NOT NULL REFERENCES meals ON DELETE CASCADE,
  id TEXT NOT NULL,
  foodId TEXT NOT NULL,
  ${FOOD_COLUMNS},
  grams REAL NOT NULL,
  eaten INTEGER NOT NULL,
  origin TEXT NOT NULL,
  UNIQUE (mealId, id)
) STRICT;

CREATE TABLE offPlanEntries (
  sequence INTEGER PRIMARY KEY,
  date TEXT NOT NULL REFERENCES planDays ON DELETE CASCADE,
  id TEXT NOT NULL,
  foodId TEXT NOT NULL,
  ${FOOD_COLUMNS},
  grams REAL NOT NULL,
  UNIQUE (date, id)
) STRICT;

CREATE TABLE weightEntries (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL UNIQUE,
  weightKg REAL NOT NULL
) STRICT;

CREATE TABLE insights (
  id TEXT PRIMARY KEY,
  date TEXT NOT NULL,
  kind TEXT NOT NULL,
  weeklyLossKg REAL NOT NULL,
  weeklyLossPct REAL NOT NULL,
  adherencePct REAL,
  isEarlyEstimate INTEGER NOT NULL,
  isAtMaintenance INTEGER NOT NULL,
  UNIQUE (date, kind)
) STRICT;

CREATE TABLE checkIns (
  date TEXT PRIMARY KEY,
  outcome TEXT NOT NULL,
  stepKcal INTEGER NOT NULL,
  accepted INTEGER NOT NULL
) STRICT;

CREATE TABLE chatMessages (
  sequence INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL,
  text TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  status TEXT NOT NULL
) STRICT;

CREATE TABLE savedFoods (
  id TEXT PRIMARY KEY,
  ${FOOD_COLUMNS},
  staple INTEGER NOT NULL,
  source TEXT NOT NULL,
  barcode TEXT,
  cachedAt TEXT NOT NULL
) STRICT;

CREATE TABLE foodUsages (
  foodId TEXT PRIMARY KEY,
  isFavorite INTEGER NOT NULL DEFAULT 0,
  lastUsedAt TEXT
) STRICT;

CREATE TABLE shoppingTicks (
  weekStartDate TEXT NOT NULL,
  itemKey TEXT NOT NULL,
  PRIMARY KEY (weekStartDate, itemKey)
) STRICT;
`;
