import { FOOD_SEARCH_PAGE_SIZE, STAPLES } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import type { Page, Route } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openNextMeal, openOffPlanSearch } from '../support/foodSearch';

async function listFoodNames(page: Page) {
  const toggles = page.getByRole('checkbox', { name: /^Favorite / });
  await toggles.first().waitFor();
  const labels = await Promise.all(
    (await toggles.all()).map((toggle) => toggle.getAttribute('aria-label')),
  );
  return labels.map((label) => label?.replace('Favorite ', ''));
}

function createCatalogPage(prefix: string) {
  return Array.from({ length: FOOD_SEARCH_PAGE_SIZE }, (_, index) =>
    createCatalogFood({ id: `${prefix}-${index}`, name: `${prefix} ${index}` }),
  );
}

function findStapleByName(name: string | undefined) {
  return STAPLES.find((staple) => staple.name === name);
}

test('three taps swap chicken for a protein within 5 g of the target', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openNextMeal(page);

  await page.getByRole('button', { name: 'Options for Chicken breast' }).click();
  await page.getByRole('menuitem', { name: 'Swap' }).click();
  await expect(page.getByRole('checkbox', { name: 'Protein', exact: true })).toBeChecked();
  const groups = (await listFoodNames(page)).map((name) => findStapleByName(name)?.group);
  await page.getByRole('button', { name: /^Tilapia/ }).click();

  expect(new Set(groups)).toEqual(new Set(['protein']));
  await expect(page.getByRole('button', { name: 'Options for Tilapia' })).toBeVisible();
  await expect(page.getByLabel(/^Protein: (3[2-9]|4[0-2]) of 37 g/)).toBeVisible();
});

test('offline, "rice" shows the banner and only staples', async ({ page, context, openApp }) => {
  await openApp();
  await openOffPlanSearch(page);
  await context.setOffline(true);

  await page.getByRole('searchbox').fill('rice');

  await expect(page.getByText('Offline: showing saved foods')).toBeVisible();
  const names = await listFoodNames(page);
  expect(names).toContain('White rice');
  expect(names.filter((name) => !findStapleByName(name))).toEqual([]);
});

test('accents and apostrophes match online, then offline', async ({ page, context, openApp }) => {
  const namesByText = {
    creme: 'Crème Fraîche',
    joes: "Sloppy Joe's Sauce",
    "joe's": "Sloppy Joe's Sauce",
    'joe’s': "Sloppy Joe's Sauce",
  };
  await openApp();
  await openOffPlanSearch(page);

  for (const isOffline of [false, true]) {
    await context.setOffline(isOffline);
    for (const [text, name] of Object.entries(namesByText)) {
      await page.getByRole('searchbox').fill(text);
      await expect(page.getByRole('button', { name })).toBeVisible();
    }
  }
});

test('search operators and symbols are plain text', async ({ page, openApp }) => {
  await openApp();
  await openOffPlanSearch(page);

  for (const text of ['"', '%', '_', '*', 'NEAR', 'AND', '米', '🍗']) {
    await page.getByRole('searchbox').fill(text);
    await expect(page.getByText(`No match for “${text}”`)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeHidden();
  }
});

test('scrolling appends the next page without moving a row', async ({ page, openApp }) => {
  const pendingRoutes: Route[] = [];
  await page.route('**/foods?*', (route) => void pendingRoutes.push(route));
  await openApp();
  await openOffPlanSearch(page);
  await page.getByRole('searchbox').fill('iron peak');
  await expect.poll(() => pendingRoutes.length).toBe(1);
  await pendingRoutes[0]?.fulfill({ json: createCatalogPage('First') });
  await page.getByText('First 0').hover();
  await page.mouse.wheel(0, 5000);
  await expect.poll(() => pendingRoutes.length).toBe(2);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  const lastRow = page.getByText(`First ${FOOD_SEARCH_PAGE_SIZE - 1}`);
  const expectedBox = await lastRow.boundingBox();

  await pendingRoutes[1]?.fulfill({ json: createCatalogPage('Second') });

  await expect(page.getByText('Second 0')).toBeVisible();
  expect(await lastRow.boundingBox()).toEqual(expectedBox);
});
