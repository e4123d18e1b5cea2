import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  enterText,
  FIRST_DAY,
  pressButton,
  pressElement,
  renderApp,
  selectMenuItem,
} from '@/testing';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const REBALANCE_TITLE = 'Rebalance the rest of today';

function renderAfterTwoMeals(url = '/meals') {
  return renderApp({ url, scenario: { ...FIRST_DAY, adherenceShare: 1 } });
}

async function typeQuickAdd(kcalText: string) {
  await pressButton('Log food');
  await pressButton('Quick add');
  await enterText('Calories', kcalText);
}

async function logQuickAdd(kcalText: string) {
  await typeQuickAdd(kcalText);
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

    await logQuickAdd('1.500');

    expect(screen.getByText('996')).toBeOnTheScreen();
  });

  test('is removed by Undo', async () => {
    await renderAfterTwoMeals();
    await logQuickAdd('400');

    await pressButton('Undo');

    expect(screen.queryByText('Off plan')).toBeNull();
  });

  test('with more macro energy than calories is rejected until a macro is corrected', async () => {
    await renderAfterTwoMeals();
    await typeQuickAdd('50');
    await enterText('Protein', '80,5');

    await pressButton('Log');
    expect(screen.getByText(/add up to more calories/)).toBeOnTheScreen();

    await enterText('Protein', '8,5');
    expect(screen.queryByText(/add up to more calories/)).toBeNull();
  });

  test('keeps the typed text when the user declines to discard it', async () => {
    const { nativeControls } = await renderAfterTwoMeals();
    nativeControls.requestConfirmation.mockResolvedValue(false);
    await typeQuickAdd('400');

    fireEvent(screen.getByLabelText('Calories'), 'accessibilityEscape');
    await advanceTime();

    expect(nativeControls.requestConfirmation).toHaveBeenCalledTimes(1);
    expect(screen.getByLabelText('Calories')).toHaveDisplayValue('400');
  });

  test('can be edited from Meals', async () => {
    await renderAfterTwoMeals();
    await logQuickAdd('400');

    await pressButton('400 kcal');
    await enterText('Calories', '250');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /^Quick add/ })).toHaveTextContent(/250 kcal/);
  });

  test('is restored by Undo after its removal', async () => {
    await renderAfterTwoMeals();
    await logQuickAdd('400');

    await pressButton('Remove Quick add');
    expect(screen.queryByText('400 kcal')).toBeNull();

    await pressButton('Undo');
    expect(screen.getByText('400 kcal')).toBeOnTheScreen();
  });
});

test('the grams of an off-plan food can be edited from Meals', async () => {
  await renderAfterTwoMeals();
  await pressButton('Log food');
  await enterText('Search foods', 'banana');
  await pressElement(screen.getAllByRole('button', { name: /^Banana/ })[0]);
  await pressButton('Log');

  await pressButton(/^Banana/);
  await enterText('Grams', '77');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: /^Banana/ })).toHaveTextContent(/77 g/);
});

describe('a rebalance', () => {
  test('is no longer offered on Summary once accepted', async () => {
    await renderAfterTwoMeals('/');
    await logQuickAdd('400');

    await acceptRebalance();

    expect(screen.queryByText(REBALANCE_TITLE)).toBeNull();
  });

  test('previews the excess that it cannot offset', async () => {
    await renderAfterTwoMeals();
    await logQuickAdd('2000');

    await pressButton(REBALANCE_TITLE);

    expect(screen.getByText(/^Still 1,\d{3} kcal over$/)).toBeOnTheScreen();
  });

  test('is reverted by Undo', async () => {
    await renderAfterTwoMeals();
    await logQuickAdd('400');
    const plannedGrams = getItemGrams();

    await acceptRebalance();
    expect(getItemGrams()).not.toEqual(plannedGrams);

    await pressButton('Undo');
    expect(getItemGrams()).toEqual(plannedGrams);
  });

  test('is offered for a skipped meal', async () => {
    await renderAfterTwoMeals();

    await pressButton('Open Meal 3');
    await selectMenuItem('Meal options', 'Skip this meal');
    await pressButton('Back');

    expect(screen.getByLabelText('Meal 3')).toHaveTextContent(/Skipped/);
    expect(screen.getByText(REBALANCE_TITLE)).toBeOnTheScreen();
  });
});
