import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ path: '/meals' });
  await page.getByRole('button', { name: 'Open Meal 3' }).click();
  await page.getByRole('button', { name: 'Adjust Chicken breast' }).click();
});

test('typing 1, 7, 5 keeps the focus while the gap updates', async ({ page }) => {
  const sheet = page.getByRole('dialog', { name: 'Amount of Chicken breast' });
  const input = sheet.getByRole('textbox', { name: 'Grams' });
  await input.clear();

  await page.keyboard.type('175');

  await expect(input).toHaveValue('175');
  await expect(input).toBeFocused();
  await expect(sheet.getByText(/^2\d g over$/)).toBeVisible();

  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(sheet).toBeHidden();
  await expect(page.getByRole('button', { name: /^Adjust Chicken breast, 175\sg$/ })).toBeVisible();
});

test('the start of the slider sets 5 g', async ({ page }) => {
  await page.getByRole('slider', { name: 'Amount' }).click({ position: { x: 1, y: 10 } });

  await expect(page.getByRole('textbox', { name: 'Grams' })).toHaveValue('5');
});

test('a press on the backdrop closes the sheet without saving', async ({ page }) => {
  await page.getByRole('textbox', { name: 'Grams' }).fill('175');

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 20 } });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('On target')).toBeVisible();
});
