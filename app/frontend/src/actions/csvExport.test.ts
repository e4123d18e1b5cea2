import {
  addDays,
  createQuickAddEntry,
  sumEatenNutrients,
  toInstant,
  upsertOffPlanEntry,
} from '@macrocycle/core';
import { parse } from 'papaparse';

import type { Database } from '@/db/database';
import { readPlanDay } from '@/db/plan';
import { i18n } from '@/i18n';
import { createTestDatabase, DEFAULT_NOW, FIRST_DAY, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { exportCsv } from './csvExport';
import { editDay, type DayEdit } from './planEdits';
import { logWeight } from './weightEntries';

async function exportRows(database: Database, now = DEFAULT_NOW) {
  const { text } = await runAction(database, exportCsv, i18n.t, now);
  const { data, errors } = parse<Record<string, string>>(text, { header: true });
  expect(errors).toEqual([]);
  return data;
}

async function exportOffPlanName(name: string) {
  const database = await createTestDatabase();
  const entry = createQuickAddEntry({ kcal: 100, protein: 0, carb: 0, fat: 0 }, { id: '1', name });
  const dayEdit: DayEdit = { date: MONDAY, edit: (day) => upsertOffPlanEntry(day, entry) };
  await runAction(database, editDay, dayEdit);
  const [row] = await exportRows(database);
  return row?.['Off-plan foods'];
}

test('lists the eaten macros beside the targets, and no future day', async () => {
  const database = await createTestDatabase({ ...FIRST_DAY, adherenceShare: 1 });
  const day = await database.runTransaction((connection) => readPlanDay(connection, MONDAY));
  const eaten = sumEatenNutrients(day);

  expect(await exportRows(database)).toEqual([
    {
      Date: '2027-03-08',
      'Weight (kg)': '',
      'Day type': 'High carb',
      'Calories eaten (kcal)': eaten.kcal.toFixed(),
      'Calorie target (kcal)': '2496',
      'Protein eaten (g)': eaten.protein.toFixed(),
      'Protein target (g)': '187',
      'Carbs eaten (g)': eaten.carb.toFixed(),
      'Carb target (g)': '343',
      'Fat eaten (g)': eaten.fat.toFixed(),
      'Fat target (g)': '42',
      'Meals eaten': '2',
      'Meals planned': '5',
      'Off-plan foods': '',
    },
  ]);
});

test('gives weights in pounds to an imperial user', async () => {
  const database = await createTestDatabase({ ...FIRST_DAY, profile: { units: 'imperial' } });
  await runAction(database, logWeight, { date: MONDAY, weightKg: 85 }, DEFAULT_NOW);

  expect(await exportRows(database)).toMatchObject([{ 'Weight (lb)': '187.4' }]);
});

test('includes a weigh-in on a date without a plan', async () => {
  const database = await createTestDatabase();
  await runAction(database, logWeight, { date: '2027-02-01', weightKg: 86.5 }, DEFAULT_NOW);

  expect(await exportRows(database)).toMatchObject([
    { Date: '2027-02-01', 'Weight (kg)': '86.5', 'Calories eaten (kcal)': '' },
    { Date: MONDAY },
  ]);
});

test('omits the days of the first week before onboarding', async () => {
  const thursday = addDays(MONDAY, 3);
  const now = toInstant(thursday, '09:00');
  const database = await createTestDatabase(FIRST_DAY, now);

  expect(await exportRows(database, now)).toMatchObject([{ Date: thursday }]);
});

test('starts with a byte order mark', async () => {
  const { text } = await runAction(await createTestDatabase(), exportCsv, i18n.t, DEFAULT_NOW);

  expect(text).toMatch(/^\ufeffDate,/);
});

test('keeps commas, quotes and accents in a food name', async () => {
  expect(await exportOffPlanName('Crème, "large" 米')).toBe('Crème, "large" 米');
});

test.each([
  ['=1+1', "'=1+1"],
  ['+1 cookie', "'+1 cookie"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  [' \t=1+1', "'=1+1"],
  ['=1+1\n=2+2', "'=1+1 =2+2"],
  ['Cake;=1+1', 'Cake =1+1'],
])('exports the food name %j as the text %j', async (name, expected) => {
  expect(await exportOffPlanName(name)).toBe(expected);
});
