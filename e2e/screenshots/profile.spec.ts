import { BEHIND_PACE } from '@/testing/planScenarios';

import { expect, FIRST_DAY, test } from '../support/fixtures';
import { selectOption } from '../support/profileForm';

test('Edit profile', async ({ page, openApp, captureScreen }) => {
  const profile = { targetWeightKg: 79, bodyFatPct: 15 };
  await openApp({ path: '/settings', scenario: { ...FIRST_DAY, profile } });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen('profile-goal');

  await selectOption(page, 'Body');
  await page.getByLabel('Current weight').fill('83.5');
  await captureScreen('profile-body');

  await page.getByRole('button', { name: 'Review changes' }).click();
  await expect(page.getByRole('heading', { name: 'Your new targets' })).toBeInViewport();
  await captureScreen('profile-review');
});

test('Edit profile after the target date', async ({ page, openApp, captureScreen }) => {
  const scenario = { ...FIRST_DAY, elapsedDayCount: 20, remainingDayCount: -2 };
  await openApp({ path: '/settings', scenario });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await captureScreen('profile-next-goal');
});

test('Food preferences with excluded foods', async ({ page, openApp, captureScreen }) => {
  const excludedFoodIds = ['deli-turkey', 'sirloin-steak-cooked'];
  const profile = { foodPreferences: { exclusions: ['shellfish' as const], excludedFoodIds } };
  await openApp({ path: '/settings', scenario: { ...FIRST_DAY, profile } });
  await page.getByRole('button', { name: 'Food preferences' }).click();
  await captureScreen('food-preferences');
});

test('Food preferences without a workable protein', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Food preferences' }).click();
  await page.getByRole('radio', { name: 'Vegan' }).click();
  for (const name of ['Soy', 'Gluten', 'Peanut']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen('food-preferences-unworkable');
});

test('Training', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Training' }).click();
  await page.getByRole('heading', { name: 'Carb cycle' }).waitFor();
  await captureScreen('training-empty');

  for (const name of ['Monday', 'Tuesday', 'Thursday', 'Friday']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await captureScreen('training');
});

test('Edit profile with a weight trend', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/profile', scenario: BEHIND_PACE });
  await page.getByText('Estimated from your weight trend.').scrollIntoViewIfNeeded();
  await captureScreen('profile-trend-forecast');
});
