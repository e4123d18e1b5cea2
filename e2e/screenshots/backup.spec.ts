import { downloadBackup, pickBackup } from '../support/backupFiles';
import { expect, TEN_WEEKS_INTO_PREP, test } from '../support/fixtures';

test('Backup and restore', async ({ page, openApp, captureScreen }) => {
  await openApp({ path: '/settings', scenario: TEN_WEEKS_INTO_PREP });
  const backup = await downloadBackup(page);
  await page
    .getByRole('heading', { name: 'Your data' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen('backup-section');

  await pickBackup(page, 'Restore a backup', backup.subarray(0, 1000));
  await expect(page.getByText('This backup is incomplete')).toBeInViewport();
  await captureScreen('backup-rejected');

  await pickBackup(page, 'Choose another file', backup);
  await expect(page.getByText('Restore this backup?')).toBeInViewport();
  await captureScreen('backup-preview');

  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Delete all data' }).click();
  await expect(page.getByText('What are you dieting for?')).toBeVisible();
  await captureScreen('backup-onboarding');

  await pickBackup(page, 'Restore a backup', backup);
  await expect(page.getByText('Restore this backup?')).toBeInViewport();
  await captureScreen('backup-onboarding-preview');
});

test('Recovery from a database error', async ({ page, openApp, captureScreen }) => {
  await openApp({ sqlScript: 'DROP TABLE planWeeks' });
  await expect(page.getByRole('button', { name: 'Save a backup' })).toBeVisible();
  await captureScreen('recovery-database');
});

test('Recovery from a newer database', async ({ page, openApp, captureScreen }) => {
  await openApp({ sqlScript: 'PRAGMA user_version = 99' });
  await page.reload();
  await expect(page.getByText('Update to continue')).toBeVisible();
  await captureScreen('recovery-newer-database');
});
