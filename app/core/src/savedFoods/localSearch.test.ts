import { getStaple, RICE_ID } from '../testing/mealFixtures';
import { createLocalFoodIndex } from './localFoodIndex';
import { searchLocalFoods, type LocalSearchOptions } from './localSearch';
import { savedFoodSchema, type SavedFood } from './savedFood';

function createSavedFood(id: string, name: string, overrides: Partial<SavedFood> = {}): SavedFood {
  return savedFoodSchema.parse({
    ...getStaple('banana'),
    id,
    name,
    staple: false,
    source: 'provider',
    barcode: null,
    cachedAt: '2027-03-08T06:00:00Z',
    ...overrides,
  });
}

const index = createLocalFoodIndex([
  createSavedFood('creme', 'Crème fraîche', { brand: "Trader Joe's", barcode: '00012345678905' }),
  createSavedFood('branded-rice', 'Rice', { brand: 'Acme' }),
  createSavedFood('kimchi-stew', 'Kimchi stew'),
  createSavedFood('branded-kimchi', 'Kimchi', { brand: 'Acme' }),
  createSavedFood('kimchi', 'Kimchi'),
  createSavedFood('custom-kimchi', 'Homemade kimchi', { source: 'custom' }),
  createSavedFood('mochi', '米菓'),
  createSavedFood(RICE_ID, 'White rice', { staple: true }),
]);

function searchIds(text: string, options?: LocalSearchOptions): string[] {
  return searchLocalFoods(index, text, options).map(({ id }) => id);
}

test.each([
  ['rice', RICE_ID],
  ['potato', 'potato-cooked'],
  ['eggs', 'whole-eggs'],
  ['chick', 'chicken-breast-cooked'],
  [' Breast  CHICKEN ', 'chicken-breast-cooked'],
  ['raw chicken br', 'chicken-breast-raw'],
  ['uncooked rice', 'white-rice-dry'],
  ['pb', 'peanut-butter'],
  ['acme rice', 'branded-rice'],
  ['012345678905', 'creme'],
])('the first result for %j is %s', (text, expectedId) => {
  expect(searchIds(text)[0]).toBe(expectedId);
});

test.each(['creme', 'joes', "joe's", 'joe’s'])('finds Joe’s Crème by %s', (text) => {
  expect(searchIds(text)).toEqual(['creme']);
});

test.each(['', '"', '%', '_', '*', 'NEAR', 'AND', '🍗'])('finds nothing for %j', (text) => {
  expect(searchIds(text)).toEqual([]);
});

test('treats a CJK character as text', () => {
  expect(searchIds('米')).toEqual(['mochi']);
});

test('matches only the last word as a prefix', () => {
  expect(searchIds('kimchi st')).toEqual(['kimchi-stew']);
  expect(searchIds('kim stew')).toEqual([]);
});

test('does not match a preparation state alone', () => {
  expect(searchIds('coo')).not.toContain(RICE_ID);
});

test('ranks custom foods first, then cached foods from plain to specific', () => {
  expect(searchIds('kimchi')).toEqual(['custom-kimchi', 'kimchi', 'branded-kimchi', 'kimchi-stew']);
});

test('lists a staple once although it has two states and a cached copy', () => {
  expect(searchIds('white rice')).toEqual([RICE_ID]);
});

test('lists the preferred state of a staple', () => {
  expect(searchIds('white rice', { preferredFoodIds: ['white-rice-dry'] })).toEqual([
    'white-rice-dry',
  ]);
});

test('filters by group', () => {
  expect(searchIds('egg', { group: 'carb' })).toEqual(['eggplant']);
});

test('filters by staple', () => {
  expect(searchIds('rice')).toContain('branded-rice');
  expect(searchIds('rice', { staplesOnly: true })).not.toContain('branded-rice');
});

test('returns at most 50 foods', () => {
  expect(searchIds('c')).toHaveLength(50);
});
