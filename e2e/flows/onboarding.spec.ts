import { expect, test } from '../support/fixtures';
import { enterReferenceBody, pickValue, selectOption, submitStep } from '../support/profileForm';

/** The part of a 360 × 640 screen above a numeric keypad. */
const VIEWPORT_ABOVE_KEYBOARD = { width: 360, height: 380 };

test('a new user answers five steps and gets a plan', async ({ page, openApp }) => {
  await openApp({ scenario: null });

  await selectOption(page, /Physique competition/);
  await submitStep(page);
  await pickValue(page, 'Show date', '2027-05-31');
  await submitStep(page);
  await enterReferenceBody(page);
  await submitStep(page);
  await selectOption(page, /Moderately active/);
  await submitStep(page);
  await page.getByRole('button', { name: 'Build my plan' }).click();

  await expect(page.getByRole('img', { name: 'Protein: 0 of 187 g' })).toBeVisible();
});

test.describe('the body step', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp({ scenario: null });
    await submitStep(page);
    await selectOption(page, '12');
    await submitStep(page);
    await enterReferenceBody(page);
  });

  test('the target weight keeps focus while the pace updates', async ({ page }) => {
    await selectOption(page, 'Imperial');
    const targetWeight = page.getByLabel('Target weight');

    await targetWeight.pressSequentially('175');

    await expect(page.getByText('That takes 1.0 lb a week')).toBeVisible();
    await expect(targetWeight).toHaveValue('175');
    await expect(targetWeight).toBeFocused();
  });

  test('one tap submits from the last field in a short viewport', async ({ page }) => {
    await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);
    const continueButton = page.getByRole('button', { name: 'Continue' });
    await page.getByLabel('Body fat').tap();
    await page.keyboard.type('15');
    await expect(page.getByLabel('Body fat')).toBeInViewport({ ratio: 1 });
    await expect(continueButton).toBeInViewport({ ratio: 1 });

    await continueButton.tap();

    await expect(page.getByRole('heading', { name: 'How active are you?' })).toBeVisible();
  });
});
