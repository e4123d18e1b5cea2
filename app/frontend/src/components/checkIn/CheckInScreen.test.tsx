import { addDays, toInstant } from '@macrocycle/core';
import { screen } from 'expo-router/testing-library';

import { enterText, MONDAY, pressButton, renderApp, resumeApp, type Scenario } from '@/testing';
import { BEHIND_PACE } from '@/testing/planScenarios';

const CARD_TITLE = /Your check-in is ready/;

test('the card leads through the Paywall to the check-in without an entitlement', async () => {
  await renderApp({ scenario: BEHIND_PACE });

  await pressButton(CARD_TITLE);
  await pressButton(/^Subscribe/);

  expect(screen.getByText('Behind pace')).toBeOnTheScreen();
});

test('a deep link opens the Paywall without an entitlement', async () => {
  await renderApp({ url: '/check-in' });

  expect(screen).toHavePathname('/paywall');
});

test('a deep link names the next date if no check-in is due', async () => {
  await renderApp({ url: '/check-in', isPro: true });

  expect(screen.getByText('Your next check-in is on Monday, March 29.')).toBeOnTheScreen();
});

test('an accepted change is listed in Your plan until it is reset', async () => {
  await renderApp({ url: '/check-in', scenario: BEHIND_PACE, isPro: true });

  await pressButton('Update my plan');
  await pressButton(/Your plan/);
  expect(screen.getByText('−150 kcal a day')).toBeOnTheScreen();

  await pressButton('Reset changes');
  expect(screen.queryByText(/−150/)).not.toBeOnTheScreen();
});

test('declining removes the card until Undo', async () => {
  await renderApp({ scenario: BEHIND_PACE, isPro: true });
  await pressButton(CARD_TITLE);

  await pressButton('Keep it as it is');
  expect(screen.queryByText(CARD_TITLE)).not.toBeOnTheScreen();

  await pressButton('Undo');
  expect(screen.getByText(CARD_TITLE)).toBeOnTheScreen();
});

test('a weight logged from the check-in makes the pace available', async () => {
  await renderApp({ url: '/check-in', scenario: BEHIND_PACE, isPro: true });
  await resumeApp(toInstant(addDays(MONDAY, 9), '08:00'));

  await pressButton('Log weight');
  await enterText('Weight', '85');
  await pressButton('Save');

  expect(screen.getByText('Needed')).toBeOnTheScreen();
});

test.each<[string, string, Partial<Scenario>]>([
  ['On pace', 'Done', { weeklyLossKg: 0.45 }],
  ['Faster than you need', 'Update my plan', { weeklyLossKg: 1.2 }],
  ['A few more weigh-ins', 'Log weight', { weeklyLossKg: null }],
  ['Give this plan a full week', 'Done', { adherenceShare: 0.3 }],
  ['At your calorie floor', 'Done', { profile: { targetWeightKg: 78, activity: 1.2 } }],
])('the outcome "%s" offers "%s"', async (title, buttonName, overrides) => {
  await renderApp({ url: '/check-in', scenario: { ...BEHIND_PACE, ...overrides }, isPro: true });

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: buttonName })).toBeOnTheScreen();
});
