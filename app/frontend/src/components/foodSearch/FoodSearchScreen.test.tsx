import {
  calculateMealGap,
  FOOD_SEARCH_PAGE_SIZE,
  STAPLES,
  type Food,
  type Meal,
} from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import {
  CHICKEN_ID,
  createChickenMeal,
  getItemByFoodId,
} from '@macrocycle/core/src/testing/mealFixtures';
import { act, fireEvent, screen } from '@testing-library/react-native';
import range from 'lodash/range';

import {
  advanceTime,
  createTestServices,
  enterText,
  FIRST_DAY,
  MONDAY,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
} from '@/testing';
import { createDatabaseWithMeal, LUNCH, readLunch } from '@/testing/storedMeals';

import { SEARCH_DEBOUNCE_MS } from './useFoodSearch';

const SWAP_URL = `/food-search?mealId=${LUNCH.id}&itemId=${getItemByFoodId(LUNCH, CHICKEN_ID).id}`;
const OFF_PLAN_URL = `/food-search?date=${MONDAY}`;

async function renderWithMeal(url = SWAP_URL, meal?: Meal) {
  return renderApp({ url, services: createTestServices(await createDatabaseWithMeal(meal)) });
}

async function searchFoods(text: string) {
  await enterText('Search foods', text);
  await advanceTime(SEARCH_DEBOUNCE_MS);
}

function getFoodNames(): string[] {
  return screen
    .queryAllByLabelText(/^Favorite /)
    .map(({ props }) => props.accessibilityLabel.replace('Favorite ', ''));
}

test('a chicken swap lists only protein foods and lands within 5 g of the target', async () => {
  const { database } = await renderWithMeal();
  const groups = getFoodNames().map((name) => STAPLES.find((food) => food.name === name)?.group);
  expect(screen.getByRole('checkbox', { name: 'Protein' })).toBeChecked();
  expect(new Set(groups)).toEqual(new Set(['protein']));

  await pressButton(/^Tilapia/);

  const meal = await readLunch(database);
  expect(meal.items[0]?.name).toBe('Tilapia');
  expect(calculateMealGap(meal).macros.protein.gapG).toBeLessThanOrEqual(5);
});

test('a keystroke shows local matches with their grams and excess, before any request', async () => {
  const { foodCatalog } = await renderWithMeal();

  await enterText('Search foods', 'salmon');

  expect(screen.getByRole('button', { name: /^Salmon/ })).toHaveTextContent(/120 g.*12 g fat over/);
  expect(foodCatalog.searchFoods).not.toHaveBeenCalled();
});

test('adding an item opens on the group that the meal lacks most', async () => {
  await renderWithMeal(`/food-search?mealId=${LUNCH.id}`, createChickenMeal({ fatG: 20 }));

  expect(screen.getByRole('checkbox', { name: 'Fat' })).toBeChecked();
});

test('offline, "rice" finds staples and cached foods under the banner', async () => {
  const { foodCatalog, network } = await renderApp({ url: OFF_PLAN_URL });
  foodCatalog.searchFoods.mockResolvedValue([createCatalogFood({ name: 'Rice Pudding' })]);
  await searchFoods('pudding');
  act(() => network.setOnline(false));

  await searchFoods('rice');

  expect(screen.getByText('Offline: showing saved foods')).toBeOnTheScreen();
  expect(getFoodNames()).toEqual(expect.arrayContaining(['White rice', 'Rice Pudding']));
  expect(foodCatalog.searchFoods).toHaveBeenCalledTimes(1);
});

test('a failed request shows a toast and keeps the cached results', async () => {
  const { foodCatalog } = await renderApp({ url: OFF_PLAN_URL });
  foodCatalog.searchFoods.mockResolvedValueOnce([createCatalogFood({ name: 'Kimchi Stew' })]);
  await searchFoods('kimchi');
  foodCatalog.searchFoods.mockRejectedValue(new Error('Status 503'));

  await searchFoods('kimchi stew');

  expect(screen.getByText(/didn't respond/)).toBeOnTheScreen();
  expect(getFoodNames()).toEqual(['Kimchi Stew']);
});

test('a slow reply to an earlier query is aborted and never shown', async () => {
  const { foodCatalog } = await renderApp({ url: OFF_PLAN_URL });
  const slowFoods = [createCatalogFood({ name: 'Kimchi' })];
  foodCatalog.searchFoods
    .mockReturnValueOnce(new Promise<Food[]>((resolve) => setTimeout(resolve, 5000, slowFoods)))
    .mockResolvedValueOnce([createCatalogFood({ id: 'f2', name: 'Kombucha' })]);

  await searchFoods('kimchi');
  await searchFoods('kombucha');
  await advanceTime(5000);

  expect(getFoodNames()).toEqual(['Kombucha']);
  expect(foodCatalog.searchFoods.mock.calls[0][1].aborted).toBe(true);
});

test('the next page is requested with the same filters', async () => {
  const { foodCatalog } = await renderWithMeal();
  foodCatalog.searchFoods.mockResolvedValueOnce(
    range(FOOD_SEARCH_PAGE_SIZE).map((index) => createCatalogFood({ id: `f${index}` })),
  );
  await searchFoods('iron peak');

  await pressButton('Show more');

  expect(foodCatalog.searchFoods).toHaveBeenLastCalledWith(
    { q: 'iron peak', group: 'protein', staple: false, offset: FOOD_SEARCH_PAGE_SIZE },
    expect.anything(),
  );
});

test('an over-long query is explained and not sent', async () => {
  const { foodCatalog } = await renderApp({ url: OFF_PLAN_URL });

  await searchFoods('rice '.repeat(30));

  expect(screen.getByText("That's too long to search")).toBeOnTheScreen();
  expect(foodCatalog.searchFoods).not.toHaveBeenCalled();
});

test('the no-results state clears a filter that hides the matches', async () => {
  await renderWithMeal();
  await searchFoods('banana');

  await pressButton('Search all foods');

  expect(getFoodNames()).toEqual(['Banana']);
});

test('the no-results state opens a quick-add under the typed name', async () => {
  await renderApp({ url: OFF_PLAN_URL });
  await searchFoods('Thai curry');

  await pressButton('Quick add its calories');

  expect(screen.getByLabelText('Name (optional)')).toHaveDisplayValue('Thai curry');
});

test('the staples toggle still filters the search after a restart', async () => {
  const services = await renderApp({ url: OFF_PLAN_URL });
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await advanceTime();

  await restartApp(services, { url: OFF_PLAN_URL });
  await searchFoods('kimchi');

  expect(services.foodCatalog.searchFoods).toHaveBeenCalledWith(
    expect.objectContaining({ staple: true }),
    expect.anything(),
  );
});

test('a favorite from the results leads the suggestions', async () => {
  await renderWithMeal();
  await enterText('Search foods', 'venison');

  await pressControl('checkbox', 'Favorite Venison');
  await pressButton('Clear search');

  expect(getFoodNames()[0]).toBe('Venison');
});

test('with an exclusion, an excluded staple and a catalog food both carry a warning', async () => {
  const scenario = {
    ...FIRST_DAY,
    profile: { foodPreferences: { exclusions: ['fish' as const] } },
  };
  const { foodCatalog } = await renderApp({ url: OFF_PLAN_URL, scenario });
  foodCatalog.searchFoods.mockResolvedValue([createCatalogFood({ name: 'Breaded Tilapia' })]);

  await searchFoods('tilapia');

  expect(screen.getByRole('button', { name: /^Tilapia/ })).toHaveTextContent(/Excluded/);
  expect(screen.getByRole('button', { name: /^Breaded/ })).toHaveTextContent(/check the label/);
});

test.each([`mealId=${LUNCH.id}&itemId=removed`, 'date=soon'])(
  'the parameters %s show a way back',
  async (parameters) => {
    await renderApp({ url: `/food-search?${parameters}` });

    expect(screen.getByText("Food can't be added here")).toBeOnTheScreen();
  },
);
