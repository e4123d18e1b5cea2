import type { Scenario } from '../../dev/demo/scenarios';
import { test } from '../support/fixtures';

const ON_PACE: Scenario = {
  elapsedDayCount: 28,
  remainingDayCount: 84,
  weeklyLossKg: 0.5,
  adherenceShare: 0.96,
  profile: { targetWeightKg: 77.5 },
};

const SCENARIOS: Record<string, Scenario> = {
  'on-pace': ON_PACE,
  'too-fast': { ...ON_PACE, weeklyLossKg: 1 },
  'too-few-weigh-ins': { ...ON_PACE, weeklyLossKg: null },
  'low-adherence': { ...ON_PACE, weeklyLossKg: 0.25, adherenceShare: 0.4 },
  'at-calorie-floor': {
    ...ON_PACE,
    weeklyLossKg: 0.25,
    profile: { ...ON_PACE.profile, activity: 1.375 },
  },
};

test('Check-in from Summary: too-slow', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: { ...ON_PACE, weeklyLossKg: 0.25 }, isPro: true });
  const card = page.getByRole('button', { name: /check-in is ready/ });
  await card.scrollIntoViewIfNeeded();
  await captureScreen('check-in-card');

  await card.click();
  await page.getByRole('button', { name: 'Update my plan' }).waitFor();
  await captureScreen('check-in-too-slow');

  await page.getByText('Suggested from today').evaluate((heading) => heading.scrollIntoView());
  await captureScreen('check-in-proposal');
});

test('Check-in card without an entitlement', async ({ page, openApp, captureScreen }) => {
  await openApp({ scenario: ON_PACE });
  await page.getByRole('button', { name: /check-in is ready/ }).scrollIntoViewIfNeeded();
  await captureScreen('check-in-card-locked');
});

for (const [name, scenario] of Object.entries(SCENARIOS)) {
  test(`Check-in: ${name}`, async ({ page, openApp, captureScreen }) => {
    await openApp({ scenario, isPro: true });
    await page.getByRole('button', { name: /check-in is ready/ }).click();
    await page.getByText(/^On a medium day/).waitFor();
    await captureScreen(`check-in-${name}`);
  });
}

test('Check-in by deep link: not-due', async ({ page, openApp, captureScreen }) => {
  await openApp({ isPro: true });
  await page.goto('/check-in');
  await page.getByText('No check-in is due').waitFor();
  await captureScreen('check-in-not-due');
});
