import { STAPLES } from '../foods';
import { foodPreferencesSchema } from '../profile';
import {
  CHICKEN_ID,
  createChickenMeal,
  createStapleMeal,
  getItemByFoodId,
  getStaple,
  RICE_ID,
} from '../testing/mealFixtures';
import { rankStaples, type StapleRankingOptions } from './rankStaples';

const DEFAULT_OPTIONS = { foodPreferences: foodPreferencesSchema.parse({}), preferredFoodIds: [] };

function rankReplacementIds(
  foodId: string,
  options: Partial<StapleRankingOptions> = {},
  meal = createChickenMeal(),
): string[] {
  const { id, group } = getItemByFoodId(meal, foodId);
  const previews = rankStaples({ meal, itemId: id }, { ...DEFAULT_OPTIONS, group, ...options });
  return previews.map(({ food }) => food.id);
}

test('ranks turkey and tilapia among the first for chicken with rice', () => {
  expect(rankReplacementIds(CHICKEN_ID).slice(0, 5)).toEqual(
    expect.arrayContaining(['turkey-breast-cooked', 'tilapia-cooked']),
  );
});

test('ranks whey low for chicken with rice', () => {
  expect(rankReplacementIds(CHICKEN_ID).indexOf('whey-protein')).toBeGreaterThan(20);
});

test('ranks yogurt above fish for whey with oats', () => {
  const gramsByFoodId = { 'whey-protein': 35, 'oats-dry': 65, 'peanut-butter': 10 };
  const meal = createStapleMeal(gramsByFoodId, { carbG: 50, fatG: 11 });

  const foodIds = rankReplacementIds('whey-protein', {}, meal).slice(0, 6);

  expect(foodIds).toContain('greek-yogurt-nonfat');
  expect(foodIds).not.toContain('cod-cooked');
});

test('ranks a usual portion above an oversized one', () => {
  const foodIds = rankReplacementIds(RICE_ID);

  expect(foodIds.indexOf('banana')).toBeGreaterThan(foodIds.indexOf('potato-cooked'));
});

test.each(['pineapple', 'peach', 'orange-juice', 'jam'])(
  'omits %s, whose portion for 93 g of carbs is unrealistic',
  (foodId) => {
    expect(rankReplacementIds(RICE_ID)).not.toContain(foodId);
  },
);

test('still lists the usual sources for a meal of three times the usual size', () => {
  const meal = createChickenMeal({ proteinG: 150, carbG: 280, fatG: 30 });

  expect(rankReplacementIds(CHICKEN_ID, {}, meal)).toContain('turkey-breast-cooked');
});

test('lists only the requested group', () => {
  const groups = rankReplacementIds(CHICKEN_ID).map((foodId) => getStaple(foodId).group);

  expect(new Set(groups)).toEqual(new Set(['protein']));
});

test('omits the replaced food in either state', () => {
  const preferredFoodIds = ['chicken-breast-raw'];

  expect(rankReplacementIds(CHICKEN_ID)).not.toContain(CHICKEN_ID);
  expect(rankReplacementIds(CHICKEN_ID, { preferredFoodIds })).not.toContain('chicken-breast-raw');
});

test('lists the preferred state in place of the default one', () => {
  const foodIds = rankReplacementIds(CHICKEN_ID, { preferredFoodIds: ['cod-raw'] });

  expect(foodIds.filter((foodId) => foodId.startsWith('cod-'))).toEqual(['cod-raw']);
});

test('obeys the food preferences', () => {
  const foodPreferences = foodPreferencesSchema.parse({ diet: 'vegan' });

  const diets = rankReplacementIds(CHICKEN_ID, { foodPreferences }).map(
    (foodId) => getStaple(foodId).strictestDiet,
  );

  expect(new Set(diets)).toEqual(new Set(['vegan']));
});

test('lists one state of every staple for a meal on target without a group', () => {
  const slot = { meal: createChickenMeal(), itemId: null };
  const pairCount = STAPLES.filter(({ counterpartId }) => counterpartId !== null).length / 2;

  expect(rankStaples(slot, { ...DEFAULT_OPTIONS, group: null })).toHaveLength(
    STAPLES.length - pairCount,
  );
});
