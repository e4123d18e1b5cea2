import { toInstant } from '@macrocycle/core';
import { screen, within } from '@testing-library/react-native';

import { DayTypeBars } from '@/components/nutrition/DayTypeBars';
import {
  FIRST_DAY,
  MONDAY,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  resumeApp,
} from '@/testing';

import { MealItemRow } from './MealItemRow';

// The real components, wrapped to record their renders.
jest.mock('./MealItemRow', () => ({
  MealItemRow: jest.fn(jest.requireActual('./MealItemRow').MealItemRow),
}));
jest.mock('@/components/nutrition/DayTypeBars', () => {
  const actualModule = jest.requireActual('@/components/nutrition/DayTypeBars');
  return { ...actualModule, DayTypeBars: jest.fn(actualModule.DayTypeBars) };
});

function getMealTimes() {
  return screen.getAllByText(/^\d\d:\d\d$/).map((element) => element.children[0]);
}

function getItemStates(mealName: string) {
  return within(screen.getByLabelText(mealName))
    .getAllByRole('checkbox')
    .map((item) => item.props.accessibilityState.checked);
}

/** Removes the first `itemCount` items in Meal Detail and returns to Meals. */
async function removeItems(mealName: string, itemCount: number) {
  await pressButton(`Open ${mealName}`);
  for (let removedCount = 0; removedCount < itemCount; removedCount += 1) {
    await pressElement(screen.getAllByRole('button', { name: /^Options for/ })[0]);
    await pressControl('menuitem', 'Remove');
  }
  await pressButton('Back');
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

test('marking an item renders no other meal and no day of the strip', async () => {
  await renderApp({ url: '/meals' });
  jest.mocked(MealItemRow).mockClear();
  jest.mocked(DayTypeBars).mockClear();

  await pressElement(screen.getAllByRole('checkbox')[0]);

  const renderedMealIds = jest.mocked(MealItemRow).mock.calls.map(([{ item }]) => item.mealId);
  expect(new Set(renderedMealIds)).toEqual(new Set([`${MONDAY}-0`]));
  expect(DayTypeBars).not.toHaveBeenCalled();
});

test('labels the meal after training', async () => {
  const profile = { trainingWeekdays: [0], trainingTime: '16:00' };
  await renderApp({ url: '/meals', scenario: { ...FIRST_DAY, profile } });

  expect(screen.getByLabelText('Meal 4')).toHaveTextContent(/After training/);
});

test('a meal that misses its target states the gap', async () => {
  await renderApp({ url: '/meals' });

  await removeItems('Meal 3', 1);

  expect(screen.getByLabelText('Meal 3')).toHaveTextContent(/\d+ g protein short/);
});

test('an empty meal offers to add a food', async () => {
  await renderApp({ url: '/meals' });
  await removeItems('Meal 3', 3);

  await pressButton('Add food');

  expect(screen.getByText('Add to Meal 3')).toBeOnTheScreen();
});

test('paging ends at next week', async () => {
  await renderApp({ url: '/meals' });

  await pressButton('Show the week after');

  expect(screen.getByRole('tab', { name: 'Monday, March 15, High carb day' })).toBeSelected();
  expect(screen.getByRole('button', { name: 'Show the week after' })).toBeDisabled();
});

test('a week of an absence has no plan and leads back to today', async () => {
  await renderApp({ url: '/meals' });
  await resumeApp(toInstant('2027-03-24', '09:00'));

  await pressButton('Show the week before');
  expect(screen.getByText('No plan for this week')).toBeOnTheScreen();

  await pressButton('Back to today');
  expect(screen.getByRole('tab', { name: /^Wednesday, March 24/ })).toBeSelected();
});
