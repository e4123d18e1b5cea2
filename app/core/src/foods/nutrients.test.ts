import { sumNutrients } from './nutrients';

test('scales per100g to the grams of a portion', () => {
  const portion = { per100g: { kcal: 400, protein: 80, carb: 10, fat: 5 }, grams: 30 };

  expect(sumNutrients([portion])).toEqual({ kcal: 120, protein: 24, carb: 3, fat: 1.5 });
});
