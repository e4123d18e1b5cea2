import {
  FOOD_SEARCH_PAGE_SIZE,
  normalizeBarcode,
  type Food,
  type FoodSearchRequest,
  type Nutrients,
} from '@macrocycle/core';
import memoize from 'lodash/memoize';

import { openCatalogDatabase, type FoodKind } from './catalogFormat';
import { buildIndexQueries, buildStapleListQuery, type IndexQuery } from './indexQueries';
import { createSpeller } from './spellings';

/** Bounds the work of one request. Later results are ignored. */
const MAX_RESULT_COUNT = 1000;
/** The file is already in memory, so a larger page cache would only copy it. */
const PAGE_CACHE_KIB = 2000;

const SELECT_FOODS = `
  SELECT id, name, brand, food_group AS "group", staple, kcal, protein, carb, fat,
    serving_description AS servingDescription, serving_grams AS servingGrams,
    basis_unit AS basisUnit, preparation_state AS preparationState
  FROM foods`;

interface FoodRow extends Omit<Food, 'staple' | 'per100g' | 'serving'>, Nutrients {
  staple: 0 | 1;
  servingDescription: string | null;
  servingGrams: number | null;
}

export interface Catalog {
  /** Returns one page of foods, best match first. */
  searchFoods(request: FoodSearchRequest): Food[];
}

/** Lists each field, because object rest and spread here double the heap growth per request. */
function convertRowToFood(row: FoodRow): Food {
  const { id, name, brand, group, kcal, protein, carb, fat, servingDescription, servingGrams } =
    row;
  return {
    id,
    name,
    brand,
    group,
    staple: row.staple === 1,
    per100g: { kcal, protein, carb, fat },
    serving:
      servingGrams === null ? null : { description: servingDescription, grams: servingGrams },
    basisUnit: row.basisUnit,
    preparationState: row.preparationState,
  };
}

export function openCatalog(source: string | Buffer): Catalog {
  const database = openCatalogDatabase(source);
  database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  const selectByRank = database.prepare<[number], FoodRow>(`${SELECT_FOODS} WHERE static_rank = ?`);
  const selectByBarcode = database.prepare<[string], FoodRow>(`${SELECT_FOODS} WHERE barcode = ?`);
  const prepareRankSelect = memoize((kind: FoodKind) =>
    database
      .prepare<[string, number], number>(
        `SELECT rowid FROM ${kind}_index(?) ORDER BY rowid LIMIT ?`,
      )
      .pluck(),
  );
  const listSpellings = createSpeller(
    database
      .prepare<[], string>('SELECT term FROM vocabulary ORDER BY food_count DESC')
      .pluck()
      .all(),
  );

  /** Returns at least the first `count` distinct matches, or all if there are fewer. */
  function runIndexQueries(queries: IndexQuery[], count: number): number[] {
    const ranks = new Set<number>();
    for (const { kind, expression } of queries) {
      for (const rank of prepareRankSelect(kind).all(expression, count)) ranks.add(rank);
      if (ranks.size >= count) break;
    }
    return [...ranks];
  }

  function findRanks(request: FoodSearchRequest, count: number): number[] {
    if (request.q === '') return runIndexQueries([buildStapleListQuery(request)], count);

    const { likely, unlikely, shortened } = listSpellings(request.q);
    const attempts = [
      [...buildIndexQueries(likely, request), ...buildIndexQueries(unlikely, request)],
      ...shortened.map((spelling) => buildIndexQueries([spelling], request)),
    ];
    for (const queries of attempts) {
      const ranks = runIndexQueries(queries, count);
      if (ranks.length > 0) return ranks;
    }
    return [];
  }

  function findByBarcode(barcode: string, { group, staple }: FoodSearchRequest): Food[] {
    return selectByBarcode
      .all(barcode)
      .map(convertRowToFood)
      .filter((food) => (!group || food.group === group) && (!staple || food.staple));
  }

  return {
    searchFoods(request) {
      const start = request.offset ?? 0;
      const end = Math.min(start + FOOD_SEARCH_PAGE_SIZE, MAX_RESULT_COUNT);
      const barcode = normalizeBarcode(request.q);
      if (barcode) return findByBarcode(barcode, request).slice(start, end);
      return findRanks(request, end)
        .slice(start, end)
        .flatMap((rank) => selectByRank.all(rank))
        .map(convertRowToFood);
    },
  };
}
