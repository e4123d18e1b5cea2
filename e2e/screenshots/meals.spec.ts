import { FIRST_DAY, test } from '../support/fixtures';

test('Meals', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/meals', scenario: { ...FIRST_DAY, adherenceShare: 1 } });
  await captureScreen('meals');

  await page.getByRole('tab', { name: 'Tuesday' }).click();
  await captureScreen('meals-future-day');
});
