import { createFoodEntry } from '../plan/mealItems';
import {
  CHICKEN_ID,
  createChickenMeal,
  createStapleMeal,
  getItemByFoodId,
  getStaple,
  markEaten,
  RICE_ID,
  toGramsByFoodId,
} from '../testing/mealFixtures';
import {
  addItem,
  removeItem,
  setItemPortion,
  stepGrams,
  swapItem,
  switchItemState,
} from './editItems';

const meal = createChickenMeal();
const chickenItemId = getItemByFoodId(meal, CHICKEN_ID).id;
const cod = getStaple('cod-cooked');
const banana = getStaple('banana');
const mealWithBanana = addItem(meal, banana);
const bananaItemId = getItemByFoodId(mealWithBanana, banana.id).id;

describe('swapItem', () => {
  test('replaces the item at its index and changes no other item', () => {
    const [newItem, ...otherItems] = swapItem(meal, chickenItemId, cod).items;

    expect(newItem).toMatchObject({ foodId: cod.id, grams: 120, origin: 'swapped' });
    expect(otherItems).toEqual(meal.items.slice(1));
  });

  test('keeps an eaten item eaten', () => {
    expect(swapItem(markEaten(meal), chickenItemId, cod).items[0]?.eaten).toBe(true);
  });

  test('records a food of another group as a removal and an addition', () => {
    const { removedGroups, items } = swapItem(meal, chickenItemId, banana);

    expect(removedGroups).toEqual(['protein']);
    expect(items[0]?.origin).toBe('added');
  });

  test('keeps the origin of an added item', () => {
    const { items } = swapItem(mealWithBanana, bananaItemId, getStaple('apple'));

    expect(items[3]?.origin).toBe('added');
  });

  test('throws for an unknown itemId', () => {
    expect(() => swapItem(meal, 'unknown', cod)).toThrow('itemId "unknown"');
  });
});

describe('addItem', () => {
  test('presets the grams that supply the missing macro', () => {
    const { items } = addItem(removeItem(meal, chickenItemId), cod);

    expect(items[2]).toMatchObject({ foodId: cod.id, grams: 120, origin: 'added' });
  });

  test('gives a repeated food its own id', () => {
    expect(addItem(mealWithBanana, banana).items[4]?.id).not.toBe(bananaItemId);
  });
});

describe('removeItem', () => {
  test('records the group of a generated item', () => {
    expect(removeItem(meal, chickenItemId).removedGroups).toEqual(['protein']);
  });

  test('reverts an addition', () => {
    expect(removeItem(mealWithBanana, bananaItemId)).toEqual(meal);
  });
});

describe('setItemPortion', () => {
  const chickenItem = getItemByFoodId(meal, CHICKEN_ID);

  test('stores the state and the grams of the entry', () => {
    const entry = createFoodEntry({
      id: chickenItemId,
      food: getStaple('chicken-breast-raw'),
      grams: 150,
    });

    expect(setItemPortion(meal, entry).items[0]).toMatchObject({ ...entry, origin: 'generated' });
  });

  test.each([1, 2000])('accepts %d g', (grams) => {
    expect(setItemPortion(meal, { ...chickenItem, grams }).items[0]?.grams).toBe(grams);
  });

  test.each([0, 2001, NaN])('rejects %d g', (grams) => {
    expect(() => setItemPortion(meal, { ...chickenItem, grams })).toThrow();
  });
});

describe('switchItemState', () => {
  test('converts the grams and keeps the id and origin', () => {
    expect(switchItemState(meal, chickenItemId).items[0]).toMatchObject({
      id: chickenItemId,
      foodId: 'chicken-breast-raw',
      grams: 124,
      origin: 'generated',
    });
  });

  test('clamps the converted grams to 2,000', () => {
    const dryMeal = createStapleMeal({ 'white-rice-dry': 1500 });
    const { id } = getItemByFoodId(dryMeal, 'white-rice-dry');

    expect(toGramsByFoodId(switchItemState(dryMeal, id))).toEqual({ [RICE_ID]: 2000 });
  });
});

test.each([
  [90, 1, 95],
  [90, -1, 85],
  [124, 1, 125],
  [124, -1, 120],
  [5, -1, 1],
  [2000, 1, 2000],
] as const)('stepGrams(%d, %d) is %d', (grams, direction, expectedGrams) => {
  expect(stepGrams(grams, direction)).toBe(expectedGrams);
});
