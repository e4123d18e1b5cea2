import { listDates, toInstant } from '@macrocycle/core';
import { screen } from 'expo-router/testing-library';

import {
  advanceTime,
  FIRST_DAY,
  MONDAY,
  pressButton,
  renderApp,
  restartApp,
  resumeApp,
} from '@/testing';

const BEFORE_BREAKFAST = toInstant(MONDAY, '06:10');

test.each(listDates(MONDAY, 7))(
  'shows 187 g protein for the reference profile on %s',
  async (date) => {
    await renderApp({ now: toInstant(date, '06:10') });

    expect(screen.getByLabelText('Protein: 0 of 187 g')).toBeOnTheScreen();
  },
);

test('counts down to the show in weeks', async () => {
  await renderApp();

  expect(screen.getByText('12 weeks to your show')).toBeOnTheScreen();
});

test('shows the time until the next meal', async () => {
  await renderApp({ now: toInstant(MONDAY, '13:05') });

  expect(screen.getByText('in 25 min')).toBeOnTheScreen();
});

test('shows how long a meal is overdue', async () => {
  await renderApp({ now: toInstant(MONDAY, '07:40') });

  expect(screen.getByText('Due 1 h 10 min ago')).toBeOnTheScreen();
});

test('a double tap on "Mark meal eaten" marks one meal', async () => {
  await renderApp({ now: BEFORE_BREAKFAST });

  await pressButton('Mark meal eaten');
  await pressButton('Mark meal eaten');

  expect(screen.getByText('Next · Meal 2 of 5')).toBeOnTheScreen();
});

test('Undo restores the calories left', async () => {
  await renderApp({ now: BEFORE_BREAKFAST });

  await pressButton('Mark meal eaten');
  await pressButton('Undo');

  expect(screen.getByText('2,496')).toBeOnTheScreen();
});

test('an eaten meal survives a restart', async () => {
  const services = await renderApp({ now: BEFORE_BREAKFAST });
  await pressButton('Mark meal eaten');

  await restartApp(services);

  expect(screen.getByText('Next · Meal 2 of 5')).toBeOnTheScreen();
});

test('a failed save leaves the meal uneaten until Retry succeeds', async () => {
  const { database } = await renderApp({ now: BEFORE_BREAKFAST });
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await pressButton('Mark meal eaten');
  expect(screen.getByText('Next · Meal 1 of 5')).toBeOnTheScreen();

  await pressButton('Retry');
  expect(screen.getByText('Next · Meal 2 of 5')).toBeOnTheScreen();
});

test('a day eaten as planned reads as on target', async () => {
  await renderApp({
    now: toInstant(MONDAY, '21:00'),
    scenario: { ...FIRST_DAY, adherenceShare: 1 },
  });

  expect(screen.getByText('You finished on target.')).toBeOnTheScreen();
});

test('states a safety limit that is in force', async () => {
  await renderApp({ scenario: { ...FIRST_DAY, profile: { birthDate: '2010-01-01' } } });

  expect(screen.getByText(/under 18/)).toBeOnTheScreen();
});

test("shows Monday's plan when the app resumes after Sunday", async () => {
  await renderApp({ now: toInstant('2027-03-14', '21:00') });

  await resumeApp(toInstant('2027-03-15', '06:10'));

  expect(screen.getByText('Monday, March 15')).toBeOnTheScreen();
  expect(screen.getByText('High carb day')).toBeOnTheScreen();
});

test('advances the day at midnight while the app is open', async () => {
  await renderApp({ now: toInstant(MONDAY, '23:59') });

  await advanceTime(90_000);

  expect(screen.getByText('Low carb day')).toBeOnTheScreen();
});

test.each([
  [/Your plan$/, '/plan'],
  [/^Next · Meal 3/, `/meal/${MONDAY}-2`],
  [/^2 earlier meals not logged/, `/meal/${MONDAY}-0`],
])('the button %s opens %s', async (name, expectedPathname) => {
  await renderApp();

  await pressButton(name);

  expect(screen).toHavePathname(expectedPathname);
});
