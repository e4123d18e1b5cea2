import type { UsdaNutrients } from './readNutrients';
import { findImpossibleValue, isLabelEnergyPlausible } from './validateNutrients';

function createNutrients(values: Partial<UsdaNutrients>): UsdaNutrients {
  return { kcal: 0, protein: 0, carb: 0, fat: 0, sugar: 0, fiber: 0, ...values };
}

describe('findImpossibleValue', () => {
  test.each([
    [{ protein: -1 }, 'negative value'],
    [{ carb: -5 }, 'negative value'],
    [{ protein: 30, carb: 60, fat: 20 }, 'macros exceed the weight'],
    [{ kcal: 1200, fat: 100 }, 'energy exceeds pure fat'],
  ])('rejects %j', (values, expectedReason) => {
    expect(findImpossibleValue(createNutrients(values), 'g')).toBe(expectedReason);
  });

  test('accepts an oil with 929 kcal', () => {
    expect(findImpossibleValue(createNutrients({ kcal: 929, fat: 100 }), 'g')).toBeNull();
  });

  test('accepts a syrup with more than 100 g of carbs per 100 ml', () => {
    expect(findImpossibleValue(createNutrients({ kcal: 427, carb: 107 }), 'ml')).toBeNull();
  });
});

describe('isLabelEnergyPlausible', () => {
  test.each([
    ['Protein Bar', { kcal: 375, protein: 15, carb: 50, fat: 25, sugar: 5, fiber: 20 }],
    ['Chewing Gum', { kcal: 167, carb: 95 }],
    ['Erythritol', { kcal: 0, carb: 100 }],
    ['Green Tea', { kcal: 0 }],
    ['Vodka', { kcal: 231 }],
  ])('accepts %s with %j', (name, values) => {
    expect(isLabelEnergyPlausible(createNutrients(values), name)).toBe(true);
  });

  test.each([
    ['Sprinkles', { kcal: 0, carb: 100, sugar: 75 }],
    ['Peanut Oil', { kcal: 93, fat: 100 }],
    ['Kettle Corn', { kcal: 400, protein: 2.5, fat: 5 }],
  ])('rejects %s with %j', (name, values) => {
    expect(isLabelEnergyPlausible(createNutrients(values), name)).toBe(false);
  });
});
