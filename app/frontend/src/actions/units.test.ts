import { convertToKg, getWeekEndDate, toDisplayWeight, UNIT_SYSTEMS } from '@macrocycle/core';

import type { Database } from '@/db/database';
import { readPlanDays } from '@/db/plan';
import { createTestDatabase, DEFAULT_NOW, FIRST_DAY, MONDAY } from '@/testing/testDatabase';

import { getActivePlan, runAction } from './action';
import { editProfile } from './profile';
import { setUnits } from './units';
import { logWeight } from './weightEntries';

function readWeek(database: Database) {
  return database.runTransaction((connection) =>
    readPlanDays(connection, MONDAY, getWeekEndDate(MONDAY)),
  );
}

test('233 lb is unchanged after ten unit switches and a profile save', async () => {
  const database = await createTestDatabase({ ...FIRST_DAY, profile: { units: 'imperial' } });
  const entry = { date: MONDAY, weightKg: convertToKg(233, 'imperial') };
  await runAction(database, logWeight, entry, DEFAULT_NOW);

  for (const units of Array.from({ length: 5 }, () => UNIT_SYSTEMS).flat()) {
    await runAction(database, setUnits, units, DEFAULT_NOW);
  }
  await runAction(database, editProfile, (profile) => profile, DEFAULT_NOW);

  const { weightKg, profile } = await runAction(database, getActivePlan, undefined, DEFAULT_NOW);
  expect(toDisplayWeight(weightKg, profile.units)).toBe(233);
});

test('setUnits does not regenerate the plan from a newer weight', async () => {
  const database = await createTestDatabase();
  await runAction(database, logWeight, { date: MONDAY, weightKg: 80 }, DEFAULT_NOW);
  const expectedWeek = await readWeek(database);

  await runAction(database, setUnits, 'imperial', DEFAULT_NOW);

  expect(await readWeek(database)).toEqual(expectedWeek);
});
