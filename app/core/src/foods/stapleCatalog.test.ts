import { FOOD_GROUPS } from './food';
import { stapleSchema } from './staple';
import { convertToCounterpartGrams, findCounterpart, findStaple, STAPLES } from './stapleCatalog';

const SELECTABLE_STAPLES = STAPLES.filter(({ selection }) => selection !== null);

test('every staple satisfies stapleSchema', () => {
  expect(stapleSchema.array().parse(STAPLES)).toEqual(STAPLES);
});

test('has at least 150 foods, counting both states of a food once', () => {
  expect(new Set(STAPLES.map(({ name }) => name)).size).toBeGreaterThanOrEqual(150);
});

test.each(['id', 'fdcId'] as const)('every %s is unique', (field) => {
  expect(new Set(STAPLES.map((staple) => staple[field])).size).toBe(STAPLES.length);
});

test('a counterpart links back and is the same food', () => {
  const pairedStaples = STAPLES.filter(({ counterpartId }) => counterpartId !== null);

  for (const { id, name, group, contains, strictestDiet } of pairedStaples) {
    expect(findCounterpart(id)).toMatchObject({
      counterpartId: id,
      name,
      group,
      contains,
      strictestDiet,
    });
  }
});

test('every cooked staple has a raw or dry counterpart to buy', () => {
  for (const { id } of STAPLES.filter(({ preparationState }) => preparationState === 'cooked')) {
    expect(findCounterpart(id)?.preparationState).toMatch(/^(raw|dry)$/);
  }
});

test('only one state of a food is selectable', () => {
  expect(SELECTABLE_STAPLES.filter(({ id }) => findCounterpart(id)?.selection)).toEqual([]);
});

test('no vegetable is selectable', () => {
  expect(SELECTABLE_STAPLES.filter(({ category }) => category === 'vegetable')).toEqual([]);
});

test('every dish has a food of each group', () => {
  const dishes = new Set(STAPLES.flatMap(({ selection }) => selection?.dishes ?? []));

  for (const dish of dishes) {
    const dishStaples = STAPLES.filter(({ selection }) => selection?.dishes.includes(dish));
    expect(new Set(dishStaples.map(({ group }) => group))).toEqual(new Set(FOOD_GROUPS));
  }
});

test('findStaple returns undefined for any other foodId', () => {
  expect(findStaple('constructor')).toBeUndefined();
});

describe('convertToCounterpartGrams', () => {
  test.each([
    { foodId: 'chicken-breast-cooked', expectedGrams: 138 },
    { foodId: 'chicken-breast-raw', expectedGrams: 73 },
    { foodId: 'white-rice-cooked', expectedGrams: 35 },
  ])('converts 100 g of $foodId to $expectedGrams g', ({ foodId, expectedGrams }) => {
    expect(convertToCounterpartGrams(foodId, 100)).toBeCloseTo(expectedGrams, 0);
  });

  test('throws for a staple without a counterpart', () => {
    expect(() => convertToCounterpartGrams('almonds', 100)).toThrow('"almonds" has no counterpart');
  });
});
