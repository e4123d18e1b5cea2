import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { COLORS_BY_SCHEME } from '@/constants/colors';
import type { Database } from '@/db/database';
import {
  advanceTime,
  FIRST_DAY,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  TEN_WEEKS_INTO_PREP,
} from '@/testing';

function listNonEmptyTables(database: Database): Promise<string[]> {
  return database.runTransaction(async (connection) => {
    const tables = await connection.selectRows<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    const tableNames = [];
    for (const { name } of tables) {
      const rows = await connection.selectRows(`SELECT 1 FROM "${name}" LIMIT 1`);
      if (rows.length > 0) tableNames.push(name);
    }
    return tableNames;
  });
}

test('shows the current values of the plan, food preferences and training', async () => {
  const profile = {
    foodPreferences: { diet: 'vegetarian' as const, exclusions: ['soy' as const] },
    trainingWeekdays: [4, 0],
  };

  await renderApp({ url: '/settings', scenario: { ...FIRST_DAY, profile } });

  expect(screen.getByText('2,042 to 2,496 kcal a day')).toBeOnTheScreen();
  expect(screen.getByText('Vegetarian · 1 food left out')).toBeOnTheScreen();
  expect(screen.getByText('Mon, Fri at 17:00')).toBeOnTheScreen();
});

test('shows 182.6 cm as 6 ft 0 in after a switch to imperial units', async () => {
  await renderApp({ url: '/settings', scenario: { ...FIRST_DAY, profile: { heightCm: 182.6 } } });

  await pressControl('radio', 'Imperial');

  expect(screen.getByText('6 ft')).toBeOnTheScreen();
  expect(screen.getByText('0 in')).toBeOnTheScreen();
});

test('the appearance and the text size apply after a restart', async () => {
  const services = await renderApp({ url: '/settings' });
  await pressControl('radio', 'Dark');
  await pressControl('radio', '150%');

  await restartApp(services, { url: '/settings' });

  expect(screen.getByText('Text size')).toHaveStyle({
    color: COLORS_BY_SCHEME.dark.text,
    fontSize: 24,
  });
});

test('About links to a source', async () => {
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);
  await renderApp({ url: '/settings' });

  await pressButton(/About Macrocycle/);
  await pressControl('link', /Helms, Aragon and Fitschen/);

  expect(Linking.openURL).toHaveBeenCalledWith('https://doi.org/10.1186/1550-2783-11-20');
});

describe('Delete all data', () => {
  function renderWithLoggedData() {
    const scenario = { ...TEN_WEEKS_INTO_PREP, elapsedDayCount: 8 };
    return renderApp({ url: '/settings', scenario, isPro: true });
  }

  test('returns to onboarding with no records', async () => {
    const { database } = await renderWithLoggedData();
    expect(await listNonEmptyTables(database)).toContain('weightEntries');

    await pressButton('Delete all data');

    expect(screen.getByText('What are you dieting for?')).toBeOnTheScreen();
    expect(await listNonEmptyTables(database)).toEqual([]);
  });

  test('leaves no pending notification and no cached file', async () => {
    const { files, notifications } = await renderWithLoggedData();
    files.cachedFileNames = ['backup.json'];
    fireEvent(screen.getByRole('switch', { name: 'Meal reminders' }), 'valueChange', true);
    await advanceTime();
    expect(notifications.pending).toHaveLength(64);

    await pressButton('Delete all data');

    expect(notifications.pending).toEqual([]);
    expect(files.cachedFileNames).toEqual([]);
  });

  test('leaves no cached query of a closed screen', async () => {
    await renderWithLoggedData();
    const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    queryClient.setQueryData(['catalog', 'rice'], [{ name: 'White rice' }]);

    await pressButton('Delete all data');

    expect(queryClient.getQueryData(['catalog', 'rice'])).toBeUndefined();
  });

  test('keeps the entitlement', async () => {
    const { secureStorage } = await renderWithLoggedData();

    await pressButton('Delete all data');

    expect(await secureStorage.getItem('entitlement')).toContain('"active":true');
  });

  test('keeps the records if the user cancels', async () => {
    const { database, nativeControls } = await renderWithLoggedData();
    nativeControls.requestConfirmation.mockResolvedValue(false);

    await pressButton('Delete all data');

    expect(await listNonEmptyTables(database)).toContain('weightEntries');
  });

  test('keeps the records after a failure until Retry succeeds', async () => {
    const { database, files } = await renderWithLoggedData();
    jest.spyOn(files, 'deleteCachedFiles').mockRejectedValueOnce(new Error('EBUSY'));

    await pressButton('Delete all data');
    expect(await listNonEmptyTables(database)).toContain('weightEntries');

    await pressButton('Retry');
    expect(await listNonEmptyTables(database)).toEqual([]);
  });
});
