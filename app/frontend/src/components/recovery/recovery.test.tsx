import { toInstant } from '@macrocycle/core';
import { CHICKEN_ID, getItemByFoodId } from '@macrocycle/core/src/testing/mealFixtures';
import { act, screen } from '@testing-library/react-native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import noop from 'lodash/noop';

import { SEARCH_DEBOUNCE_MS } from '@/components/foodSearch/useFoodSearch';
import * as calorieCardModule from '@/components/summary/CalorieCard';
import { createDatabase } from '@/db/database';
import {
  advanceTime,
  createTestServices,
  enterText,
  pressButton,
  pressControl,
  pressElement,
  renderApp,
  restartApp,
  resumeApp,
} from '@/testing';
import { openRoute } from '@/testing/openRoute';
import { openNodeConnection } from '@/testing/sqliteConnection';
import { createDatabaseWithMeal, LUNCH } from '@/testing/storedMeals';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

describe('a database that does not open', () => {
  async function renderAfterFailedOpen() {
    const openConnection = jest.fn().mockRejectedValue(new Error('SQLITE_CANTOPEN'));
    await renderApp({ services: createTestServices(createDatabase(openConnection)) });
    return openConnection;
  }

  test('replaces the splash screen with the recovery screen', async () => {
    jest.mocked(hideSplashScreen).mockClear();

    await renderAfterFailedOpen();

    expect(hideSplashScreen).toHaveBeenCalled();
    expect(screen.getByText("Your data didn't open")).toBeOnTheScreen();
    expect(screen.queryByText('Save a backup')).not.toBeOnTheScreen();
  });

  test('opens on Try again once the fault is gone', async () => {
    const openConnection = await renderAfterFailedOpen();
    openConnection.mockResolvedValue(openNodeConnection());

    await pressButton('Try again');

    expect(screen.getByText('What are you dieting for?')).toBeOnTheScreen();
  });

  test('asks for an update if a newer version wrote it', async () => {
    const connection = openNodeConnection();
    await connection.executeScript('PRAGMA user_version = 999');

    await renderApp({ services: createTestServices(createDatabase(async () => connection)) });

    expect(screen.getByText('Update to continue')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  let consoleErrorSpy: jest.SpyInstance;
  let calorieCardSpy: jest.SpyInstance;

  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(noop);
    calorieCardSpy = jest.spyOn(calorieCardModule, 'CalorieCard').mockImplementation(() => {
      throw new TypeError('Injected render error');
    });
  });

  afterEach(() => {
    consoleErrorSpy.mockRestore();
    calorieCardSpy.mockRestore();
  });

  test('offers a backup of the data', async () => {
    const { files } = await renderApp();
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

    await pressButton('Save a backup');

    expect(files.sharedFiles).toMatchObject([{ name: 'macrocycle-backup-2027-03-08.json' }]);
  });

  test('returns to the app on Try again', async () => {
    await renderApp();
    calorieCardSpy.mockRestore();

    await pressButton('Try again');

    expect(screen.getByLabelText('Protein: 0 of 187 g')).toBeOnTheScreen();
  });
});

describe('with the server unreachable', () => {
  async function renderWithoutServer(url = '/') {
    const services = createTestServices(await createDatabaseWithMeal());
    services.foodCatalog.searchFoods.mockRejectedValue(new Error('Network Error'));
    services.assistant.sendMessage.mockRejectedValue(new Error('Network Error'));
    return renderApp({ url, services, isPro: true });
  }

  /** TanStack Query pauses queries and mutations on an offline device unless told otherwise. */
  async function renderOffline(url = '/') {
    const services = await renderWithoutServer(url);
    act(() => services.network.setOnline(false));
    return services;
  }

  async function saveWeight(weight: string) {
    await pressElement(screen.getAllByRole('button', { name: 'Log weight' })[0]);
    await enterText('Weight', weight);
    await pressButton('Save');
  }

  test('a swap to a staple reaches the shopping list after the search request fails', async () => {
    const itemId = getItemByFoodId(LUNCH, CHICKEN_ID).id;
    const { foodCatalog } = await renderWithoutServer(
      `/food-search?mealId=${LUNCH.id}&itemId=${itemId}`,
    );
    await enterText('Search foods', 'seitan');
    await advanceTime(SEARCH_DEBOUNCE_MS);
    expect(foodCatalog.searchFoods).toHaveBeenCalled();

    await pressButton(/^Seitan/);
    await openRoute('/shopping-list');

    expect(screen.getByRole('checkbox', { name: /Seitan/ })).toBeOnTheScreen();
  });

  test('an eaten meal survives a restart', async () => {
    const services = await renderOffline();
    await pressButton('Mark meal eaten');

    await restartApp(services);

    expect(screen.getByText('Next · Meal 4 of 5')).toBeOnTheScreen();
  });

  test('two weekly weigh-ins give a subscriber an insight', async () => {
    await renderOffline('/progress');
    await saveWeight('85');
    await resumeApp(toInstant('2027-03-15', '07:00'));

    await saveWeight('83.5');

    expect(screen.getByText('Losing too fast')).toBeOnTheScreen();
  });

  test('a profile edit regenerates the plan', async () => {
    await renderOffline();
    await openRoute('/profile');
    await pressControl('radio', 'Body');
    await enterText('Current weight', '90');
    await pressButton('Review changes');

    await pressButton('Update my plan');

    expect(screen.getByLabelText('Protein: 0 of 198 g')).toBeOnTheScreen();
  });

  test('a saved backup can be restored', async () => {
    const { files } = await renderOffline('/settings');
    await pressButton(/Save a backup/);
    files.setFileToPick({ name: 'backup.json', text: files.sharedFiles[0]?.text ?? '' });

    await pressButton(/Restore a backup/);
    await pressButton('Replace my data');

    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });
});
