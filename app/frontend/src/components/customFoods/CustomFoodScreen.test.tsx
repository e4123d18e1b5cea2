import { sumEatenNutrients } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { readPlanDay } from '@/db/plan';
import { enterText, MONDAY, pressButton, pressControl, renderApp, resumeApp } from '@/testing';

const WHEY_LABEL = {
  Name: 'Gym whey',
  'Serving size': '30',
  Calories: '120',
  Protein: '24',
  Carbs: '3',
  Fat: '1,5',
};

function renderSearch() {
  return renderApp({ url: `/food-search?date=${MONDAY}` });
}

async function enterFields(textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(label, text);
}

async function scanBarcode() {
  await pressButton('Scan barcode');
  await pressButton('Scan sample barcode');
}

describe('the form', () => {
  test('logs one 30 g serving of a label typed per 100 g', async () => {
    const { database } = await renderSearch();
    await pressButton('New food');
    await enterFields({ ...WHEY_LABEL, Calories: '400', Protein: '80' });
    await pressControl('radio', 'Per 100 g');

    await pressButton('Save and use');
    await pressButton('Log');

    const day = await database.runTransaction((connection) => readPlanDay(connection, MONDAY));
    expect(sumEatenNutrients(day)).toMatchObject({ kcal: 120, protein: 24 });
    expect(screen.getByRole('heading', { name: 'Summary' })).toBeOnTheScreen();
  });

  test('rejects macros that weigh more than the serving', async () => {
    await renderSearch();
    await pressButton('New food');
    await enterFields({ ...WHEY_LABEL, Protein: '80' });

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/more than the food weighs/);
  });

  test('keeps the typed text if the user declines to discard it', async () => {
    const { nativeControls } = await renderSearch();
    nativeControls.requestConfirmation.mockResolvedValue(false);
    await pressButton('New food');
    await enterText('Name', 'Gym whey');

    await pressButton('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym whey');
  });

  test('Undo restores a deleted food', async () => {
    await renderSearch();
    await pressButton('New food');
    await enterFields(WHEY_LABEL);
    await pressButton('Save');
    await pressButton('Edit Gym whey');
    await pressButton('Delete food');
    expect(screen.queryByText('Gym whey')).toBeNull();

    await pressButton('Undo');

    expect(screen.getByText('Gym whey')).toBeOnTheScreen();
  });
});

describe('the scanner', () => {
  test('finds the custom food that was created for an unknown barcode', async () => {
    await renderSearch();
    await scanBarcode();
    await pressButton('Add from label');
    await enterFields(WHEY_LABEL);
    await pressButton('Save');

    await scanBarcode();

    expect(screen.getByLabelText('Amount of Gym whey')).toBeOnTheScreen();
  });

  test('finds an earlier scan offline', async () => {
    const { foodCatalog, network } = await renderApp({ url: `/food-search?mealId=${MONDAY}-2` });
    foodCatalog.searchFoods.mockResolvedValueOnce([createCatalogFood()]);
    await scanBarcode();
    await pressButton('Back');
    act(() => network.setOnline(false));

    await scanBarcode();

    expect(screen.getByText('Vanilla Whey')).toBeOnTheScreen();
  });

  test('starts once a denied permission is granted in the system settings', async () => {
    const { camera } = await renderSearch();
    camera.permissionAnswer = 'denied';
    jest.spyOn(Linking, 'openSettings').mockImplementation(async () => {
      camera.permissionStatus = 'granted';
    });
    await pressButton('Scan barcode');

    await pressButton('Open settings');
    await resumeApp();

    expect(screen.getByText('Point the camera at the barcode')).toBeOnTheScreen();
  });
});
