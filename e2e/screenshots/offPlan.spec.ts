import { expect, FIRST_DAY, test } from '../support/fixtures';

test('Quick add, the off-plan list and the rebalance', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: { ...FIRST_DAY, adherenceShare: 1 } });
  const sheet = page.getByRole('dialog');
  await page.getByRole('button', { name: 'Log food' }).click();
  await page.getByRole('button', { name: 'Quick add' }).click();
  await sheet.getByLabel('Fat').fill('9000');
  await sheet.getByRole('button', { name: 'Log' }).click();
  await captureScreen('quick-add-errors');

  await sheet.getByLabel('Calories').fill('850');
  await sheet.getByLabel('Protein').fill('35');
  await sheet.getByLabel('Carbs').fill('95');
  await sheet.getByLabel('Fat').fill('36');
  await sheet.getByLabel('Name').fill('Pizza with the team');
  await captureScreen('quick-add');

  await sheet.getByRole('button', { name: 'Log' }).click();
  const rebalanceButton = page.getByRole('button', { name: 'Rebalance the rest of today' });
  await expect(rebalanceButton).toBeVisible();
  await expect(sheet).toHaveCount(0);
  await captureScreen('summary-rebalance');

  await page.getByRole('button', { name: 'Log food' }).click();
  await page.getByLabel('Search foods').fill('banana');
  await page
    .getByRole('button', { name: /^Banana/ })
    .first()
    .click();
  await sheet.getByRole('button', { name: 'Log' }).click();
  await page.getByRole('tab', { name: 'Meals' }).click();
  await page.clock.fastForward(10_000);
  await page.getByRole('button', { name: 'Remove Banana' }).scrollIntoViewIfNeeded();
  await captureScreen('meals-off-plan');

  await rebalanceButton.click();
  await expect(sheet.getByRole('heading')).toBeInViewport();
  await captureScreen('rebalance-preview');
});
