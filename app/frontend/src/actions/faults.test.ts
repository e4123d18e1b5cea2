import { addDays, toInstant } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import { createProfile } from '@macrocycle/core/src/testing/createProfile';
import { getMealAt } from '@macrocycle/core/src/testing/planFixtures';

import { clearDatabase } from '@/db/clearDatabase';
import { createDatabase } from '@/db/database';
import { readPlanDays } from '@/db/plan';
import { parseValidBackup, VERSION_1_BACKUP_TEXT } from '@/testing/backups';
import { dumpDatabase } from '@/testing/dumpDatabase';
import { FAULT_MESSAGE, FaultyConnection } from '@/testing/faultyConnection';
import { populateDatabase } from '@/testing/populatedDatabase';
import { DEFAULT_NOW, MONDAY } from '@/testing/testDatabase';

import { runAction, type ActionContext } from './action';
import { restoreBackup } from './backup';
import { ensureCurrentWeek } from './planGeneration';
import { editProfile, saveProfile } from './profile';
import { applyFood } from './swaps';
import { logWeight } from './weightEntries';

type BoundAction = (context: ActionContext) => Promise<unknown>;

function finishOnboarding(context: ActionContext) {
  return saveProfile(context, createProfile());
}

async function swapFirstItem(context: ActionContext) {
  const meal = getMealAt(await readPlanDays(context.connection, MONDAY, MONDAY), 0, 2);
  const slot = { meal, itemId: meal.items[0]?.id ?? null };
  await applyFood(context, { slot, food: createCatalogFood({ id: 'f2' }) });
}

function changeMealCount(context: ActionContext) {
  return editProfile(context, (profile) => ({ ...profile, mealsPerDay: 4 }));
}

function startNextWeek({ connection }: ActionContext) {
  return ensureCurrentWeek({ connection, now: toInstant(addDays(MONDAY, 7), '06:10') });
}

function logNewWeight(context: ActionContext) {
  return logWeight(context, { date: MONDAY, weightKg: 82 });
}

function restoreFixture(context: ActionContext) {
  return restoreBackup(context, parseValidBackup(VERSION_1_BACKUP_TEXT));
}

function deleteAllData({ connection }: ActionContext) {
  return clearDatabase(connection);
}

async function createFaultyDatabase(setup: BoundAction) {
  const connection = new FaultyConnection();
  const database = createDatabase(async () => connection);
  await runAction(database, setup, undefined, DEFAULT_NOW);
  return { connection, database };
}

/** The `statementCount` of the result includes BEGIN and COMMIT. */
async function runWithoutFault(setup: BoundAction, action: BoundAction) {
  const { connection, database } = await createFaultyDatabase(setup);
  const initialCount = connection.statementCount;
  await runAction(database, action, undefined, DEFAULT_NOW);
  const statementCount = connection.statementCount - initialCount;
  return { statementCount, rows: await dumpDatabase(database) };
}

test.each<{ name: string; setup: BoundAction; action: BoundAction }>([
  { name: 'onboarding', setup: deleteAllData, action: finishOnboarding },
  { name: 'a swap', setup: populateDatabase, action: swapFirstItem },
  { name: 'a profile edit', setup: populateDatabase, action: changeMealCount },
  { name: 'the weekly regeneration', setup: populateDatabase, action: startNextWeek },
  { name: 'a weigh-in', setup: populateDatabase, action: logNewWeight },
  { name: 'a restore', setup: finishOnboarding, action: restoreFixture },
  { name: 'delete all data', setup: populateDatabase, action: deleteAllData },
])('$name is atomic and retryable whichever statement fails', async ({ setup, action }) => {
  const expected = await runWithoutFault(setup, action);
  const { connection, database } = await createFaultyDatabase(setup);
  const initialRows = await dumpDatabase(database);
  expect(initialRows).not.toEqual(expected.rows);

  for (let successCount = 0; successCount < expected.statementCount; successCount += 1) {
    connection.scheduleFault(successCount);
    const attempt = runAction(database, action, undefined, DEFAULT_NOW);
    await expect(attempt).rejects.toThrow(FAULT_MESSAGE);
    expect(await dumpDatabase(database)).toEqual(initialRows);
  }

  await runAction(database, action, undefined, DEFAULT_NOW);
  expect(await dumpDatabase(database)).toEqual(expected.rows);
});
