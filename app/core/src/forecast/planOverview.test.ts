import { addDays, getWeekStartDate, listDates } from '../calendar';
import { getWeightKgOnDate } from '../progress';
import { calculateDayTargets } from '../targets';
import { createProfile, MONDAY } from '../testing/createProfile';
import { createLinearWeightEntries, createWeightEntry } from '../testing/weightEntries';
import type { WeightHistory } from './observedTrend';
import { calculatePlanOverview } from './planOverview';

const WEDNESDAY = addDays(MONDAY, 2);

/** Returns the overview of a week that was generated from `generationWeightKg`, Monday's by default. */
function createOverview(options: Partial<WeightHistory> & { generationWeightKg?: number }) {
  const { profile = createProfile(), weightEntries = [], today = MONDAY } = options;
  const weekStartDate = getWeekStartDate(today);
  const weightKg =
    options.generationWeightKg ?? getWeightKgOnDate(profile, weightEntries, weekStartDate);
  const weekDays = listDates(weekStartDate, 7).map((date) => ({
    date,
    ...calculateDayTargets({ profile, weightKg, date }),
  }));
  return calculatePlanOverview({ profile, weightEntries, today, weekDays, checkIns: [] });
}

/** Returns the overview after 4 of 12 weeks at a constant `weeklyLossKg`. */
function createTrendOverview(weeklyLossKg: number, targetWeightKg: number | null) {
  return createOverview({
    profile: createProfile({ targetWeightKg }),
    weightEntries: createLinearWeightEntries(weeklyLossKg, 28),
    today: addDays(MONDAY, 28),
  });
}

describe('basis', () => {
  const AFTER_WEIGH_IN = { today: WEDNESDAY, weightEntries: [createWeightEntry(2, 83)] };

  test("keeps Monday's weight after a later weigh-in", () => {
    expect(createOverview(AFTER_WEIGH_IN).basis).toMatchObject({
      weightKg: 85,
      isOutdated: false,
      hasMixedTargets: false,
      energyPlan: { targetsByDayType: { medium: { kcal: 2269 } } },
    });
  });

  test('supplies the targets of the first projected week', () => {
    const { forecast } = createOverview(AFTER_WEIGH_IN);

    expect(forecast?.weeks[0]?.targetsByDayType.medium.kcal).toBe(2269);
  });

  test('uses the later weigh-in once the week is regenerated from it', () => {
    const { basis } = createOverview({ ...AFTER_WEIGH_IN, generationWeightKg: 83 });

    expect(basis).toMatchObject({ weightKg: 83, isOutdated: false });
  });

  test('is outdated if no weigh-in reproduces the stored targets', () => {
    const { basis } = createOverview({ ...AFTER_WEIGH_IN, generationWeightKg: 95 });

    expect(basis).toMatchObject({ weightKg: 83, isOutdated: true });
  });

  test('is outdated if a later weigh-in is below BMI 18.5', () => {
    const { basis } = createOverview({
      profile: createProfile({ startWeightKg: 60.5 }),
      weightEntries: [createWeightEntry(2, 59.5)],
      today: WEDNESDAY,
    });

    expect(basis).toMatchObject({
      isOutdated: true,
      energyPlan: { safetyLimits: ['underweight'] },
    });
  });

  test('has mixed targets if a diet break starts during the week', () => {
    const profile = createProfile({ dietBreakStartDates: [WEDNESDAY] });

    expect(createOverview({ profile, today: WEDNESDAY }).basis.hasMixedTargets).toBe(true);
  });
});

describe('targetStatus', () => {
  test('is null without a target weight', () => {
    expect(createOverview({}).targetStatus).toBeNull();
  });

  test('is behind while check-ins can still reach the target', () => {
    expect(createTrendOverview(0.3, 80).targetStatus).toMatchObject({
      kind: 'behind',
      gapKg: expect.closeTo(1.4, 1),
    });
  });

  test("is unreachable if the trend's expenditure is too low for the same target", () => {
    expect(createTrendOverview(0.05, 80).targetStatus).toMatchObject({
      kind: 'unreachable',
      reachableDate: expect.any(String),
    });
  });

  test('is on schedule if the trend reaches a target that the formula cannot', () => {
    const overview = createOverview({
      profile: createProfile({ activity: 1.2, targetWeightKg: 79 }),
      weightEntries: createLinearWeightEntries(0.5, 28),
      today: addDays(MONDAY, 28),
    });

    expect(overview.targetStatus?.kind).toBe('onSchedule');
  });
});

test.each([
  [0.5, false],
  [1.1, true],
])('at a loss of %p kg a week, isPaceTooFast is %p', (weeklyLossKg, expected) => {
  expect(createTrendOverview(weeklyLossKg, null).isPaceTooFast).toBe(expected);
});

test("the health goal has the formula's pace and no forecast", () => {
  const profile = createProfile({ goal: 'health', targetDate: null });

  expect(createOverview({ profile })).toMatchObject({
    forecast: null,
    pace: { source: 'formula', weeklyLossKg: expect.closeTo(0.29) },
  });
});

test("a diet break raises the forecast by one week's loss", () => {
  expect(createOverview({})).toMatchObject({
    forecast: { forecastWeightKg: expect.closeTo(78.6, 1) },
    dietBreakForecastWeightKg: expect.closeTo(79.1, 1),
  });
});
