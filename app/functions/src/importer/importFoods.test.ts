import { importFixtureFoods } from '../testing/fixtureCatalog';
import { createTemporaryDirectory } from '../testing/temporaryDirectory';
import { importFoods } from './importFoods';

let result: Awaited<ReturnType<typeof importFixtureFoods>>;

beforeAll(async () => {
  result = await importFixtureFoods();
});

function findFood(name: string) {
  return [...result.genericFoods, ...result.brandedFoods].find((food) => food.name === name);
}

test('counts the rejected rows per reason', () => {
  expect(result.rejectionCounts).toEqual({
    'missing energy or macro': 2,
    'superseded revision': 1,
    discontinued: 1,
    'serving is too large': 1,
    'macros exceed the weight': 1,
    'energy contradicts the macros': 2,
  });
});

test("reads the survey's nutrient numbers", () => {
  expect(findFood('Milk, whole')?.per100g).toEqual({ kcal: 61, protein: 3.3, carb: 4.6, fat: 3.2 });
});

test('uses energy that is only in an Atwater field', () => {
  expect(findFood('Pork, belly, raw')?.per100g.kcal).toBe(380);
});

test('prefers specific to general Atwater energy', () => {
  expect(findFood('Flour, spelt')?.per100g.kcal).toBe(364);
});

test.each(['Leeks, raw', 'Granola'])(
  'rejects %s instead of reading its missing macro as 0',
  (name) => {
    expect(findFood(name)).toBeUndefined();
  },
);

test('clamps slightly negative carbs to 0', () => {
  expect(findFood('Pork, belly, raw')?.per100g.carb).toBe(0);
});

test("skips the Foundation archive's laboratory samples", () => {
  expect(result.genericFoods.map(({ fdcId }) => fdcId)).not.toContain(9000304);
});

test('keeps the latest revision of a barcode, whatever its padding and fdc_id', () => {
  const revisions = result.brandedFoods.filter(({ barcode }) => barcode === '00400000000077');

  expect(revisions.map(({ name }) => name)).toEqual(['Plain Greek Yogurt']);
});

test.each([
  ['Chunk Light Tuna in Water', 'protein'],
  ['Jasmine Rice', 'carb'],
  ['Oil, walnut', 'fat'],
])('classifies %s as %s', (name, expectedGroup) => {
  expect(findFood(name)?.group).toBe(expectedGroup);
});

test.each([
  ['Milk, whole', { description: '1 cup', grams: 244 }],
  ['Pizza, cheese', { description: '1 piece', grams: 119 }],
  ['Fish, swordfish, raw', { description: '3 oz', grams: 85 }],
  ['Flour, spelt', { description: '1 cup sifted', grams: 120 }],
  ['Protein Shake, Strawberry', { description: '11 fl oz', grams: 325 }],
  ['Cheese, brie', null],
  ['Sea Salt Crackers', null],
])('gives %s the serving %j', (name, expectedServing) => {
  expect(findFood(name)?.serving).toEqual(expectedServing);
});

test('marks a product that is labelled by volume', () => {
  expect(findFood('Extra Virgin Olive Oil')?.basisUnit).toBe('ml');
});

test('uses the brand owner if brand_name is empty', () => {
  expect(findFood('Diet Cola')?.brand).toBe('Fizzwell Beverage');
});

test('names why an archive has no valid food', async () => {
  const directory = createTemporaryDirectory({
    'food.csv': 'fdc_id,data_type,description\n1,survey_fndds_food,Oats',
    'food_nutrient.csv': 'fdc_id,nutrient_id,amount',
    'food_portion.csv':
      'fdc_id,seq_num,amount,measure_unit_id,portion_description,modifier,gram_weight',
    'measure_unit.csv': 'id,name',
  });

  await expect(importFoods(() => Promise.resolve(directory))).rejects.toThrow(
    'has no valid food: missing energy or macro',
  );
});
