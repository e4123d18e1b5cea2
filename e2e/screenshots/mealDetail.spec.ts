import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import type { Page } from '@playwright/test';

import { expect, FIRST_DAY, test } from '../support/fixtures';

async function openMeal(page: Page, weekday: string, mealName: string) {
  await page.getByRole('tab', { name: weekday }).click();
  await page.getByRole('button', { name: `Open ${mealName}` }).click();
  await page.getByRole('button', { name: 'Meal options' }).waitFor();
}

async function selectMenuItem(page: Page, menuLabel: string, title: string) {
  await page.getByRole('button', { name: menuLabel }).first().click();
  await page.getByRole('menuitem', { name: title }).click();
}

async function waitForSheet(page: Page) {
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.5 });
}

test('Meal Detail and the grams sheet', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/meals' });
  await openMeal(page, 'Monday', 'Meal 3');
  await captureScreen('meal-detail');

  await page.getByRole('button', { name: 'Adjust' }).nth(1).click();
  await waitForSheet(page);
  await page.getByRole('textbox', { name: 'Grams' }).fill('2500');
  await captureScreen('grams-sheet-error');

  await page.getByRole('textbox', { name: 'Grams' }).fill('280');
  await page.getByRole('button', { name: 'Save' }).scrollIntoViewIfNeeded();
  await captureScreen('grams-sheet');

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('White rice: 280')).toBeVisible();
  await captureScreen('meal-detail-off-target');

  await page.getByRole('button', { name: 'Fit to target' }).click();
  await expect(page.getByText('Fitted to target')).toBeVisible();
  await captureScreen('meal-detail-fitted');
});

test('the grams sheet of an off-plan drink', async ({ page, openApp, captureScreen }) => {
  const drink = createCatalogFood({
    name: 'Chocolate Recovery Shake',
    per100g: { kcal: 52, protein: 9.1, carb: 1.8, fat: 0.9 },
    serving: { description: '1 bottle', grams: 330 },
    basisUnit: 'ml',
  });
  await page.route(/\/foods\?/, (route) => route.fulfill({ json: [drink] }));
  await openApp();
  await page.getByRole('button', { name: 'Log food' }).click();
  await page.getByLabel('Search foods').fill('recovery');
  await page.getByRole('button', { name: /^Chocolate Recovery Shake/ }).click();
  await waitForSheet(page);
  await page.getByRole('radio', { name: '2' }).click();
  await expect(page.getByRole('textbox', { name: 'Milliliters' })).toHaveValue('660');
  await captureScreen('grams-sheet-off-plan');
});

test('Meal Detail after a swap', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/meals' });
  await openMeal(page, 'Monday', 'Meal 3');
  await selectMenuItem(page, 'Options for Chicken breast', 'Swap');
  await page.getByLabel('Search foods').fill('salmon');
  await page
    .getByRole('button', { name: /^Salmon/ })
    .first()
    .click();
  await expect(page.getByText('Swapped to Salmon')).toBeVisible();
  await captureScreen('meal-detail-swapped');

  await page.getByRole('button', { name: 'Fit to target' }).click();
  await expect(page.getByText('Portions alone')).toBeVisible();
  await page.getByRole('button', { name: 'Swap all' }).scrollIntoViewIfNeeded();
  await captureScreen('meal-detail-remaining-gap');
});

test('the meal menu', async ({ page, openApp, captureScreen }) => {
  const profile = { units: 'imperial' as const, trainingWeekdays: [0], trainingTime: '11:30' };
  await openApp({ path: '/meals', scenario: { ...FIRST_DAY, profile } });
  await openMeal(page, 'Monday', 'Meal 3');
  await selectMenuItem(page, 'Meal options', 'Copy to other days');
  await waitForSheet(page);
  await page.getByRole('checkbox', { name: 'Tuesday' }).click();
  await page.getByRole('checkbox', { name: 'Wednesday' }).click();
  await captureScreen('meal-detail-copy');

  await page.getByRole('button', { name: 'Copy to 2 days' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await selectMenuItem(page, 'Meal options', "Change today's time");
  await page.getByRole('dialog').locator('input').fill('17:30');
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByText('Meal 4 moved to 6:30')).toBeVisible();
  await captureScreen('meal-detail-moved');

  await selectMenuItem(page, 'Meal options', 'Skip this meal');
  await expect(page.getByText('You skipped this meal.')).toBeVisible();
  await captureScreen('meal-detail-skipped');
});

test('Meal Detail on a past day', async ({ page, openApp, captureScreen }) => {
  await openApp({
    path: '/meals',
    time: '2027-03-09T13:05:00+01:00',
    scenario: { ...FIRST_DAY, elapsedDayCount: 1, adherenceShare: 1 },
  });
  await openMeal(page, 'Monday', 'Meal 2');
  await captureScreen('meal-detail-past-day');
});

test('Meal Detail on a future day', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/meals' });
  await openMeal(page, 'Tuesday', 'Meal 1');
  await page.getByRole('button', { name: 'Add item' }).scrollIntoViewIfNeeded();
  await captureScreen('meal-detail-future-day');

  const itemMenus = page.getByRole('button', { name: 'Options for' });
  for (let itemCount = await itemMenus.count(); itemCount > 0; itemCount -= 1) {
    await selectMenuItem(page, 'Options for', 'Remove');
    await expect(itemMenus).toHaveCount(itemCount - 1);
  }
  await captureScreen('meal-detail-empty');
});

test('an unknown meal', async ({ page, openApp, captureScreen }) => {
  await openApp();
  await page.goto('/meal/unknown');
  await page.getByRole('button', { name: 'See your meals' }).waitFor();
  await captureScreen('meal-detail-not-found');
});
