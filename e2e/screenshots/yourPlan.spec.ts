import type { Page } from '@playwright/test';

import { UNREACHABLE_TARGET } from '@/testing/planScenarios';

import { expect, FIRST_DAY, test } from '../support/fixtures';

const FOUR_WEEKS_IN = { ...FIRST_DAY, elapsedDayCount: 30, weeklyLossKg: 0.25, adherenceShare: 1 };
const WEDNESDAY_TIME = '2027-03-10T13:05:00+01:00';

async function openPlan(page: Page) {
  await page.getByRole('button', { name: /Your plan/ }).click();
  await page.getByRole('heading', { name: 'How we got there' }).waitFor();
}

async function waitForToastTimeout(page: Page) {
  const undoButton = page.getByRole('button', { name: 'Undo' });
  await expect(undoButton).toBeInViewport();
  await page.clock.fastForward(10_000);
  await expect(undoButton).not.toBeInViewport();
}

async function scrollToHeading(page: Page, name: string) {
  await page.getByRole('heading', { name }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

test('Your plan in a prep', async ({ page, openApp, captureScreen }) => {
  await openApp({
    time: WEDNESDAY_TIME,
    isPro: true,
    scenario: { ...FOUR_WEEKS_IN, profile: { targetWeightKg: 77.5, bodyFatPct: 15 } },
  });
  await openPlan(page);
  await captureScreen('plan');

  await page.getByRole('button', { name: "Open this week's check-in" }).click();
  await page.getByRole('button', { name: 'Update my plan' }).click();
  await waitForToastTimeout(page);
  await scrollToHeading(page, 'How we got there');
  await captureScreen('plan-forecast');

  await scrollToHeading(page, 'Body composition');
  await captureScreen('plan-changes');

  await page.getByRole('button', { name: 'Start a diet break' }).click();
  await waitForToastTimeout(page);
  await scrollToHeading(page, 'Diet break · Day 1 of 7');
  await captureScreen('plan-diet-break');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen('summary-diet-break');
});

test('Your plan with an unreachable target', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: UNREACHABLE_TARGET });
  await openPlan(page);
  await scrollToHeading(page, 'How we got there');
  await captureScreen('plan-basal-floor');

  await scrollToHeading(page, 'Road to the stage');
  await captureScreen('plan-unreachable');
});

test('Your plan with a distant date and no target', async ({ page, openApp, captureScreen }) => {
  await openApp({
    scenario: {
      ...FIRST_DAY,
      remainingDayCount: 500,
      profile: { goal: 'event', startWeightKg: 125, units: 'imperial' },
    },
  });
  await openPlan(page);
  await scrollToHeading(page, 'Road to your event');
  await captureScreen('plan-no-target');

  await page.getByRole('heading', { name: 'Week by week' }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText('July 20, 2028', { exact: true })).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
  await expect(page.getByText('Week 72', { exact: true })).toBeVisible();
  await captureScreen('plan-last-weeks');
});

test('Your plan for the health goal with a safety limit', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({
    scenario: {
      ...FIRST_DAY,
      profile: { goal: 'health', sex: 'female', heightCm: 152, startWeightKg: 48, activity: 1.2 },
    },
  });
  await openPlan(page);
  await captureScreen('plan-safety-limit');

  await scrollToHeading(page, 'How we got there');
  await captureScreen('plan-health');
});

test('Your plan after its weigh-in is corrected', async ({ page, openApp, captureScreen }) => {
  await openApp({
    path: '/weight-history',
    scenario: { ...FIRST_DAY, elapsedDayCount: 8, weeklyLossKg: 3 },
  });
  await page.getByRole('button', { name: /Mar 7/ }).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('80');
  await page.getByRole('button', { name: 'Save' }).click();
  await waitForToastTimeout(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await openPlan(page);
  await captureScreen('plan-outdated-week');
});

for (const [name, remainingDayCount] of [
  ['summary-target-day', 0],
  ['summary-result', -3],
] as const) {
  test(`Goal result: ${name}`, async ({ page, openApp, captureScreen }) => {
    const profile = { targetWeightKg: 82.5 };
    await openApp({
      scenario: { ...FOUR_WEEKS_IN, remainingDayCount, weeklyLossKg: 0.6, profile },
    });
    await page.getByText('Finish', { exact: true }).waitFor();
    await captureScreen(name);
  });
}

test('Your plan after the date without a final weight', async ({
  page,
  openApp,
  captureScreen,
}) => {
  await openApp({ scenario: { ...FOUR_WEEKS_IN, remainingDayCount: -3, weeklyLossKg: null } });
  await openPlan(page);
  await captureScreen('plan-no-final-weight');
});
