import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { enterReferenceBody, pickValue, selectOption, submitStep } from '../support/profileForm';

async function openNextStep(page: Page) {
  await submitStep(page);
  await expect(page.getByRole('button', { name: /Continue|Build my plan/ })).toBeEnabled();
}

test('Onboarding for a competition', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: null });
  await captureScreen('onboarding-1-goal');

  await openNextStep(page);
  await captureScreen('onboarding-2-date-empty');
  await pickValue(page, 'Show date', '2027-06-26');
  await captureScreen('onboarding-2-date');

  await openNextStep(page);
  await enterReferenceBody(page);
  await page.getByLabel('Target weight').fill('75');
  await captureScreen('onboarding-3-body');

  await openNextStep(page);
  await selectOption(page, /Sedentary/);
  await captureScreen('onboarding-4-unreachable');
  await selectOption(page, /Moderately active/);
  await captureScreen('onboarding-4-activity');

  await openNextStep(page);
  const foodPreferencesRow = page.getByRole('button', { name: 'Food preferences' });
  await foodPreferencesRow.scrollIntoViewIfNeeded();
  await captureScreen('onboarding-5-schedule');
  await foodPreferencesRow.click();
  await page.getByRole('checkbox', { name: 'Dairy' }).click();
  await captureScreen('onboarding-5-food-preferences');
});

test('Onboarding errors and notices', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: null });
  await selectOption(page, /General health/);
  await openNextStep(page);
  await selectOption(page, 'Imperial');
  await submitStep(page);
  await captureScreen('onboarding-body-errors');

  await enterReferenceBody(page);
  await openNextStep(page);
  await submitStep(page);
  await captureScreen('onboarding-activity-error');

  await selectOption(page, /Sedentary/);
  await openNextStep(page);
  await selectOption(page, '3');
  await captureScreen('onboarding-meals-suggested');
  await selectOption(page, '7');
  await pickValue(page, 'Wake time', '10:00');
  await captureScreen('onboarding-meals-reduced');
});
