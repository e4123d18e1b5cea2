import { expect, FIRST_DAY, test } from '../support/fixtures';

test('a planned meal takes one tap from Summary and survives a reload', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Mark meal eaten' }).tap();
  await expect(page.getByText('Meal 3 eaten')).toBeVisible();

  await page.reload();

  await expect(page.getByText('Next · Meal 4 of 5')).toBeVisible();
});

test('a five-meal day takes five taps from Summary', async ({ page, openApp }) => {
  await openApp({ time: '2027-03-08T06:10:00+01:00' });

  for (const mealNumber of [1, 2, 3, 4, 5]) {
    await page.getByRole('button', { name: 'Mark meal eaten' }).tap();
    await expect(page.getByText(`Meal ${mealNumber} eaten`)).toBeVisible();
  }

  await expect(page.getByText('You finished on target.')).toBeVisible();
});

test('Meals opens with the next meal in view, also after that meal changes', async ({
  page,
  openApp,
}) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp({ scenario: { ...FIRST_DAY, adherenceShare: 1 } });

  await page.getByRole('tab', { name: 'Meals' }).tap();
  await expect(page.getByRole('group', { name: 'Meal 3' })).toBeInViewport({ ratio: 0.99 });

  await page.getByRole('tab', { name: 'Summary' }).tap();
  await page.getByRole('button', { name: 'Mark meal eaten' }).tap();
  await expect(page.getByText('Meal 3 eaten')).toBeVisible();
  await page.getByRole('tab', { name: 'Meals' }).tap();
  await expect(page.getByRole('group', { name: 'Meal 4' })).toBeInViewport({ ratio: 0.99 });
});

test('a swipe to the left on the date strip shows next week', async ({ page, openApp }) => {
  await openApp({ path: '/meals' });

  await page
    .getByRole('tab', { name: 'Saturday' })
    .dragTo(page.getByRole('tab', { name: 'Tuesday' }), { steps: 10 });

  await expect(page.getByRole('tab', { name: 'Monday, March 15', selected: true })).toBeVisible();
});

test('quick add takes typing at once and reopens if the text is not discarded', async ({
  page,
  openApp,
}) => {
  await openApp();
  const caloriesField = page.getByLabel('Calories');
  await page.getByRole('button', { name: 'Log food' }).tap();
  await page.getByRole('button', { name: 'Quick add' }).tap();
  await expect(caloriesField).toBeFocused();
  await page.keyboard.type('400');

  const confirmation = page.waitForEvent('dialog');
  await page
    .getByRole('button', { name: 'Close' })
    .last()
    .click({ position: { x: 200, y: 100 } });
  await (await confirmation).dismiss();

  await expect(caloriesField).toBeInViewport();
  await expect(caloriesField).toHaveValue('400');
});
