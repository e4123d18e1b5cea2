import { VERSION_1_BACKUP_TEXT, VERSION_1_DATABASE_SQL } from '@/testing/backups';
import { FAULT_MESSAGE, FaultyConnection } from '@/testing/faultyConnection';
import { openNodeConnection } from '@/testing/sqliteConnection';

import { createDatabase } from './database';
import { NewerDatabaseError } from './migrateDatabase';
import type { SqlConnection } from './sqlConnection';
import { readUserData } from './userData';

const VERSION_1_DATA = JSON.parse(VERSION_1_BACKUP_TEXT).data;

async function openVersion1Connection() {
  const connection = openNodeConnection();
  await connection.executeScript(VERSION_1_DATABASE_SQL);
  return connection;
}

function readSchema(connection: SqlConnection) {
  return connection.selectRows('SELECT name, sql FROM sqlite_schema ORDER BY name');
}

test('opens every record of a version 1 database', async () => {
  const database = createDatabase(openVersion1Connection);

  expect(await database.runTransaction(readUserData)).toMatchObject(VERSION_1_DATA);
});

test('a migrated version 1 database has the schema of a new database', async () => {
  const migratedDatabase = createDatabase(openVersion1Connection);
  const newDatabase = createDatabase(async () => openNodeConnection());

  expect(await migratedDatabase.runTransaction(readSchema)).toEqual(
    await newDatabase.runTransaction(readSchema),
  );
});

test('a migration that fails before its commit creates no table', async () => {
  const connection = new FaultyConnection();
  // The connection pragmas, BEGIN, the version query and the first migration script succeed.
  connection.scheduleFault(4);

  const transaction = createDatabase(async () => connection).runTransaction(readSchema);

  await expect(transaction).rejects.toThrow(FAULT_MESSAGE);
  expect(await readSchema(connection)).toEqual([]);
});

test('rejects a database of a newer version and keeps its records', async () => {
  const connection = await openVersion1Connection();
  await connection.executeScript('PRAGMA user_version = 999');

  const transaction = createDatabase(async () => connection).runTransaction(readUserData);

  await expect(transaction).rejects.toThrow(NewerDatabaseError);
  expect(await connection.selectRows('SELECT * FROM weightEntries')).toEqual(
    VERSION_1_DATA.weightEntries,
  );
});
