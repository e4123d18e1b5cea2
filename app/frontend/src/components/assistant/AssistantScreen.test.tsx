import { addDays, toInstant } from '@macrocycle/core';
import { act, fireEvent } from '@testing-library/react-native';
import { screen } from 'expo-router/testing-library';
import noop from 'lodash/noop';

import { AssistantError } from '@/services/assistantError';
import {
  advanceTime,
  enterText,
  MONDAY,
  pressButton,
  renderApp,
  restartApp,
  resumeApp,
  selectMenuItem,
} from '@/testing';

const QUESTION = 'Is rice fine before bed?';
const ANSWER = 'Yes, within your carbs.';

async function openChat() {
  const services = await renderApp({ url: '/assistant', isPro: true });
  services.assistant.sendMessage.mockResolvedValue(ANSWER);
  return services;
}

async function sendQuestion() {
  await enterText('Message', QUESTION);
  await pressButton('Send');
}

test('sends a starter question with the plan and the receipt', async () => {
  const { assistant } = await openChat();

  await pressButton('What is left today?');

  expect(assistant.sendMessage).toHaveBeenCalledWith({
    message: 'What is left today?',
    context: expect.stringContaining('187 g protein'),
    receipt: { store: 'apple', token: expect.stringMatching(/^fake-receipt:/) },
  });
});

test('marks an offline message failed, and a double tap on Retry sends it once', async () => {
  const { assistant, network } = await openChat();
  act(() => network.setOnline(false));
  assistant.sendMessage.mockRejectedValueOnce(new AssistantError('unavailable'));
  await sendQuestion();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
  act(() => network.setOnline(true));

  fireEvent.press(screen.getByText('Retry'));
  await pressButton('Retry');

  expect(assistant.sendMessage).toHaveBeenCalledTimes(2);
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  expect(screen.getByText('29 messages left today')).toBeOnTheScreen();
});

test('reopens a message interrupted by an app exit as failed', async () => {
  const services = await openChat();
  services.assistant.sendMessage.mockReturnValue(new Promise(noop));
  await sendQuestion();
  expect(screen.getByLabelText('The assistant is typing')).toBeOnTheScreen();

  await restartApp(services, { url: '/assistant' });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('saves an answer that arrives after the screen was left', async () => {
  const { assistant } = await openChat();
  assistant.sendMessage.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 5000, ANSWER)),
  );
  await sendQuestion();
  await pressButton('Back');

  await advanceTime(5000);
  await pressButton('Assistant');

  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test.each(['Close', 'Restore'])('a 403 opens the Paywall, and %s returns', async (buttonName) => {
  const { assistant } = await openChat();
  assistant.sendMessage.mockRejectedValue(new AssistantError('notEntitled'));
  await sendQuestion();
  expect(screen).toHavePathname('/paywall');

  await pressButton(buttonName);

  expect(screen).toHavePathname('/assistant');
});

test('blocks sending after the 30th message until local midnight', async () => {
  const services = await openChat();
  const usage = { date: MONDAY, sentCount: 29 };
  await services.secureStorage.setItem('messageUsage', JSON.stringify(usage));
  await restartApp(services, { url: '/assistant' });
  await sendQuestion();
  await enterText('Message', QUESTION);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  await resumeApp(toInstant(addDays(MONDAY, 1), '00:00'));

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

test('clearing the conversation deletes the messages but not the daily count', async () => {
  const services = await openChat();
  await sendQuestion();

  await selectMenuItem('Conversation options', 'Clear conversation');
  await restartApp(services, { url: '/assistant' });

  expect(screen.queryByText(ANSWER)).toBeNull();
  expect(screen.getByText('29 messages left today')).toBeOnTheScreen();
});

test('blocks a message of 1,001 characters', async () => {
  await openChat();

  await enterText('Message', 'a'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent('Too long: 1,001 / 1,000');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('keeps the draft if the user declines to discard it', async () => {
  const { nativeControls } = await openChat();
  nativeControls.requestConfirmation.mockResolvedValue(false);
  await enterText('Message', QUESTION);

  await pressButton('Back');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(QUESTION);
});

test('shows the medical note on the first visit only', async () => {
  await openChat();
  expect(screen.getByText(/not medical advice/)).toBeOnTheScreen();

  await pressButton('Back');
  await pressButton('Assistant');

  expect(screen.queryByText(/not medical advice/)).toBeNull();
});
