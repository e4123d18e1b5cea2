import { expect, FIRST_DAY, test } from '../support/fixtures';

const TRAINING_DAY = {
  ...FIRST_DAY,
  adherenceShare: 1,
  profile: { trainingWeekdays: [0], trainingTime: '12:00' },
};

test('Meals of today, next week and a past week', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/meals', scenario: { ...TRAINING_DAY, elapsedDayCount: 14 } });
  await captureScreen('meals');

  await page.getByRole('button', { name: 'Show the week after' }).click();
  await expect(page.getByText(/You can tick these off/)).toBeVisible();
  await captureScreen('meals-next-week');

  await page.getByRole('button', { name: 'Today' }).click();
  await page.getByRole('button', { name: 'Show the week before' }).dblclick();
  await expect(page.getByRole('button', { name: 'Show the week before' })).toBeDisabled();
  await expect(page.getByText('You ate')).toBeVisible();
  await captureScreen('meals-past-week');
});

test('Meals with a skipped meal, a gap and an empty meal', async ({
  page,
  openApp,
  captureScreen,
}) => {
  async function removeItems(mealName: string, itemCount: number) {
    const itemMenus = page.getByRole('button', { name: /^Options for/ });
    await page.getByRole('button', { name: `Open ${mealName}` }).click();
    for (let removedCount = 1; removedCount <= itemCount; removedCount += 1) {
      await itemMenus.first().click();
      await page.getByRole('menuitem', { name: 'Remove' }).click();
      await expect(itemMenus).toHaveCount(3 - removedCount);
    }
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  await openApp({ path: '/meals', scenario: { ...FIRST_DAY, adherenceShare: 1 } });
  await page.getByRole('button', { name: 'Open Meal 3' }).click();
  await page.getByRole('button', { name: 'Meal options' }).click();
  await page.getByRole('menuitem', { name: 'Skip this meal' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await removeItems('Meal 4', 1);
  await removeItems('Meal 5', 3);
  await page.clock.fastForward(10_000);

  await page.getByText('No foods in this meal.').scrollIntoViewIfNeeded();
  await captureScreen('meals-skipped-gap-empty');
});
