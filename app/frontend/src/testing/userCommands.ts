import { addDays, STAPLES, type Meal, type MealItem } from '@macrocycle/core';
import { foodPreferencesArbitrary } from '@macrocycle/core/src/testing/planFixtures';
import { profileArbitrary } from '@macrocycle/core/src/testing/profileArbitrary';
import { addHours } from 'date-fns/addHours';
import fc from 'fast-check';

import { getActivePlan, runAction, type Action, type ActionContext } from '@/actions/action';
import { setItemsEaten } from '@/actions/planEdits';
import { ensureNextWeek } from '@/actions/planGeneration';
import { saveProfile } from '@/actions/profile';
import { applyFood } from '@/actions/swaps';
import { logWeight } from '@/actions/weightEntries';
import { createDatabase, type Database } from '@/db/database';
import { readPlanDay } from '@/db/plan';
import type { SqlConnection } from '@/db/sqlConnection';

import { setTimeZone } from './timeZone';

export interface SimulatedPhone {
  connection: SqlConnection;
  database: Database;
  now: Date;
}

/** One step of a model-based test. fast-check prints a counterexample with `toString`. */
export interface UserCommand {
  run(phone: SimulatedPhone): Promise<void>;
  toString(): string;
}

export function runOnPhone<Input, Result>(
  { database, now }: SimulatedPhone,
  action: Action<Input, Result>,
  input: Input,
): Promise<Result> {
  return runAction(database, action, input, now);
}

function defineCommand<Input>(
  name: string,
  inputArbitrary: fc.Arbitrary<Input>,
  run: (phone: SimulatedPhone, input: Input) => Promise<void>,
): fc.Arbitrary<UserCommand> {
  return inputArbitrary.map((input) => ({
    run: (phone) => run(phone, input),
    toString: () => `${name} ${JSON.stringify(input)}`,
  }));
}

/** Returns the item of the current plan day at `index`, modulo the item count. */
async function selectItem(
  context: ActionContext,
  index: number,
): Promise<{ meal: Meal; item: MealItem }> {
  const { today } = await getActivePlan(context);
  const { meals } = await readPlanDay(context.connection, today);
  const selections = meals.flatMap((meal) => meal.items.map((item) => ({ meal, item })));
  const selection = selections[index % selections.length];
  if (!selection) throw new Error(`The plan day ${today} has no item`);
  return selection;
}

const eatItem = defineCommand('eatItem', fc.nat(20), async (phone, index) => {
  const { meal, item } = await runOnPhone(phone, selectItem, index);
  await runOnPhone(phone, setItemsEaten, { meal, itemIds: [item.id], eaten: true });
});

const swapItem = defineCommand(
  'swapItem',
  fc.record({ index: fc.nat(20), food: fc.constantFrom(...STAPLES) }),
  async (phone, { index, food }) => {
    const { meal, item } = await runOnPhone(phone, selectItem, index);
    if (item.eaten) return;
    await runOnPhone(phone, applyFood, { slot: { meal, itemId: item.id }, food });
  },
);

const editProfile = defineCommand(
  'editProfile',
  fc.tuple(profileArbitrary, foodPreferencesArbitrary),
  async (phone, [profile, foodPreferences]) => {
    await runOnPhone(phone, saveProfile, { ...profile, foodPreferences });
  },
);

const logPastWeight = defineCommand(
  'logPastWeight',
  fc.record({ ageDays: fc.nat(20), weightKg: fc.integer({ min: 35, max: 250 }) }),
  async (phone, { ageDays, weightKg }) => {
    const { today } = await runOnPhone(phone, getActivePlan, undefined);
    await runOnPhone(phone, logWeight, { date: addDays(today, -ageDays), weightKg });
  },
);

const openNextWeek = defineCommand('openNextWeek', fc.constant(null), async (phone) => {
  await runOnPhone(phone, ensureNextWeek, undefined);
});

const advanceClock = defineCommand(
  'advanceClock',
  // Whole weeks keep the clock near a week boundary, which a time zone change then crosses.
  fc.oneof(fc.integer({ min: 1, max: 30 }), fc.constantFrom(24, 168, 504)),
  async (phone, hourCount) => {
    phone.now = addHours(phone.now, hourCount);
  },
);

const changeTimeZone = defineCommand(
  'changeTimeZone',
  fc.constantFrom('Pacific/Kiritimati', 'Europe/Berlin', 'America/New_York', 'Pacific/Pago_Pago'),
  async (_phone, timeZone) => {
    setTimeZone(timeZone);
  },
);

const restartApp = defineCommand('restartApp', fc.constant(null), async (phone) => {
  phone.database = createDatabase(async () => phone.connection);
});

export const userCommandArbitrary = fc.oneof(
  eatItem,
  swapItem,
  editProfile,
  logPastWeight,
  openNextWeek,
  advanceClock,
  changeTimeZone,
  restartApp,
);
