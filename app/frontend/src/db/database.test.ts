import { openNodeConnection } from '@/testing/sqliteConnection';

import { createDatabase } from './database';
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

test('ends a transaction that a failed ROLLBACK left open', async () => {
  const connection = openNodeConnection();
  const database = createDatabase(async () => connection);
  await database.runTransaction(readSettings);
  await connection.executeScript('BEGIN');
  await updateSettings(connection, { colorMode: 'dark' });

  await expect(database.runTransaction(readSettings)).rejects.toThrow('within a transaction');

  expect(await database.runTransaction(readSettings)).toMatchObject({ colorMode: 'system' });
});
