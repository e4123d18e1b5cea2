import type { Page } from '@playwright/test';

/** Opens Food Search from Summary, to log a food off plan. */
export async function openOffPlanSearch(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Log food' }).click();
  await page.getByRole('searchbox').waitFor();
}

/** Opens the next meal's Meal Detail from Summary. */
export function openNextMeal(page: Page): Promise<void> {
  return page.getByText(/^Next · Meal/).click();
}
