import fc from 'fast-check';

import { roundGrams, solvePortions } from './solvePortions';

const FOODS = {
  protein: { protein: 30, carb: 0, fat: 4 },
  carb: { protein: 3, carb: 28, fat: 0 },
  fat: { protein: 20, carb: 20, fat: 50 },
};

test('sizes each food against what the other two supply', () => {
  const grams = solvePortions(FOODS, { protein: 40, carb: 60, fat: 14 });

  expect(grams).toEqual({
    protein: expect.closeTo(100, 0),
    carb: expect.closeTo(200, 0),
    fat: expect.closeTo(20, 0),
  });
});

test('gives 0 g to a food whose macro the others already exceed', () => {
  expect(solvePortions(FOODS, { protein: 60, carb: 60, fat: 2 }).fat).toBe(0);
});

test('gives 0 g to a group without a food', () => {
  const grams = solvePortions({ protein: FOODS.protein }, { protein: 30, carb: 60, fat: 14 });

  expect(grams).toEqual({ protein: 100, carb: 0, fat: 0 });
});

test('compensates with the other foods for a food held by gramRanges', () => {
  const grams = solvePortions(
    FOODS,
    { protein: 37, carb: 90, fat: 14 },
    { carb: { min: 0, max: 100 } },
  );

  expect(grams).toEqual({ protein: expect.closeTo(100, 0), carb: 100, fat: expect.closeTo(20, 0) });
});

test('returns finite, non-negative grams for any foods and target', () => {
  const foodArbitrary = fc.record({ protein: fc.nat(100), carb: fc.nat(100), fat: fc.nat(100) });
  const macroArbitrary = fc.integer({ min: -100, max: 500 });

  fc.assert(
    fc.property(
      fc.record({ protein: foodArbitrary, carb: foodArbitrary, fat: foodArbitrary }),
      fc.record({ protein: macroArbitrary, carb: macroArbitrary, fat: macroArbitrary }),
      (foods, target) =>
        Object.values(solvePortions(foods, target)).every(
          (grams) => Number.isFinite(grams) && grams >= 0,
        ),
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [2.4, 0],
  [2.5, 5],
  [92.4, 90],
])('roundGrams rounds %d to %d', (grams, expected) => {
  expect(roundGrams(grams)).toBe(expected);
});
