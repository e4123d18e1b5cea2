import { expect, test } from '../support/fixtures';

test('an eaten meal survives a reload', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Mark meal eaten' }).click();
  await expect(page.getByText('Meal 3 eaten')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Next · Meal 4 of 5')).toBeVisible();
});
