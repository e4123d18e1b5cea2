import { addDays, listDates, toInstant, type ProfileInput } from '@macrocycle/core';

import { writeWeightEntries } from '@/db/weightEntries';
import { createTestDatabase, DEFAULT_NOW, FIRST_DAY, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { findGoalResult, findPlanBasis, getPlanOverview } from './planOverview';
import { logWeight } from './weightEntries';

const ENTRY_COUNT = 300;
const NOW = toInstant(addDays(MONDAY, ENTRY_COUNT), '12:00');

/** Stores more daily entries than `readLatestWeightEntries` returns: 90 kg, less 0.05 kg a day. */
async function createLongHistory(profile: Partial<ProfileInput>) {
  const database = await createTestDatabase({ ...FIRST_DAY, profile });
  const entries = listDates(MONDAY, ENTRY_COUNT).map((date, dayIndex) => ({
    id: date,
    date,
    weightKg: 90 - 0.05 * dayIndex,
  }));
  await database.runTransaction((connection) => writeWeightEntries(connection, entries));
  return database;
}

test('the goal result reads start and final weights that are older than the latest entries', async () => {
  const database = await createLongHistory({ targetDate: addDays(MONDAY, 100) });

  const result = await runAction(database, findGoalResult, undefined, NOW);

  expect(result).toMatchObject({ startWeightKg: 90, finalWeightKg: 85 });
});

test("on the target date, yesterday's weigh-in gives no goal result", async () => {
  const database = await createLongHistory({ targetDate: addDays(MONDAY, ENTRY_COUNT) });

  expect(await runAction(database, findGoalResult, undefined, NOW)).toBeNull();
});

test('the lean mass reads a weigh-in that is older than the latest entries', async () => {
  const database = await createLongHistory({ bodyFatPct: 20, bodyFatDate: MONDAY });

  const { currentComposition } = await runAction(database, getPlanOverview, undefined, NOW);

  expect(currentComposition?.leanMassKg).toBe(72);
});

test("the plan basis keeps the stored week's targets after a weigh-in", async () => {
  const database = await createTestDatabase();
  await runAction(database, logWeight, { date: MONDAY, weightKg: 80 }, DEFAULT_NOW);

  const basis = await runAction(database, findPlanBasis, undefined, DEFAULT_NOW);

  expect(basis?.energyPlan.targetsByDayType.medium.kcal).toBe(2269);
});
