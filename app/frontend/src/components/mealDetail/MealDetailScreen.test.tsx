import { addDays, type Meal } from '@macrocycle/core';
import { CHICKEN_ID, createStapleMeal, RICE_ID } from '@macrocycle/core/src/testing/mealFixtures';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  createTestServices,
  enterText,
  FIRST_DAY,
  MONDAY,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  restartApp,
  selectMenuItem,
  type Scenario,
} from '@/testing';
import { createDatabaseWithMeal, LUNCH, readLunch, readLunchFoodIds } from '@/testing/storedMeals';

const TUESDAY = addDays(MONDAY, 1);
const LUNCH_URL = `/meal/${LUNCH.id}`;

async function renderLunch(meal?: Meal, scenario?: Scenario) {
  const services = createTestServices(await createDatabaseWithMeal(meal, scenario));
  return renderApp({ url: LUNCH_URL, services });
}

async function swapChickenForTilapia() {
  await selectMenuItem('Options for Chicken breast', 'Swap');
  await pressButton(/^Tilapia/);
}

describe('swap', () => {
  test('takes three taps and survives a restart', async () => {
    const services = await renderLunch();
    await swapChickenForTilapia();

    await restartApp(services, { url: LUNCH_URL });

    expect(screen.getByLabelText('Adjust Tilapia, 105 g')).toBeOnTheScreen();
  });

  test('can be repeated in the remaining meals of the week', async () => {
    const { database } = await renderLunch();
    await swapChickenForTilapia();

    await pressButton('Swap all 6');

    expect(await readLunchFoodIds(database, TUESDAY)).toContain('tilapia-cooked');
  });

  test('a second swap of the item still offers to replace the original food', async () => {
    await renderLunch();
    await swapChickenForTilapia();

    await selectMenuItem('Options for Tilapia', 'Swap');
    await pressButton(/^Cod/);

    expect(screen.getByText('6 more meals this week have Chicken breast')).toBeOnTheScreen();
  });

  test('Undo restores the meal and withdraws the offer for the week', async () => {
    const { database } = await renderLunch();
    await swapChickenForTilapia();

    await pressButton('Undo');

    expect(await readLunch(database)).toEqual(LUNCH);
    expect(screen.queryByText('Swap all 6')).toBeNull();
  });
});

describe('grams sheet', () => {
  test.each(['1,500', '1.500'])('reads %s as 1,500 g', async (text) => {
    await renderLunch();
    await selectMenuItem('Options for White rice', 'Adjust grams');

    await enterText('Grams', text);
    await pressButton('Save');

    expect(screen.getByLabelText('Adjust White rice, 1,500 g')).toBeOnTheScreen();
  });

  test('keeps 1,500 g through three unedited saves in a German locale', async () => {
    jest.requireMock('expo-localization').useLocales.mockReturnValue([{ languageTag: 'de-DE' }]);
    await renderLunch(createStapleMeal({ [RICE_ID]: 1500 }));

    for (let saveCount = 0; saveCount < 3; saveCount += 1) {
      await pressButton(/^Adjust White rice/);
      await pressButton('Save');
    }

    expect(screen.getByLabelText('Adjust White rice, 1.500 g')).toBeOnTheScreen();
  });

  test.each(['2001', '82,5'])('rejects %s and states the valid range', async (text) => {
    const { database } = await renderLunch();
    await pressButton(/^Adjust White rice/);

    await enterText('Grams', text);
    await pressButton('Save');

    expect(screen.getByText('Enter a whole number from 1 to 2,000 g.')).toBeOnTheScreen();
    expect(await readLunch(database)).toEqual(LUNCH);
  });

  test('"Match target" closes the gap of the macro of the food', async () => {
    await renderLunch(createStapleMeal({ [CHICKEN_ID]: 90, [RICE_ID]: 100, almonds: 5 }));
    await pressButton(/^Adjust White rice/);

    await pressButton('Match target');

    expect(screen.getByLabelText('Grams')).toHaveDisplayValue('330');
  });

  test('switching to dry and back restores the exact grams', async () => {
    await renderLunch();
    await pressButton(/^Adjust White rice/);

    await pressControl('radio', 'Dry');
    expect(screen.getByLabelText('Grams')).toHaveDisplayValue('116');
    await pressControl('radio', 'Cooked');

    expect(screen.getByLabelText('Grams')).toHaveDisplayValue('330');
  });

  test('shows imperial users the typed grams in ounces', async () => {
    await renderLunch(LUNCH, { ...FIRST_DAY, profile: { units: 'imperial' } });
    await pressButton(/^Adjust White rice/);

    await enterText('Grams', '227');

    expect(screen.getByText('8.0 oz')).toBeOnTheScreen();
  });
});

test('"Fit to target" says what it changed, also after a double tap', async () => {
  await renderLunch(createStapleMeal({ [CHICKEN_ID]: 90, [RICE_ID]: 320, almonds: 5 }));

  await pressButton('Fit to target');
  await pressButton('Fit to target');

  expect(screen.getByText(/^Fitted to target.*White rice: 320 g to 330 g/)).toBeOnTheScreen();
});

test('Undo restores the last item of an emptied meal', async () => {
  await renderLunch(createStapleMeal({ [RICE_ID]: 330 }));
  await selectMenuItem('Options for White rice', 'Remove');
  expect(screen.getByText('No foods in this meal')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(screen.getByLabelText('Adjust White rice, 330 g')).toBeOnTheScreen();
});

test('a reset reverts "Suggest another meal"', async () => {
  const { database } = await renderApp({ url: LUNCH_URL });
  const generatedFoodIds = await readLunchFoodIds(database);
  await selectMenuItem('Meal options', 'Suggest another meal');
  expect(await readLunchFoodIds(database)).not.toEqual(generatedFoodIds);

  await selectMenuItem('Meal options', 'Reset to planned meal');

  expect(await readLunchFoodIds(database)).toEqual(generatedFoodIds);
});

test('copies the foods to a day of next week', async () => {
  const { database } = await renderLunch(createStapleMeal({ 'cod-cooked': 120, banana: 300 }));
  await selectMenuItem('Meal options', 'Copy to other days');

  await pressControl('radio', 'Next week');
  await pressControl('checkbox', /^Tuesday/);
  await pressButton('Copy to 1 day');

  expect(await readLunchFoodIds(database, addDays(TUESDAY, 7))).toEqual(['cod-cooked', 'banana']);
});

test('a double tap on "Mark meal eaten" makes one change', async () => {
  await renderLunch();
  const button = screen.getByRole('button', { name: 'Mark meal eaten' });

  await pressElement(button);
  await pressElement(button);

  expect(screen.getAllByText('Eaten')).toHaveLength(LUNCH.items.length);
});

test('a double tap on a search result adds one item', async () => {
  const { database } = await renderLunch(createStapleMeal({ [RICE_ID]: 330 }));
  await pressButton('Add item');
  await enterText('Search foods', 'tilapia');
  const result = screen.getByRole('button', { name: /^Tilapia/ });

  fireEvent.press(result);
  await pressElement(result);

  expect(await readLunchFoodIds(database)).toEqual([RICE_ID, 'tilapia-cooked']);
});

test('a meal of a future day cannot be marked eaten', async () => {
  await renderApp({ url: `/meal/${TUESDAY}-0` });

  expect(screen.getByText('You can mark this meal eaten on Tuesday.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark meal eaten' })).toBeNull();
});

test('a meal after midnight shows its calendar day', async () => {
  const profile = { wakeTime: '15:00', sleepTime: '07:00' };
  await renderApp({ url: `/meal/${MONDAY}-3`, scenario: { ...FIRST_DAY, profile } });

  expect(screen.getByText('Tuesday · 02:00')).toBeOnTheScreen();
});

test.each(['lunch', `${MONDAY}-9`])('the unknown id %s leads back to Meals', async (mealId) => {
  await renderApp({ url: `/meal/${mealId}` });

  await pressButton('See your meals');

  expect(screen.getByRole('heading', { name: 'Meals' })).toBeOnTheScreen();
});
