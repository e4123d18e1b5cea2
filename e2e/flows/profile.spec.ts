import { expect, test } from '../support/fixtures';
import { selectOption } from '../support/profileForm';

test.beforeEach(async ({ page, openApp }) => {
  await openApp({ path: '/settings' });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await selectOption(page, /General health/);
});

test('saving closes the review sheet and the editor', async ({ page }) => {
  await page.getByRole('button', { name: 'Review changes' }).click();
  await page.getByRole('button', { name: 'Update my plan' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('leaving with edits asks before it discards them', async ({ page }) => {
  const messages: string[] = [];
  page.on('dialog', (dialog) => {
    messages.push(dialog.message());
    return dialog.accept();
  });

  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  expect(messages).toEqual([expect.stringContaining('Discard your changes?')]);
});
