import { openNodeConnection } from '@/testing/sqliteConnection';

import { createDatabase } from './database';
import { NewerDatabaseError } from './migrateDatabase';
import { readSettings, updateSettings } from './settings';

test('a rejected transaction changes nothing', async () => {
  const database = createDatabase(async () => openNodeConnection());

  const transaction = database.runTransaction(async (connection) => {
    await updateSettings(connection, { colorMode: 'dark' });
    throw new Error('Injected failure');
  });

  await expect(transaction).rejects.toThrow('Injected failure');
  expect(await database.runTransaction(readSettings)).toMatchObject({ colorMode: 'system' });
});

test('concurrent read-modify-write transactions lose no update', async () => {
  const database = createDatabase(async () => openNodeConnection());

  await Promise.all([
    database.runTransaction((connection) => updateSettings(connection, { colorMode: 'dark' })),
    database.runTransaction((connection) => updateSettings(connection, { textScale: 2 })),
  ]);

  expect(await database.runTransaction(readSettings)).toMatchObject({
    colorMode: 'dark',
    textScale: 2,
  });
});

test('opens again after a failed attempt', async () => {
  const openConnection = jest
    .fn(async () => openNodeConnection())
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  const database = createDatabase(openConnection);

  await expect(database.runTransaction(readSettings)).rejects.toThrow('SQLITE_BUSY');

  expect(await database.runTransaction(readSettings)).toMatchObject({ colorMode: 'system' });
});

test('rejects a database of a newer version', async () => {
  const connection = openNodeConnection();
  await connection.executeScript('PRAGMA user_version = 999');
  const database = createDatabase(async () => connection);

  await expect(database.runTransaction(readSettings)).rejects.toThrow(NewerDatabaseError);
});
