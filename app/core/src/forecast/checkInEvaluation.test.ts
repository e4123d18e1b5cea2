import { addDays, toInstant } from '../calendar';
import type { PlanDay } from '../plan/planDay';
import type { ProfileInput } from '../profile';
import { createLoggedDay } from '../testing/createLoggedDay';
import { createProfile, MONDAY } from '../testing/createProfile';
import { createWeightEntry } from '../testing/weightEntries';
import { listAcceptedCheckIns, resetAdjustment } from './checkIn';
import { answerCheckIn, calculateProposedForecast, evaluateCheckIn } from './checkInEvaluation';
import { calculateForecast } from './forecast';

/** Eight weeks before the target date. At 80 kg, the target of 76 kg needs 0.5 kg a week. */
const TODAY = addDays(MONDAY, 28);
const NOW = toInstant(TODAY, '06:10');
const PROFILE = createProfile({ targetWeightKg: 76 });

/** Returns three weekly weigh-ins that end today at 80 kg. */
function createEntries(weeklyLossKg: number) {
  return [2, 1, 0].map((weeksAgo) =>
    createWeightEntry(28 - 7 * weeksAgo, 80 + weeksAgo * weeklyLossKg),
  );
}

function evaluateLoss(
  weeklyLossKg: number,
  overrides: Partial<ProfileInput> = {},
  planDays: PlanDay[] = [],
) {
  const profile = createProfile({ ...PROFILE, ...overrides });
  return evaluateCheckIn({
    profile,
    weightEntries: createEntries(weeklyLossKg),
    planDays,
    now: NOW,
  });
}

describe('outcome', () => {
  test.each([
    [-0.5, 'tooSlow', -150],
    [0.33, 'tooSlow', -100],
    [0.35, 'onPace', undefined],
    [0.65, 'onPace', undefined],
    [0.67, 'tooFast', 100],
    [1.5, 'tooFast', 150],
  ])('losing %d of the required 0.5 kg is %s with step %p', (lossKg, outcome, stepKcal) => {
    const evaluation = evaluateLoss(lossKg);

    expect([evaluation.outcome, evaluation.proposal?.stepKcal]).toEqual([outcome, stepKcal]);
  });

  test.each([
    ['3 entries over 13 days, the latest 7 days old', [8, 14, 21], 'tooSlow'],
    ['2 entries', [14, 28], 'tooFewWeighIns'],
    ['a span of 12 days', [16, 22, 28], 'tooFewWeighIns'],
    ['a latest entry 8 days old', [7, 14, 20], 'tooFewWeighIns'],
    ['a third entry in the first week', [6, 14, 28], 'tooFewWeighIns'],
  ])('with %s (days %j) is %s', (_, dayOffsets, expectedOutcome) => {
    const weightEntries = dayOffsets.map((dayOffset) => createWeightEntry(dayOffset, 80));

    const { outcome } = evaluateCheckIn({
      profile: PROFILE,
      weightEntries,
      planDays: [],
      now: NOW,
    });

    expect(outcome).toBe(expectedOutcome);
  });

  test('low adherence prevents a reduction', () => {
    expect(evaluateLoss(0, {}, [createLoggedDay(27, 6)])).toMatchObject({
      outcome: 'lowAdherence',
      adherencePct: 60,
      proposal: null,
    });
  });

  test('low adherence does not prevent an increase', () => {
    expect(evaluateLoss(1.5, {}, [createLoggedDay(27, 6)]).proposal?.stepKcal).toBe(150);
  });

  test.each([1.2, 1.375] as const)('activity %d starts at the calorie floor', (activity) => {
    expect(evaluateLoss(0, { activity })).toMatchObject({
      outcome: 'atCalorieFloor',
      proposal: null,
    });
  });
});

test.each<[string, Partial<ProfileInput>, number]>([
  ['is at most 1% of body weight', { targetWeightKg: 65 }, 0.8],
  ['is 0 below the target weight', { targetWeightKg: 82 }, 0],
  [
    'is what the formula predicts without a target weight',
    { targetWeightKg: null, adjustmentKcal: -150 },
    0.53,
  ],
])('the required loss %s', (_, overrides, expectedKg) => {
  expect(evaluateLoss(0.5, overrides).pace?.requiredWeeklyLossKg).toBeCloseTo(expectedKg);
});

describe('proposal', () => {
  test('shows a medium day before and after the step', () => {
    expect(evaluateLoss(0.3).proposal).toMatchObject({
      currentTargets: { kcal: 2207, proteinG: 176, carbG: 265, fatG: 49 },
      proposedTargets: { kcal: 2107, proteinG: 176, carbG: 245, fatG: 47 },
    });
  });

  test('shrinks to stay above the calorie floor', () => {
    expect(evaluateLoss(0, { adjustmentKcal: -175 }).proposal?.stepKcal).toBe(-50);
  });

  test('takes effect in full when the stored adjustment exceeds its bound', () => {
    expect(evaluateLoss(1.5, { activity: 1.2, adjustmentKcal: -300 }).proposal).toMatchObject({
      currentTargets: { kcal: 1958 },
      proposedTargets: { kcal: 2108 },
    });
  });

  test('lowers the forecast by about the energy that the step removes', () => {
    const input = {
      profile: PROFILE,
      weightEntries: createEntries(0.3),
      checkIns: [],
      today: TODAY,
    };

    expect(calculateForecast(input)?.forecastWeightKg).toBeCloseTo(77.6, 1);
    expect(calculateProposedForecast(input, evaluateLoss(0.3))?.forecastWeightKg).toBeCloseTo(
      76.9,
      1,
    );
  });
});

describe('answer', () => {
  test('accepting adds the step to adjustmentKcal', () => {
    const profile = { ...PROFILE, adjustmentKcal: -50 };

    expect(answerCheckIn(profile, evaluateLoss(0.3, profile), { accepted: true })).toEqual({
      profile: { ...PROFILE, adjustmentKcal: -150 },
      checkIn: { date: TODAY, outcome: 'tooSlow', stepKcal: -100, accepted: true },
    });
  });

  test('declining leaves the profile unchanged', () => {
    expect(answerCheckIn(PROFILE, evaluateLoss(0.3), { accepted: false })).toEqual({
      profile: PROFILE,
      checkIn: { date: TODAY, outcome: 'tooSlow', stepKcal: -100, accepted: false },
    });
  });

  test('a check-in without a proposal is not listed as a change', () => {
    const { checkIn } = answerCheckIn(PROFILE, evaluateLoss(0.5), { accepted: true });

    expect(listAcceptedCheckIns(PROFILE, [checkIn])).toEqual([]);
  });

  test('a change of an earlier goal is not listed', () => {
    const { checkIn } = answerCheckIn(PROFILE, evaluateLoss(0.3), { accepted: true });

    expect(listAcceptedCheckIns({ ...PROFILE, dietStartDate: TODAY }, [checkIn])).toEqual([]);
  });

  test('a reset undoes an accepted change and keeps its record', () => {
    const { profile, checkIn } = answerCheckIn(PROFILE, evaluateLoss(0.3), { accepted: true });

    expect(resetAdjustment(profile, [checkIn])).toEqual({
      profile: PROFILE,
      checkIns: [{ ...checkIn, accepted: false }],
    });
  });
});
