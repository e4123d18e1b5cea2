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
import { addItem } from './editItems';
import { findFitAdvice, fitMealToTarget } from './fitMeal';
import { calculateMealGap } from './mealGap';

test('fits a meal with two items in every group', () => {
  const { meal } = fitMealToTarget(
    createStapleMeal(
      {
        [CHICKEN_ID]: 200,
        'egg-whites': 100,
        [RICE_ID]: 100,
        banana: 50,
        almonds: 30,
        'olive-oil': 20,
      },
      { fatG: 20 },
    ),
  );

  expect(meal.items).toHaveLength(6);
  expect(calculateMealGap(meal).isOnTarget).toBe(true);
});

test('keeps the ratio of the items of one group', () => {
  const { meal } = fitMealToTarget(createStapleMeal({ [RICE_ID]: 100, banana: 50 }));

  const ratio = getItemByFoodId(meal, RICE_ID).grams / getItemByFoodId(meal, 'banana').grams;
  expect(Math.abs(ratio - 2)).toBeLessThan(0.1);
});

test('solves the other items around an eaten one', () => {
  const partlyEaten = markEaten(createStapleMeal({ [RICE_ID]: 100, banana: 200 }), 'banana');

  expect(toGramsByFoodId(fitMealToTarget(partlyEaten).meal)).toEqual({
    [RICE_ID]: 170,
    banana: 200,
  });
});

test('removes an item that solves to zero and reports it', () => {
  const salmonMeal = createStapleMeal({ 'salmon-cooked': 120, [RICE_ID]: 330, almonds: 5 });

  const { meal, changes } = fitMealToTarget(salmonMeal);

  expect(toGramsByFoodId(meal)).not.toHaveProperty('almonds');
  expect(changes).toContainEqual({ item: getItemByFoodId(salmonMeal, 'almonds'), grams: 0 });
});

test.each(['broccoli', 'sweet-corn', 'salsa'])('keeps the grams of added %s', (foodId) => {
  const mealWithoutCarb = addItem(createStapleMeal({ [CHICKEN_ID]: 90 }), getStaple(foodId), 80);

  expect(getItemByFoodId(fitMealToTarget(mealWithoutCarb).meal, foodId).grams).toBe(80);
});

test('proposes at most 1,000 g of a food', () => {
  const { meal } = fitMealToTarget(createStapleMeal({ strawberries: 150 }));

  expect(toGramsByFoodId(meal)).toEqual({ strawberries: 1000 });
});

test.each([
  ['a meal on target', createChickenMeal()],
  ['an empty meal', createStapleMeal({})],
])('does not change %s', (_, meal) => {
  expect(fitMealToTarget(meal)).toEqual({ meal, changes: [] });
});

describe('findFitAdvice', () => {
  test('is null for a meal on target', () => {
    expect(findFitAdvice(createChickenMeal())).toBeNull();
  });

  test('lists the changes of a fit', () => {
    const meal = createStapleMeal({ [CHICKEN_ID]: 90, [RICE_ID]: 100, almonds: 5 });

    expect(findFitAdvice(meal)).toEqual({ kind: 'fit', changes: fitMealToTarget(meal).changes });
  });

  test('asks for another food if no item supplies the missing macro', () => {
    const { meal } = fitMealToTarget(createStapleMeal({ [CHICKEN_ID]: 90 }));

    expect(findFitAdvice(meal)).toEqual({ kind: 'addFood', macro: 'carb' });
  });

  test('asks for a swap if an excess remains after a fit', () => {
    const { meal } = fitMealToTarget(createStapleMeal({ 'salmon-cooked': 120, [RICE_ID]: 330 }));

    expect(findFitAdvice(meal)).toEqual({ kind: 'swapFood', macro: 'fat' });
  });
});
