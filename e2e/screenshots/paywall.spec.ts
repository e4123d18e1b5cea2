import type { Page } from '@playwright/test';

import { SLOW_RESPONSE_MS } from '../../dev/FakeBilling';
import { test } from '../support/fixtures';

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name }).click();
}

test('Paywall through a purchase', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/settings' });
  await page.getByText('Manage subscription').scrollIntoViewIfNeeded();
  await captureScreen('subscription-free');

  await clickButton(page, 'Get Macrocycle Pro');
  await page.getByText('Save 50%').waitFor();
  await captureScreen('paywall');

  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await page.getByText('No subscription to restore').waitFor();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await page.getByRole('link', { name: 'Terms' }).scrollIntoViewIfNeeded();
  await captureScreen('paywall-nothing-to-restore');

  await clickButton(page, 'Subscribe for');
  await page.getByText('paid until').waitFor();
  await page.getByText('Manage subscription').scrollIntoViewIfNeeded();
  await captureScreen('subscription-active');
});

test('Paywall with a slow store', async ({ page, openApp, captureScreen }) => {
  await openApp({ billingOutcome: 'slow' });
  await clickButton(page, 'Assistant');
  await page.getByText('Getting prices').waitFor();
  await captureScreen('paywall-loading');

  await page.clock.fastForward(SLOW_RESPONSE_MS);
  await clickButton(page, 'Subscribe for');
  await page.getByText('Waiting for the App Store').waitFor();
  await captureScreen('paywall-purchasing');
});

test('Paywall with an unavailable store', async ({ page, openApp, captureScreen }) => {
  await openApp({ billingOutcome: 'unavailable' });
  await clickButton(page, 'Assistant');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await captureScreen('paywall-unavailable');
});

for (const billingOutcome of ['pending', 'refused'] as const) {
  test(`Paywall after a ${billingOutcome} purchase`, async ({ page, openApp, captureScreen }) => {
    await openApp({ billingOutcome });
    await clickButton(page, 'Assistant');
    await clickButton(page, 'Subscribe for');
    await page.getByText(/purchase (is waiting|didn't go through)/).waitFor();
    await captureScreen(`paywall-${billingOutcome}`);
  });
}
