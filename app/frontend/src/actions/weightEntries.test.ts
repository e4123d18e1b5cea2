import { addDays, startDietBreak, toInstant } from '@macrocycle/core';

import type { Database } from '@/db/database';
import { readInsightsFrom } from '@/db/insights';
import { readPlanDay } from '@/db/plan';
import { readLatestWeightEntries } from '@/db/weightEntries';
import { createTestDatabase, DEFAULT_NOW, FIRST_DAY, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { ensureCurrentWeek } from './planGeneration';
import { editProfile } from './profile';
import {
  deleteWeightEntry,
  saveWeightEntry,
  undoWeightChange,
  type WeightInput,
} from './weightEntries';

const SUNDAY = addDays(MONDAY, -1);
const TUESDAY = addDays(MONDAY, 1);

function saveWeight(database: Database, input: WeightInput, now = DEFAULT_NOW) {
  return runAction(database, saveWeightEntry, input, now);
}

function readEntries(database: Database) {
  return database.runTransaction(readLatestWeightEntries);
}

function readInsights(database: Database) {
  return database.runTransaction((connection) => readInsightsFrom(connection, '2000-01-01'));
}

async function readInsightDates(database: Database) {
  return (await readInsights(database)).map((insight) => insight.date);
}

async function readProteinG(database: Database, date: string) {
  return (await database.runTransaction((connection) => readPlanDay(connection, date))).proteinG;
}

describe('entries', () => {
  test('a second weight for a date replaces the first', async () => {
    const database = await createTestDatabase();
    await saveWeight(database, { date: MONDAY, weightKg: 84 });

    await saveWeight(database, { date: MONDAY, weightKg: 83 });

    expect(await readEntries(database)).toMatchObject([{ date: MONDAY, weightKg: 83 }]);
  });

  test('an edit of the date moves the entry', async () => {
    const database = await createTestDatabase();
    await saveWeight(database, { date: MONDAY, weightKg: 84 });

    await saveWeight(database, { date: SUNDAY, weightKg: 84, storedDate: MONDAY });

    expect(await readEntries(database)).toMatchObject([{ date: SUNDAY }]);
  });

  test('undoing a move onto another entry restores both entries', async () => {
    const database = await createTestDatabase();
    await saveWeight(database, { date: SUNDAY, weightKg: 85 });
    await saveWeight(database, { date: MONDAY, weightKg: 84 });
    const change = await saveWeight(database, { date: SUNDAY, weightKg: 84, storedDate: MONDAY });

    await runAction(database, undoWeightChange, change, DEFAULT_NOW);

    expect(await readEntries(database)).toMatchObject([
      { date: MONDAY, weightKg: 84 },
      { date: SUNDAY, weightKg: 85 },
    ]);
  });

  test('a future date is rejected', async () => {
    const database = await createTestDatabase();

    await expect(saveWeight(database, { date: TUESDAY, weightKg: 84 })).rejects.toThrow(
      'date must be 2027-03-08 or earlier, got 2027-03-09',
    );
  });

  test('a user who is awake after midnight can log the calendar date', async () => {
    const profile = { wakeTime: '15:00', sleepTime: '07:00' };
    const database = await createTestDatabase({ ...FIRST_DAY, profile });

    await saveWeight(database, { date: TUESDAY, weightKg: 84 }, toInstant(TUESDAY, '02:00'));

    expect(await readEntries(database)).toMatchObject([{ date: TUESDAY }]);
  });

  test('an entry that is ahead of the clock stays editable', async () => {
    const database = await createTestDatabase();
    await saveWeight(database, { date: TUESDAY, weightKg: 84 }, toInstant(TUESDAY, '06:00'));

    await saveWeight(database, { date: TUESDAY, weightKg: 83, storedDate: TUESDAY });

    expect(await readEntries(database)).toMatchObject([{ date: TUESDAY, weightKg: 83 }]);
  });
});

describe('insights', () => {
  /** Daily weigh-ins from February 26, which give an insight on each day from March 5 to 8. */
  const TEN_DAYS = { ...FIRST_DAY, elapsedDayCount: 10, weeklyLossKg: 0.5, adherenceShare: 1 };

  test('a new entry keeps the insights of earlier days', async () => {
    const database = await createTestDatabase(TEN_DAYS);

    await saveWeight(database, { date: '2027-02-20', weightKg: 85.5 });

    expect(await readInsightDates(database)).toEqual(['2027-03-05', '2027-03-06', SUNDAY, MONDAY]);
  });

  test("an edit deletes the insights from the entry's date onward and reruns", async () => {
    const database = await createTestDatabase(TEN_DAYS);

    await saveWeight(database, { date: '2027-03-06', weightKg: 84, storedDate: '2027-03-06' });

    expect(await readInsightDates(database)).toEqual(['2027-03-05', MONDAY]);
  });

  test("a delete deletes the insights from the entry's date onward and reruns", async () => {
    const database = await createTestDatabase(TEN_DAYS);

    await runAction(database, deleteWeightEntry, '2027-03-06', DEFAULT_NOW);

    expect(await readInsightDates(database)).toEqual(['2027-03-05', MONDAY]);
  });

  test('a delete that leaves no trend leaves no insight', async () => {
    const database = await createTestDatabase();
    await saveWeight(database, { date: '2027-03-01', weightKg: 85 });
    await saveWeight(database, { date: MONDAY, weightKg: 83.5 });

    await runAction(database, deleteWeightEntry, '2027-03-01', DEFAULT_NOW);

    expect(await readInsights(database)).toEqual([]);
  });

  test('undoing a delete restores the insights', async () => {
    const database = await createTestDatabase(TEN_DAYS);
    const expectedInsights = await readInsights(database);
    const change = await runAction(database, deleteWeightEntry, '2027-03-01', DEFAULT_NOW);

    await runAction(database, undoWeightChange, change, DEFAULT_NOW);

    expect(await readInsights(database)).toEqual(expectedInsights);
  });
});

describe('the plan', () => {
  const RETURN_DATE = '2027-04-07';
  const RETURN_TIME = toInstant(RETURN_DATE, '06:10');
  const NEXT_DATE = addDays(RETURN_DATE, 1);

  /** Onboards at 85 kg (187 g protein), then returns after 30 days and logs 80 kg (176 g). */
  async function logWeightAfterAbsence() {
    const database = await createTestDatabase();
    await runAction(database, ensureCurrentWeek, undefined, RETURN_TIME);
    const change = await saveWeight(database, { date: RETURN_DATE, weightKg: 80 }, RETURN_TIME);
    return { database, change };
  }

  test('is unchanged by an ordinary weigh-in', async () => {
    const database = await createTestDatabase();

    await saveWeight(database, { date: MONDAY, weightKg: 80 });

    expect(await readProteinG(database, TUESDAY)).toBe(187);
  });

  test('takes the first weight after an absence from today onward', async () => {
    const { database } = await logWeightAfterAbsence();

    expect(await readProteinG(database, addDays(RETURN_DATE, -1))).toBe(187);
    expect(await readProteinG(database, RETURN_DATE)).toBe(176);
  });

  test('takes a correction of the first weight after an absence', async () => {
    const { database } = await logWeightAfterAbsence();

    await saveWeight(database, { date: RETURN_DATE, weightKg: 90 }, RETURN_TIME);

    expect(await readProteinG(database, NEXT_DATE)).toBe(198);
  });

  test('reverts when the first weight after an absence is undone', async () => {
    const { database, change } = await logWeightAfterAbsence();

    await runAction(database, undoWeightChange, change, RETURN_TIME);

    expect(await readProteinG(database, NEXT_DATE)).toBe(187);
  });

  test('is unchanged by the second weigh-in after an absence', async () => {
    const { database } = await logWeightAfterAbsence();

    await saveWeight(database, { date: NEXT_DATE, weightKg: 78 }, toInstant(NEXT_DATE, '06:10'));

    expect(await readProteinG(database, NEXT_DATE)).toBe(176);
  });
});

describe('a weigh-in below BMI 18.5', () => {
  const UNDERWEIGHT_ENTRY = { date: MONDAY, weightKg: 59 };
  const MAINTENANCE_KCAL = 2434;

  async function readMediumDayKcal(database: Database) {
    const wednesday = addDays(MONDAY, 2);
    return (await database.runTransaction((connection) => readPlanDay(connection, wednesday))).kcal;
  }

  test('sets the rest of the week to maintenance', async () => {
    const database = await createTestDatabase();

    await saveWeight(database, UNDERWEIGHT_ENTRY);

    expect(await readMediumDayKcal(database)).toBe(MAINTENANCE_KCAL);
  });

  test('during a diet break, sets the days after the break to maintenance', async () => {
    const database = await createTestDatabase();
    const breakStartDate = addDays(MONDAY, -6);
    await runAction(
      database,
      editProfile,
      (profile) => startDietBreak(profile, breakStartDate),
      DEFAULT_NOW,
    );

    await saveWeight(database, UNDERWEIGHT_ENTRY);

    expect(await readMediumDayKcal(database)).toBe(MAINTENANCE_KCAL);
  });

  test('restores the deficit when it is undone', async () => {
    const database = await createTestDatabase();
    const change = await saveWeight(database, UNDERWEIGHT_ENTRY);

    await runAction(database, undoWeightChange, change, DEFAULT_NOW);

    expect(await readMediumDayKcal(database)).toBe(2269);
  });
});
