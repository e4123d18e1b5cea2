import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Presses "Save a backup" and returns the bytes of the file. */
export async function downloadBackup(page: Page): Promise<Buffer> {
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /^Save a backup/ }).click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

/** Presses the button `buttonName` and picks a file that contains `buffer`. */
export async function pickBackup(page: Page, buttonName: string, buffer: Buffer): Promise<void> {
  const chooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  const chooser = await chooserPromise;
  await chooser.setFiles({
    name: 'macrocycle-backup-2027-03-08.json',
    mimeType: 'application/json',
    buffer,
  });
}
