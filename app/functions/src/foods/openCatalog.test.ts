import {
  FOOD_SEARCH_PAGE_SIZE,
  foodSchema,
  STAPLES,
  type FoodSearchRequest,
} from '@macrocycle/core';
import Database from 'better-sqlite3';
import range from 'lodash/range';

import { buildFixtureImage } from '../testing/fixtureCatalog';
import { openCatalog, type Catalog } from './openCatalog';

let catalog: Catalog;

beforeAll(async () => {
  catalog = openCatalog(await buildFixtureImage());
});

function searchNames(q: string, filters: Omit<FoodSearchRequest, 'q'> = {}) {
  return catalog.searchFoods({ q, ...filters }).map(({ name }) => name);
}

function searchAllPages(request: FoodSearchRequest) {
  return range(0, 500, FOOD_SEARCH_PAGE_SIZE).flatMap((offset) =>
    catalog.searchFoods({ ...request, offset }),
  );
}

describe('matching', () => {
  test.each([
    ['word order', 'breast chicken', 'Chicken breast'],
    ['an incomplete last word', 'sweet pot', 'Sweet potato'],
    ['case', 'SWORDFISH', 'Fish, swordfish, raw'],
    ['an omitted accent', 'creme', 'Crème Fraîche'],
    ['an added accent', 'jalapeño', 'Peppers, jalapeno, raw'],
    ['an omitted apostrophe', 'joes', "Sloppy Joe's Sauce"],
    ['a straight apostrophe', "joe's", "Sloppy Joe's Sauce"],
    ['a curly apostrophe', 'joe’s', "Sloppy Joe's Sauce"],
    ['a singular', 'radish', 'Radishes, raw'],
    ['a plural', 'pizzas', 'Pizza, cheese'],
    ['an omitted letter', 'chiken wing', 'Chicken, wing, roasted'],
    ['a replaced letter', 'avacado', 'Avocado'],
    ['transposed letters', 'slamon', 'Salmon'],
    ['two typos in a long word', 'colliflower', 'Cauliflower'],
    ['a wrong first letter', 'xucchini', 'Zucchini'],
    ['a typo before a final y', 'turky breast', 'Turkey breast'],
    ['joined brand words', 'ironpeak shake', 'Protein Shake, Strawberry'],
    ['joined food words', 'peanutbutter', 'Peanut butter'],
    ['a split word', 'sword fish', 'Fish, swordfish, raw'],
    ['a regional name', 'courgette', 'Zucchini'],
    ['an incomplete regional name', 'courg', 'Zucchini'],
    ['a typo in a regional name', 'aubergene', 'Eggplant'],
    ['a quantity', '100g oats', 'Oats'],
    ['a cooking method', 'steamed salmon', 'Salmon'],
    ["a staple's alias", 'evoo', 'Olive oil'],
    ["words of a staple's USDA name", 'boneless chicken breast', 'Chicken breast'],
    ['a word that no food has', 'homemade chicken breast', 'Chicken breast'],
    ["a brand's owner", 'summit iron peak shake', 'Protein Shake, Strawberry'],
  ])('finds a food despite %s', (_variation, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test.each(['"', '%', '_', '*', 'NEAR', 'AND', '米', '🍗', 'rice NOT milk', 'tags:staple'])(
    'treats %s as text that no food contains',
    (query) => {
      expect(searchNames(query)).toEqual([]);
    },
  );

  test("matches a staple's preparation state", () => {
    expect(catalog.searchFoods({ q: 'raw chicken breast' })[0]?.id).toBe('chicken-breast-raw');
  });
});

describe('ranking', () => {
  test('lists staples, then generic foods, then branded foods', () => {
    const expectedOrder = ['Rice cakes', 'Rice pudding', 'Jasmine Rice'];

    expect(searchNames('rice').filter((name) => expectedOrder.includes(name))).toEqual(
      expectedOrder,
    );
  });

  test('lists milk before foods that only mention milk', () => {
    const expectedOrder = ['Skim milk', 'Milk', 'Milk, whole', 'Oat milk', 'Milk chocolate candy'];
    const unbrandedNames = catalog
      .searchFoods({ q: 'milk' })
      .filter(({ brand, name }) => brand === null && expectedOrder.includes(name))
      .map(({ name }) => name);

    expect(unbrandedNames).toEqual(expectedOrder);
  });

  test('lists a staple whose name matches before one whose alias matches', () => {
    expect(searchNames('steak')[0]).toBe('Sirloin steak');
  });

  test('lists the products of a named brand before generic foods', () => {
    expect(searchNames('golden acre rice')).toEqual(['Jasmine Rice', 'Cereals, Golden Acre, rice']);
  });

  test('lists a product whose name matches before one whose brand partly matches', () => {
    const firstProduct = catalog.searchFoods({ q: 'golden' }).find(({ brand }) => brand !== null);

    expect(firstProduct?.name).toBe('Golden Honey Mustard Dipping Sauce');
  });

  test('lists products that differ only in word order and plurals once', () => {
    expect(searchNames('chocolate protein bar')).toEqual(['Chocolate Protein Bar']);
  });

  test('lists a generic food that is in two datasets once', () => {
    expect(searchNames('radishes')).toEqual(['Radishes, raw']);
  });

  test('lists a staple under its bundled id in place of its USDA record', () => {
    const foods = catalog.searchFoods({ q: 'chicken breast' }).filter(({ brand }) => !brand);

    expect(foods.map(({ id }) => id)).toEqual(['chicken-breast-cooked', 'chicken-breast-raw']);
  });
});

describe('barcodes', () => {
  test.each(['400000000015', '0400000000015', '00400000000015'])('finds a product by %s', (q) => {
    expect(searchNames(q)).toEqual(['Chocolate Protein Bar']);
  });

  test('finds a product that text search omits as a duplicate', () => {
    expect(catalog.searchFoods({ q: '400000000022' })[0]?.id).toBe('usda-9000402');
  });

  test('finds a UPC-E product by its UPC-A code', () => {
    expect(searchNames('042100005264')).toEqual(['Diet Cola']);
  });

  test('returns nothing for an unknown barcode', () => {
    expect(searchNames('400000009995')).toEqual([]);
  });

  test('applies the group filter', () => {
    expect(searchNames('042100005264', { group: 'protein' })).toEqual([]);
  });
});

describe('filters and paging', () => {
  test('returns only foods of group', () => {
    const groups = catalog.searchFoods({ q: 'chicken', group: 'carb' }).map(({ group }) => group);

    expect(new Set(groups)).toEqual(new Set(['carb']));
  });

  test('returns only staples if staple is true', () => {
    const flags = catalog.searchFoods({ q: 'rice', staple: true }).map(({ staple }) => staple);

    expect(new Set(flags)).toEqual(new Set([true]));
  });

  test("lists the group's staples for an empty query", () => {
    const fatStaples = STAPLES.filter(({ group }) => group === 'fat');

    expect(searchAllPages({ q: '', group: 'fat' })).toEqual(foodSchema.array().parse(fatStaples));
  });

  test('repeats no food across pages', () => {
    const ids = searchAllPages({ q: 'c' }).map(({ id }) => id);

    expect(ids.length).toBeGreaterThan(2 * FOOD_SEARCH_PAGE_SIZE);
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('starts a page at any offset', () => {
    expect(catalog.searchFoods({ q: 'c', offset: 40 })).toEqual(
      searchAllPages({ q: 'c' }).slice(40, 40 + FOOD_SEARCH_PAGE_SIZE),
    );
  });
});

test('rejects an image of another format version', () => {
  const image = new Database(':memory:').exec('PRAGMA user_version = 2').serialize();

  expect(() => openCatalog(image)).toThrow('format version 2, expected 1');
});
