import { createFoodEntry, upsertOffPlanEntry } from '@macrocycle/core';
import { logQuickAdd } from '@macrocycle/core/src/testing/logQuickAdd';
import { getStaple } from '@macrocycle/core/src/testing/mealFixtures';
import { fireEvent, screen } from '@testing-library/react-native';

import { runAction } from '@/actions/action';
import { editDay, type DayEdit } from '@/actions/planEdits';
import {
  advanceTime,
  createTestDatabase,
  createTestServices,
  enterText,
  MONDAY,
  pressButton,
  renderApp,
  selectMenuItem,
} from '@/testing';

const REBALANCE_TITLE = 'Rebalance the rest of today';

async function renderEditedDay(edit: DayEdit['edit'], url = '/meals') {
  const database = await createTestDatabase();
  await runAction(database, editDay, { date: MONDAY, edit });
  return renderApp({ url, services: createTestServices(database) });
}

function renderWithQuickAdd(kcal: number, url?: string) {
  return renderEditedDay((day) => logQuickAdd(day, { kcal }), url);
}

async function submitQuickAdd(kcalText: string) {
  await pressButton('Log food');
  await pressButton('Quick add');
  await enterText('Calories', kcalText);
  await pressButton('Log');
}

async function acceptRebalance() {
  await pressButton(REBALANCE_TITLE);
  await pressButton('Update my meals');
}

function getItemGrams() {
  return screen.getAllByText(/^\d+ g$/).map((element) => Number(element.children[0]));
}

describe('a quick-add', () => {
  test('with grouped digits reduces the calories left on Summary', async () => {
    await renderApp();

    await submitQuickAdd('1.500');

    expect(screen.getByText('996')).toBeOnTheScreen();
  });

  test('is removed by Undo', async () => {
    await renderApp();
    await submitQuickAdd('400');

    await pressButton('Undo');

    expect(screen.getByText('2,496')).toBeOnTheScreen();
  });

  test('can be edited from Meals', async () => {
    await renderWithQuickAdd(400);

    await pressButton('400 kcal');
    await enterText('Calories', '250');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Snack/ })).toHaveTextContent(/250 kcal/);
  });

  test('with more macro energy than calories is rejected until a macro is corrected', async () => {
    await renderWithQuickAdd(50);
    await pressButton('50 kcal');

    await enterText('Protein', '80,5');
    await pressButton('Save');
    expect(screen.getByText(/add up to more calories/)).toBeOnTheScreen();

    await enterText('Protein', '8,5');
    expect(screen.queryByText(/add up to more calories/)).toBeNull();
  });

  test('keeps the typed text when the user declines to discard it', async () => {
    const { nativeControls } = await renderWithQuickAdd(400);
    nativeControls.requestConfirmation.mockResolvedValue(false);
    await pressButton('400 kcal');
    await enterText('Calories', '250');

    fireEvent(screen.getByLabelText('Calories'), 'accessibilityEscape');
    await advanceTime();

    expect(nativeControls.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('250');
  });

  test('is restored by Undo after its removal', async () => {
    await renderWithQuickAdd(400);

    await pressButton('Remove Snack');
    expect(screen.queryByText('400 kcal')).toBeNull();

    await pressButton('Undo');
    expect(screen.getByText('400 kcal')).toBeOnTheScreen();
  });
});

test('the grams of an off-plan food can be edited from Meals', async () => {
  const entry = createFoodEntry({ id: 'entry-1', food: getStaple('banana'), grams: 120 });
  await renderEditedDay((day) => upsertOffPlanEntry(day, entry));

  await pressButton(/^Banana/);
  await enterText('Grams', '77');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Banana/ })).toHaveTextContent(/77 g/);
});

describe('a rebalance', () => {
  test('is no longer offered on Summary once accepted', async () => {
    await renderWithQuickAdd(400, '/');

    await acceptRebalance();

    expect(screen.queryByText(REBALANCE_TITLE)).toBeNull();
  });

  test('of a calories-only entry previews the remaining excess in calories only', async () => {
    await renderWithQuickAdd(2000);

    await pressButton(REBALANCE_TITLE);

    expect(screen.getByText(/^Still 1,\d{3} kcal over$/)).toBeOnTheScreen();
    expect(screen.queryByText(/g carbs short/)).toBeNull();
  });

  test('is reverted by Undo', async () => {
    await renderWithQuickAdd(400);
    const plannedGrams = getItemGrams();

    await acceptRebalance();
    expect(getItemGrams()).not.toEqual(plannedGrams);

    await pressButton('Undo');
    expect(getItemGrams()).toEqual(plannedGrams);
  });

  test('is offered for a skipped meal', async () => {
    await renderApp({ url: '/meals' });

    await pressButton('Open Meal 3');
    await selectMenuItem('Meal options', 'Skip this meal');
    await pressButton('Back');

    expect(screen.getByLabelText('Meal 3')).toHaveTextContent(/Skipped/);
    expect(screen.getByText(REBALANCE_TITLE)).toBeOnTheScreen();
  });
});
