import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import noop from 'lodash/noop';

import { DATABASE_KEY } from '@/queries/database';
import { pressButton, renderApp, TEN_WEEKS_INTO_PREP, type TestServices } from '@/testing';
import { parseValidBackup, VERSION_1_BACKUP_TEXT } from '@/testing/backups';
import { dumpDatabase } from '@/testing/dumpDatabase';
import { openRoute } from '@/testing/openRoute';

async function pickFile({ files }: TestServices, text = VERSION_1_BACKUP_TEXT) {
  files.setFileToPick({ name: 'backup.json', text });
  await pressButton(/Restore a backup/);
}

test('shares a valid backup without the entitlement', async () => {
  const { files } = await renderApp({ url: '/settings', isPro: true });

  await pressButton(/Save a backup/);

  const text = files.sharedFiles[0]?.text ?? '';
  expect(parseValidBackup(text).data.profile).toMatchObject({ heightCm: 180 });
  expect(text).not.toMatch(/receipt|productId/);
});

test('shares the CSV file on Retry after a failure', async () => {
  const { files } = await renderApp({ url: '/settings' });
  jest.spyOn(files, 'shareFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton(/Export for your coach/);

  await pressButton('Retry');

  expect(files.sharedFiles).toMatchObject([{ name: 'macrocycle-log-2027-03-08.csv' }]);
});

test('a double tap opens one share sheet', async () => {
  const { files } = await renderApp({ url: '/settings' });
  const shareFile = jest.spyOn(files, 'shareFile').mockReturnValue(new Promise(noop));

  await pressButton(/Save a backup/);
  await pressButton(/Save a backup/);

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('shows what a backup holds, and Cancel changes nothing', async () => {
  const services = await renderApp({ url: '/settings' });
  const expected = await dumpDatabase(services.database);

  await pickFile(services);
  expect(screen.getByLabelText('Restore this backup?')).toHaveTextContent(
    /Days logged1Weigh-ins2Your foods1Chat messages2/,
  );
  await pressButton('Cancel');

  expect(await dumpDatabase(services.database)).toEqual(expected);
});

test('names the cause for a truncated file and changes nothing', async () => {
  const services = await renderApp({ url: '/settings' });
  const expected = await dumpDatabase(services.database);

  await pickFile(services, VERSION_1_BACKUP_TEXT.slice(0, 1000));

  expect(screen.getByText('This backup is incomplete')).toBeOnTheScreen();
  expect(await dumpDatabase(services.database)).toEqual(expected);
});

test('a restore from onboarding opens Summary with the swapped food', async () => {
  await pickFile(await renderApp({ scenario: null }));

  await pressButton('Restore');

  expect(screen.getByText(/Vanilla Whey/)).toBeOnTheScreen();
});

test('a failed restore succeeds on Retry', async () => {
  const services = await renderApp({ url: '/settings' });
  await pickFile(services);
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await pressButton('Replace my data');

  await pressButton('Retry');

  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Imperial' })).toBeChecked();
});

test('a tab that was open before a restore shows the restored data', async () => {
  const scenario = { ...TEN_WEEKS_INTO_PREP, elapsedDayCount: 3, adherenceShare: 0 };
  const services = await renderApp({ url: '/progress', scenario });
  await openRoute('/settings');
  await pickFile(services);
  await pressButton('Replace my data');

  await openRoute('/progress');

  expect(screen.getByText('100% on plan')).toBeOnTheScreen();
  expect(screen.getByLabelText(/2 weigh-ins, from 189.6\slb/)).toBeOnTheScreen();
});

test('a restore leaves no cached query of a closed screen', async () => {
  await pickFile(await renderApp({ url: '/settings' }));
  const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  const queryKey = [DATABASE_KEY, 'weightEntry', '2027-03-01'];
  queryClient.setQueryData(queryKey, { weightKg: 90 });

  await pressButton('Replace my data');

  expect(queryClient.getQueryData(queryKey)).toBeUndefined();
});
