import type { Locator } from '@playwright/test';

import { expect, FIRST_DAY, TEN_WEEKS_INTO_PREP, test } from '../support/fixtures';

const THREE_WEEKS_LATER = '2027-03-31T08:00:00+02:00';

function scrollToTop(locator: Locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('Progress in a prep', async ({ page, openApp, captureScreen }) => {
  await openApp({
    path: '/progress',
    scenario: { ...TEN_WEEKS_INTO_PREP, elapsedDayCount: 91 },
    isPro: true,
  });
  await captureScreen('progress');

  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen('progress-7-days');

  await page.getByRole('radio', { name: '90 days' }).click();
  await captureScreen('progress-90-days');
  await scrollToTop(page.getByText('Macros eaten'));
  await captureScreen('progress-90-days-macros');

  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('slider', { name: /^Weight chart/ }).tap();
  await page.getByRole('slider', { name: /^Macros chart/ }).tap();
  await expect(page.getByRole('button', { name: 'Show the whole period' })).toHaveCount(2);
  await captureScreen('progress-selected-day');

  await page.getByRole('button', { name: 'Weight history' }).click();
  await expect(page.getByText('Week of March 1, 2027')).toBeVisible();
  await captureScreen('weight-history');

  await page.getByRole('button', { name: /Mar 7/ }).click();
  await expect(page.getByRole('button', { name: 'Delete weigh-in' })).toBeInViewport({ ratio: 1 });
  await captureScreen('weight-edit');
});

test('Progress on the first day', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/progress' });
  await captureScreen('progress-empty');

  await page.getByRole('button', { name: 'Log weight' }).first().click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await captureScreen('weight-log');

  await page.getByRole('textbox', { name: 'Weight' }).fill('20');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('weight-error');

  await page.getByRole('textbox', { name: 'Weight' }).fill('84.6');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('progress-first-weight');
});

test('Progress in a stall, in pounds', async ({ page, openApp, captureScreen }) => {
  await openApp({
    path: '/progress',
    scenario: {
      ...FIRST_DAY,
      elapsedDayCount: 24,
      weeklyLossKg: 0.15,
      adherenceShare: 0.6,
      profile: { units: 'imperial', targetWeightKg: 77 },
    },
    isPro: true,
  });
  await captureScreen('progress-stall');

  await scrollToTop(page.getByRole('heading', { name: 'Insights', exact: true }));
  await captureScreen('progress-insights');
});

test('The weigh-in prompts', async ({ page, openApp, captureScreen }) => {
  await openApp({
    scenario: { ...FIRST_DAY, elapsedDayCount: 3, weeklyLossKg: 0.5 },
    time: '2027-03-08T05:50:00+01:00',
  });
  await scrollToTop(page.getByText("Log today's weight"));
  await captureScreen('weigh-in');

  await page.clock.setSystemTime(THREE_WEEKS_LATER);
  await page.clock.fastForward('01:00');
  await scrollToTop(page.getByText('Time for a fresh weight'));
  await captureScreen('weigh-in-after-absence');

  await page.getByRole('tab', { name: 'Progress' }).click();
  await page.getByRole('radio', { name: '7 days' }).click();
  await captureScreen('progress-after-absence');
});

test('Progress after a diet break', async ({ page, openApp, captureScreen }) => {
  const scenario = { ...FIRST_DAY, elapsedDayCount: 21, weeklyLossKg: 0.5, adherenceShare: 1 };
  const profile = { dietBreakStartDates: ['2027-03-01'] };
  await openApp({ path: '/progress', scenario: { ...scenario, profile } });
  await page.getByText(/leaves out your diet break/).waitFor();
  await captureScreen('progress-diet-break');
});
