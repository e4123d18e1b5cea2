import { expect, type Page } from '@playwright/test';

/** Sets a date field to `YYYY-MM-DD`, or a time field to `HH:mm`. */
export async function pickValue(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: label }).click();
  const picker = page.getByRole('dialog', { name: label });
  await picker.locator('input').fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
  await expect(picker).toBeHidden();
}

export function selectOption(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function submitStep(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Continue' }).click();
}

export async function enterReferenceBody(page: Page): Promise<void> {
  await selectOption(page, 'Male');
  await selectOption(page, 'Metric');
  await pickValue(page, 'Birth date', '1997-01-15');
  await page.getByLabel('Height').fill('180');
  await page.getByLabel('Current weight').fill('85');
}
