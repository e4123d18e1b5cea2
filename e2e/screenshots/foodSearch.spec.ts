import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';

import { expect, FIRST_DAY, test } from '../support/fixtures';
import { openNextMeal, openOffPlanSearch } from '../support/foodSearch';

const CATALOG_URL = '**/foods?*';

const LONG_NAMED_FOODS = [
  createCatalogFood({
    name: 'Double Rich Chocolate Flavored 100% Whey Protein Powder Drink Mix',
    brand: 'Iron Peak Performance Nutrition',
    serving: { description: '1 rounded scoop', grams: 31 },
  }),
  createCatalogFood({
    id: 'f2',
    name: 'Whey Bar',
    per100g: { kcal: 390, protein: 36, carb: 30, fat: 14 },
    serving: null,
  }),
];

test('Food Search for a swap', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openNextMeal(page);
  await page
    .getByRole('button', { name: /^Options for/ })
    .first()
    .click();
  await page.getByRole('menuitem', { name: 'Swap' }).click();
  await page
    .getByRole('checkbox', { name: /^Favorite/ })
    .first()
    .click();
  await expect(page.getByRole('checkbox', { name: /^Favorite/, checked: true })).toBeVisible();
  await captureScreen('food-search-swap');

  await page.getByRole('searchbox').fill('s');
  await captureScreen('food-search-local-matches');

  await page.route(CATALOG_URL, (route) => route.fulfill({ json: LONG_NAMED_FOODS }));
  await page.getByRole('searchbox').fill('whey');
  await page.getByText(/^Double Rich/).scrollIntoViewIfNeeded();
  await captureScreen('food-search-long-names');
  await page.unroute(CATALOG_URL);

  await page.getByRole('searchbox').fill('banana');
  await expect(page.getByText('No match for “banana”')).toBeVisible();
  await captureScreen('food-search-no-results');

  await page.getByRole('searchbox').fill('banana '.repeat(20));
  await captureScreen('food-search-too-long');

  await page.getByRole('button', { name: 'Start over' }).click();
  await expect(page.getByRole('heading', { name: /^Favorites/ })).toBeVisible();
  await captureScreen('food-search-favorites');
});

test('Food Search off plan with an exclusion', async ({ page, openApp, captureScreen }) => {
  await openApp({
    scenario: {
      ...FIRST_DAY,
      profile: { units: 'imperial', foodPreferences: { exclusions: ['peanut'] } },
    },
  });
  await openOffPlanSearch(page);
  await captureScreen('food-search-off-plan');

  await page.getByRole('searchbox').fill('peanut butter');
  await page.getByText('Creamy Peanut Butter').scrollIntoViewIfNeeded();
  await captureScreen('food-search-warnings');

  await page.getByRole('searchbox').fill('Thai curry');
  await page.getByRole('button', { name: 'Quick add its calories' }).scrollIntoViewIfNeeded();
  await captureScreen('food-search-quick-add');
});

test('Food Search without the catalog', async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await openOffPlanSearch(page);
  // A handler that neither fulfills nor aborts leaves the request pending.
  await page.route(CATALOG_URL, () => undefined);
  await page.getByRole('searchbox').fill('quinoa');
  await captureScreen('food-search-loading');

  await page.route(CATALOG_URL, (route) => route.abort());
  await page.getByRole('searchbox').fill('bagel');
  await expect(page.getByText(/didn't respond/)).toBeVisible();
  await captureScreen('food-search-failed');

  await context.setOffline(true);
  await page.getByRole('searchbox').fill('rice');
  await expect(page.getByText(/didn't respond/)).toBeHidden();
  await captureScreen('food-search-offline');
});

test('The custom food form', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await openOffPlanSearch(page);
  await page.getByRole('button', { name: 'New food' }).click();
  await captureScreen('custom-food-empty');

  const textsByLabel = { Name: 'Gym whey', 'Serving size': '30', Calories: '220', Protein: '80' };
  for (const [name, text] of Object.entries({ ...textsByLabel, Carbs: '3', Fat: '1.5' })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Fat' })).toBeFocused();
  await captureScreen('custom-food-error');

  await page.getByRole('textbox', { name: 'Protein' }).fill('24');
  await page.getByRole('textbox', { name: 'Serving name' }).fill('1 scoop');
  await captureScreen('custom-food-warning');

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: /^My foods/ })).toBeVisible();
  await captureScreen('food-search-my-foods');

  await page.getByRole('button', { name: 'Edit Gym whey' }).click();
  await captureScreen('custom-food-edit');
});

test('The barcode scanner', async ({ page, context, openApp, captureScreen }) => {
  await openApp();
  await openNextMeal(page);
  await page.getByRole('button', { name: 'Add item' }).click();
  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await expect(page.getByText('Point the camera')).toBeVisible();
  await captureScreen('scanner');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Scan sample barcode' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen('scanner-offline');

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Use this food' })).toBeVisible();
  await captureScreen('scanner-found');

  await page.getByRole('textbox').fill('012345678905');
  await page.getByRole('button', { name: 'Scan typed barcode' }).click();
  await expect(page.getByText("We don't have this one yet")).toBeVisible();
  await captureScreen('scanner-unknown');
});

test('The barcode scanner without permission', async ({ page, openApp, captureScreen }) => {
  await openApp({ permissionAnswer: 'denied' });
  await openOffPlanSearch(page);
  await page.getByRole('button', { name: 'Scan barcode' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen('scanner-denied');
});
