import { downloadBackup, pickBackup } from '../support/backupFiles';
import { expect, test } from '../support/fixtures';

test('a backup restores an eaten meal after all data is deleted', async ({ page, openApp }) => {
  await openApp();
  await page.getByRole('button', { name: 'Mark meal eaten' }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  const backup = await downloadBackup(page);
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await expect(page.getByText('What are you dieting for?')).toBeVisible();

  await pickBackup(page, 'Restore a backup', backup);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByText('Next · Meal 4 of 5')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});
