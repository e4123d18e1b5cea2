import { splitKcal } from './kcalSplit';

/** 400, 420 and 180 kcal. */
const MACROS = { protein: 100, carb: 105, fat: 20 };

test("scales the macros to the foods' own energy", () => {
  expect(splitKcal({ ...MACROS, kcal: 1050 })).toEqual({
    protein: 420,
    carb: 441,
    fat: 189,
    other: 0,
  });
});

test('assigns calories that were logged without macros to other', () => {
  expect(splitKcal({ ...MACROS, kcal: 1600 })).toEqual({
    protein: 400,
    carb: 420,
    fat: 180,
    other: 600,
  });
});

test('returns zeros for a day with nothing eaten', () => {
  expect(splitKcal({ kcal: 0, protein: 0, carb: 0, fat: 0 })).toEqual({
    protein: 0,
    carb: 0,
    fat: 0,
    other: 0,
  });
});
