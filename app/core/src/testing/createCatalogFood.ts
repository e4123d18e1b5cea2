import { classifyFood, type Food } from '../foods';

/** Returns a branded whey powder: 400 kcal and 80 g protein per 100 g, in servings of 30 g. */
export function createCatalogFood(overrides: Partial<Food> = {}): Food {
  const { per100g = { kcal: 400, protein: 80, carb: 10, fat: 5 } } = overrides;
  return {
    id: 'f1',
    name: 'Vanilla Whey',
    brand: 'Iron Peak',
    group: classifyFood(per100g),
    staple: false,
    per100g,
    serving: { description: '1 scoop', grams: 30 },
    basisUnit: 'g',
    preparationState: null,
    ...overrides,
  };
}
