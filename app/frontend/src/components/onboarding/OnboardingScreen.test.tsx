import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { getActivePlan, runAction } from '@/actions/action';
import { readPlanDays } from '@/db/plan';
import { readLatestWeightEntries } from '@/db/weightEntries';
import {
  advanceTime,
  enterText,
  MONDAY,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
} from '@/testing';

const COOLDOWN_MS = 500;

async function submitStep() {
  await pressButton('Continue');
  await advanceTime(COOLDOWN_MS);
}

async function openBodyStep() {
  const services = await renderApp({ scenario: null });
  await pressControl('radio', /Physique competition/);
  await submitStep();
  await pickValue('Show date', '2027-05-31');
  await submitStep();
  return services;
}

async function enterReferenceBody() {
  await pressControl('radio', 'Male');
  await pickValue('Birth date', '1997-01-15');
  await enterText('Height', '180');
  await enterText('Current weight', '85');
}

async function openScheduleStep() {
  const services = await openBodyStep();
  await enterReferenceBody();
  await submitStep();
  await pressControl('radio', /Moderately active/);
  await submitStep();
  return services;
}

test('the reference profile gets 187 g protein on every day of the week', async () => {
  const { database } = await openScheduleStep();

  await pressButton('Build my plan');

  expect(screen.getByLabelText('Protein: 0 of 187 g')).toBeOnTheScreen();
  const days = await database.runTransaction((connection) =>
    readPlanDays(connection, MONDAY, '2027-03-14'),
  );
  expect(days.map((day) => day.proteinG)).toEqual(Array(7).fill(187));
});

test('creates no weight entry', async () => {
  const { database } = await openScheduleStep();

  await pressButton('Build my plan');

  expect(await database.runTransaction(readLatestWeightEntries)).toEqual([]);
});

test('the health goal skips the target date', async () => {
  await renderApp({ scenario: null });
  await pressControl('radio', /General health/);

  await submitStep();

  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Tell us about you')).toBeOnTheScreen();
});

test('keeps the answers of a step after going back', async () => {
  await openBodyStep();
  await enterText('Current weight', '82,5');

  await pressButton('Back');
  await submitStep();

  expect(screen.getByLabelText('Current weight')).toHaveDisplayValue('82,5');
});

test("Android's back button opens the previous step", async () => {
  await renderApp({ scenario: null });
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await submitStep();
  platform.restore();
  const [[, handleBackPress]] = addEventListener.mock.calls;

  act(() => void handleBackPress());

  expect(screen.getByLabelText('Step 1 of 5')).toBeOnTheScreen();
});

test('blocks a weight of 20 kg with a range error', async () => {
  await openBodyStep();
  await enterReferenceBody();
  await enterText('Current weight', '20');

  await submitStep();

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a weight between 35 and 250 kg.');
});

test('removes each error when its field is corrected', async () => {
  await openBodyStep();
  await submitStep();
  expect(screen.getAllByRole('alert')).toHaveLength(4);

  await enterReferenceBody();

  expect(screen.queryAllByRole('alert')).toEqual([]);
});

test('states the ranges in imperial units in a US locale', async () => {
  const { useLocales } = jest.requireMock('expo-localization');
  useLocales.mockReturnValue([{ languageTag: 'en-US', measurementSystem: 'us' }]);
  await openBodyStep();

  await submitStep();

  expect(screen.getByText('Enter a weight between 77.2 and 551.2 lb.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a height between 3 ft 11 in and 7 ft 7 in.')).toBeOnTheScreen();
});

test('replaces an unreachable target with the suggested weight', async () => {
  await openBodyStep();
  await enterReferenceBody();
  await enterText('Target weight', '70');
  await submitStep();
  await pressControl('radio', /Sedentary/);
  expect(screen.getByText(/70.0 kg can't be reached safely/)).toBeOnTheScreen();

  await pressButton(/^Aim for/);

  expect(screen.getByText('Within reach')).toBeOnTheScreen();
});

test('says when the meal count is reduced', async () => {
  await openScheduleStep();

  await pickValue('Sleep time', '14:00');

  expect(screen.getByText(/your day fits 4 meals instead of 5/)).toBeOnTheScreen();
});

test('suggests the meal count that covers the day', async () => {
  await openScheduleStep();

  await pressControl('radio', '3');

  expect(screen.getByRole('button', { name: 'Use 4 meals' })).toBeOnTheScreen();
});

test('saves the food preferences of the last step', async () => {
  const { database } = await openScheduleStep();
  await pressButton(/^Food preferences/);
  await pressControl('radio', 'Vegan');
  await pressButton('Done');

  await pressButton('Build my plan');

  const { profile } = await runAction(database, getActivePlan, undefined);
  expect(profile.foodPreferences.diet).toBe('vegan');
});
