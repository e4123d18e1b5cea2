import { addDays, toInstant } from '../calendar';
import type { ProfileInput } from '../profile';
import { createLoggedDay } from '../testing/createLoggedDay';
import { createProfile, MONDAY } from '../testing/createProfile';
import { createWeightEntry } from '../testing/weightEntries';
import { evaluateInsights, type ProgressInput } from './insights';

const TODAY = addDays(MONDAY, 21);

/** Returns two entries a week apart with a mean of 100 kg, so that 1 kg is 1%. */
function createWeeklyLoss(weeklyLossPct: number) {
  return [
    createWeightEntry(14, 100 + weeklyLossPct / 2),
    createWeightEntry(21, 100 - weeklyLossPct / 2),
  ];
}

function evaluateToday(overrides: Partial<ProgressInput>) {
  return evaluateInsights({
    profile: createProfile(),
    weightEntries: createWeeklyLoss(0.6),
    planDays: [],
    now: toInstant(TODAY, '06:10'),
    ...overrides,
  });
}

function listKinds(overrides: Partial<ProgressInput>) {
  return evaluateToday(overrides).map((insight) => insight.kind);
}

test('85 kg and then 83.5 kg a week later gives rate_fast with the figures', () => {
  const weightEntries = [createWeightEntry(14, 85), createWeightEntry(21, 83.5)];

  expect(evaluateToday({ weightEntries })).toEqual([
    {
      id: `${TODAY}-rate_fast`,
      date: TODAY,
      kind: 'rate_fast',
      weeklyLossKg: expect.closeTo(1.5),
      weeklyLossPct: 1.78,
      adherencePct: null,
      isEarlyEstimate: true,
      isAtMaintenance: false,
    },
  ]);
});

test('gives no insight until two entries are 7 days apart', () => {
  const weightEntries = [createWeightEntry(15, 85), createWeightEntry(21, 83)];

  expect(listKinds({ weightEntries, planDays: [createLoggedDay(20, 0)] })).toEqual([]);
});

test.each([
  [1.01, 'rate_fast'],
  [1, 'on_track'],
  [0.25, 'on_track'],
  [0.24, 'rate_slow'],
  [-0.5, 'rate_slow'],
])('a weekly loss of %d percent gives %s', (weeklyLossPct, expectedKind) => {
  expect(listKinds({ weightEntries: createWeeklyLoss(weeklyLossPct) })).toEqual([expectedKind]);
});

test.each([
  [7, 'on_track'],
  [6, 'adherence_low'],
])('%i of 10 items eaten gives %s', (eatenItemCount, expectedKind) => {
  expect(listKinds({ planDays: [createLoggedDay(20, eatenItemCount)] })).toEqual([expectedKind]);
});

test('gives a rate insight together with adherence_low', () => {
  const input = { weightEntries: createWeeklyLoss(0), planDays: [createLoggedDay(20, 1)] };

  expect(listKinds(input)).toEqual(['rate_slow', 'adherence_low']);
});

test.each<[string, Partial<ProfileInput>]>([
  ['on the health goal', { goal: 'health', targetDate: null }],
  ['under a safety limit', { birthDate: '2010-01-15' }],
  ['after the target date', { targetDate: addDays(TODAY, -1) }],
  ['during a diet break', { dietBreakStartDates: [TODAY] }],
])('gives no rate_slow %s', (_, overrides) => {
  const input = { profile: createProfile(overrides), weightEntries: createWeeklyLoss(0) };

  expect(listKinds(input)).toEqual(['on_track']);
});

test('does not read a finished diet break as a stall', () => {
  const profile = createProfile({ dietBreakStartDates: [addDays(MONDAY, 7)] });
  const weightEntries = [85, 84.7, 85.6, 84.4].map((weightKg, weekIndex) =>
    createWeightEntry(7 * weekIndex, weightKg),
  );

  expect(evaluateToday({ profile, weightEntries })).toMatchObject([
    { kind: 'on_track', weeklyLossKg: expect.closeTo(0.3) },
  ]);
});

test('uses entries dated before onboarding', () => {
  const profile = createProfile({ createdAt: `${TODAY}T06:00:00` });

  expect(listKinds({ profile, weightEntries: createWeeklyLoss(1.5) })).toEqual(['rate_fast']);
});

test('ignores the entries of an earlier goal', () => {
  const profile = createProfile({ dietStartDate: TODAY });

  expect(listKinds({ profile, weightEntries: createWeeklyLoss(0) })).toEqual([]);
});
