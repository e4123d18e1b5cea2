import type { Page } from '@playwright/test';

import { expect, TEN_WEEKS_INTO_PREP, test } from '../support/fixtures';

async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page
    .getByRole('heading', { name, exact: true })
    .evaluate((heading) => heading.scrollIntoView());
}

test('Settings', async ({ page, openApp, captureScreen }) => {
  const profile = { ...TEN_WEEKS_INTO_PREP.profile, trainingWeekdays: [0, 2, 4, 6] };
  await openApp({ path: '/settings', scenario: { ...TEN_WEEKS_INTO_PREP, profile }, isPro: true });
  await captureScreen('settings');

  await page.getByRole('switch', { name: 'Meal reminders' }).click();
  await page.getByRole('radio', { name: '15 min' }).click();
  await scrollToHeading(page, 'Reminders');
  await captureScreen('settings-reminders');

  await scrollToHeading(page, 'About');
  await captureScreen('settings-end');
});

test('Reminders without permission', async ({ page, openApp, captureScreen }) => {
  await openApp({ permissionAnswer: 'denied' });
  const acceptButton = page.getByRole('button', { name: 'Remind me' });
  await acceptButton.evaluate((button) => button.scrollIntoView());
  await captureScreen('reminder-offer');

  await acceptButton.click();
  await expect(page.getByText('Reminders need notifications.')).toBeInViewport();
  await captureScreen('reminder-offer-denied');

  await page.clock.fastForward('00:10');
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await page.getByText('Physique competition').scrollIntoViewIfNeeded();
  await captureScreen('settings-imperial');
  await scrollToHeading(page, 'Reminders');
  await captureScreen('settings-reminders-denied');
});

test('About, Privacy and Terms', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: /^Terms of use/ }).click();
  await captureScreen('terms');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^About Macrocycle/ }).click();
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await captureScreen('about');
  await scrollToHeading(page, 'Sources');
  await captureScreen('about-sources');

  await page.getByRole('button', { name: /^Privacy/ }).click();
  await captureScreen('privacy');
  await scrollToHeading(page, 'What stays with you');
  await captureScreen('privacy-end');
});
