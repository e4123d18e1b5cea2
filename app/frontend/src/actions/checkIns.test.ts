import { addDays } from '@macrocycle/core';

import type { Database } from '@/db/database';
import { readPlanDay } from '@/db/plan';
import { BEHIND_PACE } from '@/testing/planScenarios';
import { createTestDatabase, DEFAULT_NOW, MONDAY } from '@/testing/testDatabase';

import { runAction, type Action } from './action';
import {
  getCheckInReview,
  hasDueCheckIn,
  resetAcceptedChanges,
  saveCheckInAnswer,
  saveCheckInHistory,
} from './checkIns';
import { getPlanOverview } from './planOverview';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase(BEHIND_PACE);
});

function runWithoutInput<Result>(action: Action<undefined, Result>) {
  return runAction(database, action, undefined, DEFAULT_NOW);
}

function readMediumDay() {
  return database.runTransaction((connection) => readPlanDay(connection, addDays(MONDAY, 2)));
}

async function getEvaluation() {
  const { evaluation } = await runWithoutInput(getCheckInReview);
  if (!evaluation) throw new Error('The scenario has no due check-in');
  return evaluation;
}

async function saveAnswer(accepted: boolean) {
  const evaluation = await getEvaluation();
  return runAction(database, saveCheckInAnswer, { evaluation, accepted }, DEFAULT_NOW);
}

test('accepting stores the proposed targets', async () => {
  const { proposal } = await getEvaluation();

  await saveAnswer(true);

  expect((await readMediumDay()).kcal).toBe(proposal?.proposedTargets.kcal);
});

test('accepting gives the forecast that the review showed', async () => {
  const { proposedForecast } = await runWithoutInput(getCheckInReview);

  await saveAnswer(true);

  const { forecast } = await runWithoutInput(getPlanOverview);
  expect(proposedForecast).toMatchObject({ forecastWeightKg: forecast?.forecastWeightKg });
});

test('declining leaves the plan unchanged', async () => {
  const expectedDay = await readMediumDay();

  await saveAnswer(false);

  expect(await readMediumDay()).toEqual(expectedDay);
});

test.each([true, false])('an answer with accepted = %p closes the check-in', async (accepted) => {
  await saveAnswer(accepted);

  expect(await runWithoutInput(hasDueCheckIn)).toBe(false);
});

test('a second answer to the same check-in is ignored', async () => {
  const evaluation = await getEvaluation();
  await saveAnswer(true);

  await runAction(database, saveCheckInAnswer, { evaluation, accepted: false }, DEFAULT_NOW);

  expect((await runWithoutInput(getPlanOverview)).acceptedCheckIns).toHaveLength(1);
});

test('a failed regeneration rolls the answer back', async () => {
  await database.runTransaction((connection) =>
    connection.runStatement(
      "CREATE TRIGGER failInsert BEFORE INSERT ON planWeeks BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      [],
    ),
  );

  await expect(saveAnswer(true)).rejects.toThrow('disk full');

  expect(await runWithoutInput(hasDueCheckIn)).toBe(true);
});

describe('resetAcceptedChanges', () => {
  test("restores the formula's targets at the current weight", async () => {
    const { proposal } = await getEvaluation();
    await saveAnswer(true);

    await runWithoutInput(resetAcceptedChanges);

    expect((await readMediumDay()).kcal).toBe(proposal?.currentTargets.kcal);
  });

  test('clears the list without reopening the check-in', async () => {
    await saveAnswer(true);

    await runWithoutInput(resetAcceptedChanges);

    expect(await runWithoutInput(getPlanOverview)).toMatchObject({
      acceptedCheckIns: [],
      nextCheckInDate: addDays(MONDAY, 7),
    });
  });

  test('is undone by saving the history that it returns', async () => {
    await saveAnswer(true);
    const { basis, acceptedCheckIns } = await runWithoutInput(getPlanOverview);
    const previousHistory = await runWithoutInput(resetAcceptedChanges);

    await runAction(database, saveCheckInHistory, previousHistory, DEFAULT_NOW);

    expect(await runWithoutInput(getPlanOverview)).toMatchObject({ basis, acceptedCheckIns });
  });
});
