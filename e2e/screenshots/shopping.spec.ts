import { expect, FIRST_DAY, test } from '../support/fixtures';

test('Shopping list for the rest of the week', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/meals' });
  await page.getByRole('button', { name: 'Shopping list' }).click();
  await expect(page.getByText('Produce')).toBeVisible();
  await page.getByRole('checkbox').first().click();
  await captureScreen('shopping-list');
});

test('Shopping list on Sunday night, in imperial units', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({
    path: '/meals',
    scenario: { ...FIRST_DAY, adherenceShare: 1, profile: { units: 'imperial' } },
    time: '2027-03-14T21:00:00+01:00',
  });
  await page.getByRole('button', { name: 'Shopping list' }).click();
  await page.getByRole('radio', { name: 'Rest of this week' }).click();
  await expect(page.getByText('Nothing left to buy')).toBeVisible();
  await captureScreen('shopping-list-empty');

  await page.getByRole('button', { name: 'Shop for next week' }).click();
  await expect(page.getByText('Produce')).toBeVisible();
  await captureScreen('shopping-list-imperial');

  await page.getByRole('checkbox').last().scrollIntoViewIfNeeded();
  await captureScreen('shopping-list-end');
});
