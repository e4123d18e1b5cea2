import type { Food } from '../foods';
import { foodPreferencesSchema, type FoodPreferences } from '../profile';
import { createCatalogFood } from '../testing/createCatalogFood';
import { getStaple } from '../testing/mealFixtures';
import { findFoodWarning, type FoodWarning } from './foodWarning';

test.each<[string, FoodWarning | null, Food, Partial<FoodPreferences>]>([
  ['an excluded staple', 'excluded', getStaple('whey-protein'), { exclusions: ['dairy'] }],
  ['an allowed staple', null, getStaple('banana'), { exclusions: ['dairy'] }],
  ['a catalog food with an exclusion', 'unverified', createCatalogFood(), { exclusions: ['egg'] }],
  ['a catalog food with a diet', 'unverified', createCatalogFood(), { diet: 'vegan' }],
  ['a catalog food without restrictions', null, createCatalogFood(), {}],
])('the warning for %s is %s', (_, expectedWarning, food, preferences) => {
  expect(findFoodWarning(food, foodPreferencesSchema.parse(preferences))).toBe(expectedWarning);
});
