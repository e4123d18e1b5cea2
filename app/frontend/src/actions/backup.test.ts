import { addDays, toInstant } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import pickBy from 'lodash/pickBy';

import { clearDatabase } from '@/db/clearDatabase';
import type { Database } from '@/db/database';
import { readAllPlanDays, readUserData } from '@/db/userData';
import { parseValidBackup, VERSION_1_BACKUP_TEXT } from '@/testing/backups';
import { dumpDatabase } from '@/testing/dumpDatabase';
import { createPopulatedDatabase } from '@/testing/populatedDatabase';
import {
  createTestDatabase,
  DEFAULT_NOW,
  MONDAY,
  TEN_WEEKS_INTO_PREP,
} from '@/testing/testDatabase';

import { runAction } from './action';
import { exportBackup, restoreBackup } from './backup';
import { cacheFoods } from './foodCache';
import { excludeFood } from './foodExclusion';

let database: Database;

beforeEach(async () => {
  database = await createPopulatedDatabase();
});

async function createBackup() {
  const { text } = await runAction(database, exportBackup, undefined, DEFAULT_NOW);
  return parseValidBackup(text);
}

async function listBackupFoodIds() {
  return (await createBackup()).data.savedFoods.map(({ id }) => id);
}

test('names the file after the date of the export', async () => {
  const file = await runAction(database, exportBackup, undefined, DEFAULT_NOW);

  expect(file.name).toBe('macrocycle-backup-2027-03-08.json');
});

// A new table fails this test until db/userData.ts and populateDatabase include it.
test('a backup covers every table of the database', async () => {
  const newDatabase = await createTestDatabase(null);

  await runAction(newDatabase, restoreBackup, await createBackup(), DEFAULT_NOW);

  const emptyTables = pickBy(await dumpDatabase(newDatabase), (rows) => rows.length === 0);
  expect(emptyTables).toEqual({});
});

test('export, delete all data and restore gives identical rows', async () => {
  const expected = await dumpDatabase(database);
  const backup = await createBackup();
  await database.runTransaction(clearDatabase);

  await runAction(database, restoreBackup, backup, DEFAULT_NOW);

  expect(await dumpDatabase(database)).toEqual(expected);
});

test('restoring the same backup twice duplicates no record', async () => {
  const expected = await dumpDatabase(database);
  const backup = await createBackup();

  await runAction(database, restoreBackup, backup, DEFAULT_NOW);
  await runAction(database, restoreBackup, backup, DEFAULT_NOW);

  expect(await dumpDatabase(database)).toEqual(expected);
});

test('a restore keeps no record of the replaced data', async () => {
  const otherDatabase = await createTestDatabase({ ...TEN_WEEKS_INTO_PREP, elapsedDayCount: 15 });

  await runAction(otherDatabase, restoreBackup, await createBackup(), DEFAULT_NOW);

  expect(await dumpDatabase(otherDatabase)).toEqual(await dumpDatabase(database));
});

test('restoring an old backup adds the current week after its unchanged days', async () => {
  const backup = await createBackup();
  const laterMonday = addDays(MONDAY, 28);

  await runAction(database, restoreBackup, backup, toInstant(laterMonday, '09:00'));

  const days = await database.runTransaction(readAllPlanDays);
  expect(days.slice(0, 7)).toEqual(backup.data.planDays);
  expect(days[7]?.date).toBe(laterMonday);
});

test('omits a cached food that nothing refers to', async () => {
  await runAction(database, cacheFoods, [createCatalogFood({ id: 'f2' })]);

  expect(await listBackupFoodIds()).toEqual(['custom-1', 'f1']);
});

test('keeps a cached food that only the excluded foods refer to', async () => {
  await runAction(database, cacheFoods, [createCatalogFood({ id: 'f2' })]);
  await runAction(database, excludeFood, 'f2', DEFAULT_NOW);

  expect(await listBackupFoodIds()).toContain('f2');
});

test('restores every record of a version 1 backup in order', async () => {
  const newDatabase = await createTestDatabase(null);

  await runAction(newDatabase, restoreBackup, parseValidBackup(VERSION_1_BACKUP_TEXT), DEFAULT_NOW);

  expect(await newDatabase.runTransaction(readUserData)).toMatchObject(
    JSON.parse(VERSION_1_BACKUP_TEXT).data,
  );
});
