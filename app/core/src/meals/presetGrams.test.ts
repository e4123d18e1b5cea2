import {
  CHICKEN_ID,
  createChickenMeal,
  createStapleMeal,
  getItemByFoodId,
  getStaple,
  RICE_ID,
} from '../testing/mealFixtures';
import {
  calculateMatchingGrams,
  calculateNeededMacroG,
  calculatePresetGrams,
  previewFood,
} from './presetGrams';

function createSlot(foodId: string, meal = createChickenMeal()) {
  return { meal, itemId: getItemByFoodId(meal, foodId).id };
}

test('the needed macro excludes what the other items supply', () => {
  expect(calculateNeededMacroG(createSlot(CHICKEN_ID), 'protein')).toBe(27);
});

test.each([
  ['turkey-breast-cooked', 90],
  ['tilapia-cooked', 105],
  ['cod-cooked', 120],
])('presets %s to %d g for 27 g of missing protein', (foodId, expectedGrams) => {
  expect(calculatePresetGrams(createSlot(CHICKEN_ID), getStaple(foodId))).toBe(expectedGrams);
});

test('presets 5 g if the missing macro rounds to 0 g of the food', () => {
  expect(calculatePresetGrams(createSlot('almonds'), getStaple('olive-oil'))).toBe(5);
});

test('presets one serving of a food added to a meal that is on target', () => {
  const slot = { meal: createChickenMeal({ carbG: 96 }), itemId: null };

  expect(calculatePresetGrams(slot, getStaple('banana'))).toBe(118);
});

test.each([
  ['broccoli', 91],
  ['salsa', 36],
])('presets one serving of %s although 1,000 g could supply the carbs', (foodId, expectedGrams) => {
  const slot = createSlot(RICE_ID, createChickenMeal({ carbG: 40 }));

  expect(calculatePresetGrams(slot, getStaple(foodId))).toBe(expectedGrams);
});

test('sizes a condiment that plans use as a fat source to the missing fat', () => {
  const slot = createSlot('almonds', createChickenMeal({ fatG: 15 }));

  expect(calculatePresetGrams(slot, getStaple('pesto'))).toBe(30);
});

test('a vegetable in the meal has no matching grams', () => {
  const meal = createStapleMeal({ [CHICKEN_ID]: 90, broccoli: 91 }, { carbG: 40 });
  const item = getItemByFoodId(meal, 'broccoli');

  expect(calculateMatchingGrams({ meal, itemId: item.id }, item)).toBeNull();
});

test('presets 100 g of a food without macros or a serving', () => {
  const per100g = { kcal: 0, protein: 0, carb: 0, fat: 0 };
  const dietSoda = { ...getStaple('orange-juice'), per100g, serving: null };

  expect(calculatePresetGrams(createSlot(RICE_ID), dietSoda)).toBe(100);
});

test('matches an item of the meal to the target', () => {
  const meal = createStapleMeal({ [CHICKEN_ID]: 90, [RICE_ID]: 280, almonds: 5 });

  expect(calculateMatchingGrams(createSlot(RICE_ID, meal), getItemByFoodId(meal, RICE_ID))).toBe(
    330,
  );
});

describe('previewFood', () => {
  test('reports one serving and the shortfall if 1,000 g cannot supply the macro', () => {
    const preview = previewFood(createSlot(RICE_ID), getStaple('watermelon'));

    expect(preview).toMatchObject({ grams: 152, shortfallG: 81 });
  });

  test('reports the macro that the food pushes over its target', () => {
    const { excess } = previewFood(createSlot(CHICKEN_ID), getStaple('salmon-cooked'));

    expect(excess).toEqual({ macro: 'fat', grams: 12 });
  });

  test('does not report an excess that another item causes', () => {
    const meal = createStapleMeal({ 'salmon-cooked': 120, [RICE_ID]: 330 });

    expect(previewFood(createSlot(RICE_ID, meal), getStaple('potato-cooked')).excess).toBeNull();
  });
});
