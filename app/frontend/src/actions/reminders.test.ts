import { markItemsEaten, toInstant, type Meal } from '@macrocycle/core';
import { createProfile } from '@macrocycle/core/src/testing/createProfile';
import {
  createGeneratedWeek,
  getMealAt,
  storeMeal,
} from '@macrocycle/core/src/testing/planFixtures';

import { createTestDatabase, DEFAULT_NOW, FIRST_DAY, MONDAY } from '@/testing/testDatabase';
import { setTimeZone } from '@/testing/timeZone';

import { runAction } from './action';
import { editMeal } from './planEdits';
import { editProfile } from './profile';
import { listDueReminders, readDueReminders, type RemindersInput } from './reminders';

const WEEK = createGeneratedWeek();
/** Monday's 13:30 meal, the first after `DEFAULT_NOW`. */
const NEXT_MEAL = getMealAt(WEEK, 0, 2);
const ITEM_IDS = NEXT_MEAL.items.map(({ id }) => id);

function listReminders(overrides: Partial<RemindersInput> = {}) {
  return listDueReminders({
    storedDays: WEEK,
    schedule: createProfile(),
    leadMinutes: 0,
    now: DEFAULT_NOW,
    ...overrides,
  });
}

function findReminder(meal: Meal, now = DEFAULT_NOW) {
  const reminders = listReminders({ storedDays: storeMeal(WEEK, meal), now });
  return reminders.find((reminder) => reminder.meal.id === meal.id);
}

describe('listDueReminders', () => {
  test('starts with the next meal, at its time', () => {
    expect(listReminders()[0]).toEqual({ meal: NEXT_MEAL, triggerAt: toInstant(MONDAY, '13:30') });
  });

  test('triggers leadMinutes before the meal', () => {
    expect(listReminders({ leadMinutes: 15 })[0]?.triggerAt).toEqual(toInstant(MONDAY, '13:15'));
  });

  test('omits a future meal whose trigger has passed', () => {
    expect(listReminders({ leadMinutes: 30 })[0]?.triggerAt).toEqual(toInstant(MONDAY, '16:30'));
  });

  test('omits an eaten meal', () => {
    expect(findReminder(markItemsEaten(NEXT_MEAL, ITEM_IDS, true))).toBeUndefined();
  });

  test('omits a skipped meal', () => {
    expect(findReminder({ ...NEXT_MEAL, skipped: true })).toBeUndefined();
  });

  test('lists only the uneaten items of a partly eaten meal', () => {
    const reminder = findReminder(markItemsEaten(NEXT_MEAL, ITEM_IDS.slice(0, 1), true));

    expect(reminder?.meal.items).toEqual(NEXT_MEAL.items.slice(1));
  });

  test("keeps the previous day's meal that was moved past midnight", () => {
    const meal = { ...getMealAt(WEEK, 0, 4), time: '00:30', isAfterMidnight: true };

    const reminder = findReminder(meal, toInstant('2027-03-09', '00:10'));

    expect(reminder?.triggerAt).toEqual(toInstant('2027-03-09', '00:30'));
  });

  test("on Sunday night, starts with Monday's first meal, without items", () => {
    const [reminder] = listReminders({ now: toInstant('2027-03-14', '21:00') });

    expect(reminder).toMatchObject({
      meal: { id: '2027-03-15-0', items: [] },
      triggerAt: toInstant('2027-03-15', '06:30'),
    });
  });

  test('projects the ids and triggers that generation gives a night shift', () => {
    const schedule = createProfile({ wakeTime: '15:00', sleepTime: '07:00' });

    const [projected, generated] = [[], createGeneratedWeek(schedule)].map((storedDays) =>
      listReminders({ schedule, storedDays }).map(({ meal, triggerAt }) => [meal.id, triggerAt]),
    );

    expect(projected).toEqual(generated);
  });

  test("stays within iOS's limit of 64", () => {
    const schedule = createProfile({ mealsPerDay: 7 });

    expect(listReminders({ schedule, storedDays: [] })).toHaveLength(64);
  });

  test('keeps the wall-clock time across a daylight saving change', () => {
    setTimeZone('Europe/Berlin');

    const [reminder] = listReminders({ now: toInstant('2027-03-27', '21:00') });

    expect(reminder?.triggerAt).toEqual(new Date('2027-03-28T06:30+02:00'));
  });
});

describe('readDueReminders', () => {
  const scenario = { ...FIRST_DAY, settings: { areRemindersEnabled: true } };

  test('returns no reminder while areRemindersEnabled is false', async () => {
    const database = await createTestDatabase();

    expect(await runAction(database, readDueReminders, undefined, DEFAULT_NOW)).toEqual([]);
  });

  test('follows the foods of an edited meal', async () => {
    const database = await createTestDatabase(scenario);
    const items = NEXT_MEAL.items.slice(0, 1).map((item) => ({ ...item, name: 'Cod', grams: 120 }));
    const edit = (meal: Meal) => ({ ...meal, items });
    await runAction(database, editMeal, { meal: NEXT_MEAL, edit }, DEFAULT_NOW);

    const [reminder] = await runAction(database, readDueReminders, undefined, DEFAULT_NOW);

    expect(reminder?.meal.items).toMatchObject([{ name: 'Cod', grams: 120 }]);
  });

  test('follows the meal times of an edited profile', async () => {
    const database = await createTestDatabase(scenario);
    await runAction(
      database,
      editProfile,
      (profile) => ({ ...profile, wakeTime: '07:00', sleepTime: '23:00' }),
      DEFAULT_NOW,
    );

    const [reminder] = await runAction(database, readDueReminders, undefined, DEFAULT_NOW);

    expect(reminder?.triggerAt).toEqual(toInstant(MONDAY, '14:30'));
  });
});
