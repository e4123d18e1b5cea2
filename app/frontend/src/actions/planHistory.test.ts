import {
  getWeekStartDate,
  listDates,
  type LocalDate,
  type MealItem,
  type PlanDay,
} from '@macrocycle/core';
import { createProfile } from '@macrocycle/core/src/testing/createProfile';
import { listWeekItems } from '@macrocycle/core/src/testing/planFixtures';
import fc from 'fast-check';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';

import { createDatabase } from '@/db/database';
import { readAllPlanDays, readUserData } from '@/db/userData';
import { parseValidBackup } from '@/testing/backups';
import { openNodeConnection } from '@/testing/sqliteConnection';
import { setTimeZone } from '@/testing/timeZone';
import { runOnPhone, userCommandArbitrary, type SimulatedPhone } from '@/testing/userCommands';

import { getActivePlan, type ActionContext } from './action';
import { exportBackup } from './backup';
import { ensureCurrentWeek } from './planGeneration';
import { saveProfile } from './profile';

const RUN_OPTIONS = { seed: 9, numRuns: 25 };
const commandsArbitrary = fc.array(userCommandArbitrary, { maxLength: 40, size: 'max' });

/** What the next command must preserve. */
interface PlanModel {
  today: LocalDate;
  days: PlanDay[];
}

async function createOnboardedPhone(): Promise<SimulatedPhone> {
  setTimeZone('Europe/Berlin');
  const connection = openNodeConnection();
  const database = createDatabase(async () => connection);
  // Monday in Berlin, and still Sunday in New York.
  const phone = { connection, database, now: new Date('2027-03-08T05:00+01:00') };
  await runOnPhone(phone, saveProfile, createProfile());
  return phone;
}

/** Runs the rollover that follows every action, resume and launch, and reads the plan. */
async function refreshPlan(context: ActionContext): Promise<PlanModel> {
  await ensureCurrentWeek(context);
  const { today } = await getActivePlan(context);
  return { today, days: await readAllPlanDays(context.connection) };
}

function indexEatenItems({ days }: PlanModel): Record<string, MealItem> {
  return keyBy(
    listWeekItems(days).filter(({ eaten }) => eaten),
    'id',
  );
}

function expectPastDaysUnchanged(previous: PlanModel, current: PlanModel) {
  const pastDates = previous.days.map(({ date }) => date).filter((date) => date < current.today);
  const [expected, actual] = [previous, current].map(({ days }) =>
    days.filter(({ date }) => pastDates.includes(date)),
  );
  // Comparing JSON is many times faster than toEqual on months of days.
  expect(JSON.stringify(actual, null, 1)).toBe(JSON.stringify(expected, null, 1));
}

function expectEatenItemsUnchanged(previous: PlanModel, current: PlanModel) {
  const expected = indexEatenItems(previous);
  expect(pick(indexEatenItems(current), Object.keys(expected))).toEqual(expected);
}

function expectOnePlanPerDate({ today, days }: PlanModel) {
  const dates = days.map(({ date }) => date);
  const weekStartDates = uniq([...dates, today].map(getWeekStartDate));
  expect(dates).toEqual(weekStartDates.flatMap((startDate) => listDates(startDate, 7)));
  expect(days.flatMap(({ meals }) => meals.map(({ id }) => id))).toEqual(
    days.flatMap(({ date, meals }) => meals.map((_, index) => `${date}-${index}`)),
  );
}

test('no command sequence changes history or gives a date two plans', async () => {
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const phone = await createOnboardedPhone();
      let previous = await runOnPhone(phone, refreshPlan, undefined);

      for (const command of commands) {
        await command.run(phone);
        const current = await runOnPhone(phone, refreshPlan, undefined);

        expectPastDaysUnchanged(previous, current);
        expectEatenItemsUnchanged(previous, current);
        expectOnePlanPerDate(current);
        previous = current;
      }
    }),
    RUN_OPTIONS,
  );
});

test('a backup after any command sequence passes validation unchanged', async () => {
  await fc.assert(
    fc.asyncProperty(commandsArbitrary, async (commands) => {
      const phone = await createOnboardedPhone();
      for (const command of commands) {
        await command.run(phone);
        await runOnPhone(phone, ensureCurrentWeek, undefined);
      }

      const { text } = await runOnPhone(phone, exportBackup, undefined);

      expect(parseValidBackup(text).data).toEqual(
        await phone.database.runTransaction(readUserData),
      );
    }),
    { ...RUN_OPTIONS, numRuns: 10 },
  );
});
