import { foodPreferencesSchema } from '../profile';
import { createCatalogFood } from '../testing/createCatalogFood';
import { CHICKEN_ID, createChickenMeal, getItemByFoodId, getStaple } from '../testing/mealFixtures';
import { listSuggestions, type FoodLibrary, type SuggestionOptions } from './suggestions';

const meal = createChickenMeal();
const COD = getStaple('cod-cooked');
const WHEY = createCatalogFood();

function listIdsByKind(library: Partial<FoodLibrary>, options: Partial<SuggestionOptions> = {}) {
  const sections = listSuggestions(
    { favorites: [], recents: [], customFoods: [], ...library },
    {
      slot: { meal, itemId: getItemByFoodId(meal, CHICKEN_ID).id },
      group: 'protein',
      staplesOnly: false,
      foodPreferences: foodPreferencesSchema.parse({}),
      preferredFoodIds: [],
      ...options,
    },
  );
  return Object.fromEntries(sections.map(({ kind, foods }) => [kind, foods.map(({ id }) => id)]));
}

test('lists favorites, recent foods, custom foods and the best fit in that order', () => {
  const library = { favorites: [COD], recents: [getStaple('egg-whites')], customFoods: [WHEY] };

  expect(Object.keys(listIdsByKind(library))).toEqual([
    'favorites',
    'recents',
    'customFoods',
    'bestFit',
  ]);
});

test('lists a food in its first section only, in either state', () => {
  const idsByKind = listIdsByKind({ favorites: [getStaple('cod-raw')], recents: [COD] });

  const foodIds = Object.values(idsByKind).flat();
  expect(foodIds.filter((id) => id.startsWith('cod-'))).toEqual(['cod-raw']);
});

test('omits a favorite that is being replaced', () => {
  expect(listIdsByKind({ favorites: [getStaple(CHICKEN_ID), COD] }).favorites).toEqual([COD.id]);
});

test('omits a favorite of another group', () => {
  expect(listIdsByKind({ favorites: [getStaple('banana'), COD] }).favorites).toEqual([COD.id]);
});

test('omits a catalog food under the staples filter', () => {
  expect(listIdsByKind({ recents: [WHEY, COD] }, { staplesOnly: true }).recents).toEqual([COD.id]);
});

test('omits a favorite that the food preferences exclude', () => {
  const foodPreferences = foodPreferencesSchema.parse({ exclusions: ['fish'] });

  expect(listIdsByKind({ favorites: [COD, WHEY] }, { foodPreferences }).favorites).toEqual([
    WHEY.id,
  ]);
});

test('lists the three latest recent foods for a meal', () => {
  const recents = ['f1', 'f2', 'f3', 'f4'].map((id) => createCatalogFood({ id }));

  expect(listIdsByKind({ recents }).recents).toEqual(['f1', 'f2', 'f3']);
});

test('lists the allowed common staples without a meal', () => {
  const foodPreferences = foodPreferencesSchema.parse({ diet: 'vegan' });

  const { common } = listIdsByKind({}, { slot: null, group: null, foodPreferences });

  expect(common).toContain('banana');
  expect(common).not.toContain(CHICKEN_ID);
});
