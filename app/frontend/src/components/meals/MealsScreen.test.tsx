import { toInstant } from '@macrocycle/core';
import { screen, within } from '@testing-library/react-native';

import { FIRST_DAY, MONDAY, pressButton, pressControl, pressElement, renderApp } from '@/testing';

function getMealTimes() {
  return screen.getAllByText(/^\d\d:\d\d$/).map((element) => element.children[0]);
}

function getItemStates(mealName: string) {
  return within(screen.getByLabelText(mealName))
    .getAllByRole('checkbox')
    .map((item) => item.props.accessibilityState.checked);
}

test('spreads five meals from 06:30 to 20:30 for a day from 06:00 to 22:00', async () => {
  await renderApp({ url: '/meals' });

  expect(getMealTimes()).toEqual(['06:30', '10:00', '13:30', '17:00', '20:30']);
});

test('lists the meals after midnight last in the same day', async () => {
  const profile = { wakeTime: '15:00', sleepTime: '07:00' };
  await renderApp({
    url: '/meals',
    now: toInstant(MONDAY, '15:10'),
    scenario: { ...FIRST_DAY, profile },
  });

  expect(getMealTimes()).toEqual(['15:30', '19:00', '22:30', '02:00', '05:30']);
});

test('Monday is a high day with more calories than the low Tuesday', async () => {
  await renderApp({ url: '/meals' });
  expect(screen.getByText('High carb · 2,496 kcal')).toBeOnTheScreen();

  await pressControl('tab', /^Tuesday/);

  expect(screen.getByText('Low carb · 2,042 kcal')).toBeOnTheScreen();
});

test('tapping an item marks only that item eaten', async () => {
  await renderApp({ url: '/meals' });

  await pressElement(screen.getAllByRole('checkbox')[0]);

  expect(getItemStates('Meal 1')).toEqual([true, false, false]);
});

test('tapping an eaten item marks it uneaten', async () => {
  await renderApp({ url: '/meals', scenario: { ...FIRST_DAY, adherenceShare: 1 } });

  await pressElement(screen.getAllByRole('checkbox')[0]);

  expect(getItemStates('Meal 1')).toEqual([false, true, true]);
});

test('"Eat all" marks every item of the meal', async () => {
  await renderApp({ url: '/meals' });

  await pressButton('Eat all of Meal 2');

  expect(getItemStates('Meal 2')).toEqual([true, true, true]);
});

test('the items of a future day cannot be marked', async () => {
  await renderApp({ url: '/meals' });

  await pressControl('tab', /^Tuesday/);

  expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
});

test('a day before onboarding says that it does not count', async () => {
  await renderApp({ url: '/meals', now: toInstant('2027-03-10', '09:00') });

  await pressControl('tab', /^Monday/);

  expect(screen.getByText(/doesn't count toward your progress/)).toBeOnTheScreen();
});

test('imperial users see ounces beside the grams of each item', async () => {
  await renderApp({ url: '/meals', scenario: { ...FIRST_DAY, profile: { units: 'imperial' } } });

  expect(screen.getAllByText(/^\d+\.\d\soz$/)).toHaveLength(15);
});
