import { addDays, toInstant } from '../calendar';
import type { PlanDay } from '../plan/planDay';
import { createLoggedDay } from '../testing/createLoggedDay';
import { createProfile, MONDAY } from '../testing/createProfile';
import { calculateAdherencePct, calculateIntakeHistory, type IntakePeriod } from './intakeHistory';

const TODAY_OFFSET = 10;
const NOON = toInstant(addDays(MONDAY, TODAY_OFFSET), '12:00');
const AFTERNOON_PROFILE = createProfile({ createdAt: `${MONDAY}T15:00:00` });

function createPeriod(planDays: PlanDay[], overrides: Partial<IntakePeriod> = {}): IntakePeriod {
  return { profile: createProfile(), planDays, now: NOON, dayCount: 30, ...overrides };
}

describe('calculateAdherencePct', () => {
  test('counts only the items whose meal time has passed', () => {
    expect(calculateAdherencePct(createPeriod([createLoggedDay(TODAY_OFFSET, 3)]))).toBe(75);
  });

  test('counts only the last dayCount days', () => {
    const planDays = [createLoggedDay(TODAY_OFFSET - 7, 0), createLoggedDay(TODAY_OFFSET - 6, 9)];

    expect(calculateAdherencePct(createPeriod(planDays, { dayCount: 7 }))).toBe(90);
  });

  test('rounds down', () => {
    const planDays = [createLoggedDay(1, 10), createLoggedDay(2, 10), createLoggedDay(3, 0)];

    expect(calculateAdherencePct(createPeriod(planDays))).toBe(66);
  });

  test('ignores unlogged meals that were due before onboarding', () => {
    const overrides = { profile: AFTERNOON_PROFILE, now: toInstant(MONDAY, '16:00') };

    expect(calculateAdherencePct(createPeriod([createLoggedDay(0, 2)], overrides))).toBe(100);
  });

  test.each([
    [0, null],
    [4, 40],
  ])('for a backfilled day with %i eaten items, returns %p', (eatenItemCount, expected) => {
    const day = { ...createLoggedDay(8, eatenItemCount), isBackfilled: true };

    expect(calculateAdherencePct(createPeriod([day]))).toBe(expected);
  });
});

describe('calculateIntakeHistory', () => {
  test('lists the intake and target of each day up to today in date order', () => {
    const planDays = [
      createLoggedDay(TODAY_OFFSET + 1, 0),
      createLoggedDay(TODAY_OFFSET, 2),
      createLoggedDay(1, 10),
    ];

    expect(calculateIntakeHistory(createPeriod(planDays)).days).toMatchObject([
      { eaten: { kcal: 2000, protein: 200 }, target: { kcal: 2000, protein: 200 } },
      { eaten: { kcal: 400, protein: 40 }, target: { kcal: 2000, protein: 200 } },
    ]);
  });

  test('averages the logged days', () => {
    const period = createPeriod([createLoggedDay(1, 10), createLoggedDay(2, 8)]);

    expect(calculateIntakeHistory(period).average).toEqual({
      kcal: 1800,
      protein: 180,
      carb: 180,
      fat: 36,
    });
  });

  test('averages today once no meal is pending', () => {
    const period = createPeriod([createLoggedDay(TODAY_OFFSET, 10)]);

    expect(calculateIntakeHistory(period).average?.kcal).toBe(2000);
  });

  test.each([
    ['an unfinished today', createLoggedDay(TODAY_OFFSET, 4)],
    ['a day with nothing logged', createLoggedDay(5, 0)],
    ['a partial first day', createLoggedDay(0, 2)],
  ])('omits %s from the average', (_, day) => {
    const period = createPeriod([day], { profile: AFTERNOON_PROFILE });

    expect(calculateIntakeHistory(period).average).toBeNull();
  });
});
