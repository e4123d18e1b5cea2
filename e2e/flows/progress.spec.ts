import type { Locator } from '@playwright/test';

import { expect, FIRST_DAY, test } from '../support/fixtures';

const ONE_WEEK = { ...FIRST_DAY, elapsedDayCount: 7, weeklyLossKg: 0.5, adherenceShare: 1 };
const DRAG_STEP_COUNT = 10;

/** Drags one finger from the center of `locator`. Playwright's touchscreen can only tap. */
async function dragFinger(locator: Locator, { xDistance = 0, yDistance = 0 }) {
  const center = await locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await locator.page().context().newCDPSession(locator.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center] });
  for (let step = 1; step <= DRAG_STEP_COUNT; step += 1) {
    const fraction = step / DRAG_STEP_COUNT;
    const point = { x: center.x + xDistance * fraction, y: center.y + yDistance * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a sideways drag on a chart selects a day, and a vertical drag scrolls', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/progress', scenario: ONE_WEEK });
  const chart = page.getByRole('slider', { name: /^Weight chart/ });

  await dragFinger(chart, { xDistance: 150 });
  await expect(chart).toHaveAttribute('aria-valuetext', /^Monday, March 8/);

  await dragFinger(chart, { yDistance: -200 });
  await expect(page.getByRole('radio', { name: '7 days' })).not.toBeInViewport();
});

test('the history logs a weigh-in without a tap on the field, deletes it and restores it', async ({
  page,
  openApp,
}) => {
  await openApp({ path: '/progress', scenario: ONE_WEEK });
  await page.getByRole('button', { name: 'Weight history' }).click();
  const row = page.getByRole('button', { name: /^Mon, Mar 8/ });

  await page.getByRole('button', { name: 'Log weight' }).click();
  await expect(page.getByRole('textbox', { name: 'Weight' })).toBeFocused();
  await page.keyboard.type('81,2');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await row.click();
  await page.getByRole('button', { name: 'Delete weigh-in' }).click();
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(row).toContainText('81.2');
});
