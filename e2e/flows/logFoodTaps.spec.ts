import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { openOffPlanSearch } from '../support/foodSearch';

/** Operates `page` and counts the taps. A typed field counts as one. */
class TapCounter {
  tapCount = 0;

  constructor(private readonly page: Page) {}

  async tapButton(name: string | RegExp) {
    this.tapCount += 1;
    await this.page.getByRole('button', { name, exact: true }).click();
  }

  async fillField(name: string, text: string) {
    this.tapCount += 1;
    await this.page.getByRole('textbox', { name }).fill(text);
  }
}

/** Stands for pointing the camera at a barcode, which takes no tap on a phone. */
function showBarcodeToCamera(page: Page) {
  return page.getByRole('button', { name: 'Scan sample barcode' }).click();
}

function getProteinBar(page: Page, grams: number) {
  return page.getByLabel(`Protein: ${grams} of 187 g`);
}

test('a calories-only quick-add takes 4 taps from Summary', async ({ page, openApp }) => {
  const user = new TapCounter(page);
  await openApp();

  await user.tapButton('Log food');
  await user.tapButton('Quick add');
  await user.fillField('Calories', '496');
  await user.tapButton('Log');

  await expect(page.getByText('2,000', { exact: true })).toBeVisible();
  expect(user.tapCount).toBe(4);
});

test('a scanned food with an amount takes 4 taps from Summary', async ({ page, openApp }) => {
  const user = new TapCounter(page);
  await openApp();

  await user.tapButton('Log food');
  await user.tapButton('Scan barcode');
  await showBarcodeToCamera(page);
  await user.fillField('Grams', '50');
  await user.tapButton('Log');

  await expect(getProteinBar(page, 40)).toBeVisible();
  expect(user.tapCount).toBe(4);
});

test('a recent food takes 3 taps from Summary', async ({ page, openApp }) => {
  const user = new TapCounter(page);
  await openApp();
  await openOffPlanSearch(page);
  await page.getByRole('searchbox').fill('vanilla whey');
  await page.getByRole('button', { name: /^Vanilla Whey/ }).click();
  await page.getByRole('button', { name: 'Log', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await user.tapButton('Log food');
  await user.tapButton(/^Vanilla Whey/);
  await user.tapButton('Log');

  await expect(getProteinBar(page, 48)).toBeVisible();
  expect(user.tapCount).toBe(3);
});
