import { sendQuestion } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('the bot icon opens the Paywall, and a purchase unlocks the assistant', async ({
  page,
  openApp,
}) => {
  await openApp();
  await page.getByRole('button', { name: 'Assistant' }).click();
  await expect(page.getByRole('heading', { name: 'Macrocycle Pro' })).toBeVisible();

  await page.getByRole('button', { name: 'Subscribe for $59.99 a year' }).click();
  await page.getByRole('button', { name: 'What is left today?' }).click();

  await expect(page.getByText(/Remaining: \d+ kcal/)).toBeVisible();
});

test('an offline message fails, and Retry sends it once', async ({ page, context, openApp }) => {
  await openApp({ isPro: true });
  await page.getByRole('button', { name: 'Assistant' }).click();
  await context.setOffline(true);
  await sendQuestion(page, 'How much is left?');
  await expect(page.getByText('Not sent')).toBeVisible();

  await context.setOffline(false);
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText(/Remaining: \d+ kcal/)).toHaveCount(1);
  await expect(page.getByText('29 messages left today')).toBeVisible();
});
