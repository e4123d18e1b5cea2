import noop from 'lodash/noop';

import { sendQuestion } from '../support/chat';
import { test } from '../support/fixtures';

const ASSISTANT_URL_PATTERN = '**/us-central1/assistant';
const REQUEST_TIMEOUT_MS = 20_000;

test('Assistant conversation', async ({ page, context, openApp, captureScreen }) => {
  await openApp({ isPro: true });
  await page.getByRole('button', { name: 'Assistant' }).click();
  await page.getByText('Am I on track?').waitFor();
  await captureScreen('assistant-empty');

  await page.getByRole('button', { name: 'What is left today?' }).click();
  await page.getByText('Remaining:').waitFor();
  await captureScreen('assistant');

  await page.route(ASSISTANT_URL_PATTERN, noop);
  await sendQuestion(page, "I'm out of rice. What else works for my next meal?");
  await page.getByRole('progressbar', { name: 'The assistant is typing' }).waitFor();
  await captureScreen('assistant-typing');

  await page.clock.fastForward(REQUEST_TIMEOUT_MS);
  await page.getByText('Not sent').waitFor();
  await context.setOffline(true);
  await page.getByText("You're offline").waitFor();
  await captureScreen('assistant-failed');

  await context.setOffline(false);
  await page.getByRole('textbox').fill('I eat out twice a week. '.repeat(43));
  await captureScreen('assistant-too-long');
});

test('Assistant at the daily limit', async ({ page, openApp, captureScreen }) => {
  await page.addInitScript(() =>
    localStorage.setItem('messageUsage', JSON.stringify({ date: '2027-03-08', sentCount: 29 })),
  );
  await openApp({ isPro: true });
  await page.getByRole('button', { name: 'Assistant' }).click();
  await page.getByRole('button', { name: 'Am I on track?' }).click();
  await page.getByText('Weight trend:').waitFor();
  await captureScreen('assistant-limit');
});

test('Paywall after a rejected receipt', async ({ page, openApp, captureScreen }) => {
  await page.route(ASSISTANT_URL_PATTERN, (route) =>
    route.continue({ postData: route.request().postData()?.replace('fake-receipt', 'expired') }),
  );
  await openApp({ isPro: true });
  await page.getByRole('button', { name: 'Assistant' }).click();
  await sendQuestion(page, 'Am I on track?');
  await page.getByText("We couldn't confirm your subscription").waitFor();
  await captureScreen('paywall-receipt-rejected');
});
