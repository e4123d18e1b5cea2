import { addDays } from '../calendar';
import { toDisplayWeight, type ProfileInput } from '../profile';
import { createProfile, MONDAY } from '../testing/createProfile';
import {
  assessTargetWeight,
  calculateRequiredPace,
  getMinDisplayTargetWeight,
  validateTargetWeight,
} from './targetWeight';

const SEDENTARY_DIETER: Partial<ProfileInput> = {
  sex: 'female',
  birthDate: '1987-01-15',
  heightCm: 165,
  startWeightKg: 78,
  activity: 1.2,
  targetWeightKg: 72,
  targetDate: addDays(MONDAY, 56),
};

function assessProfile(overrides: Partial<ProfileInput>) {
  const profile = createProfile(overrides);
  return assessTargetWeight({ profile, weightKg: profile.startWeightKg, date: MONDAY });
}

function assessUnreachableTarget(overrides: Partial<ProfileInput>) {
  const assessment = assessProfile(overrides);
  if (assessment?.isReachable !== false) throw new Error('Expected isReachable to be false');
  return assessment;
}

test.each([
  [85, 'notBelowCurrentWeight'],
  [84.9, null],
  [60, null],
  [59.9, 'belowMinBmi'],
])('at 85 kg and 180 cm, a target of %d kg has the error %p', (targetWeightKg, expected) => {
  expect(validateTargetWeight({ targetWeightKg, weightKg: 85, heightCm: 180 })).toBe(expected);
});

test.each([
  ['metric', 60],
  ['imperial', 132.2],
] as const)('rounds the minimum target in %s units up to %d', (units, expected) => {
  expect(getMinDisplayTargetWeight(180, units)).toBe(expected);
});

test.each([
  [70, { weeklyLossKg: 1, weeklyLossPct: 1, isTooFast: false }],
  [56, { weeklyLossKg: 1.25, weeklyLossPct: 1.25, isTooFast: true }],
])('losing 10 of 100 kg in %i days needs %j', (dayCount, expected) => {
  expect(calculateRequiredPace({ weightKg: 100, targetWeightKg: 90, dayCount })).toEqual(expected);
});

describe('assessTargetWeight', () => {
  test('accepts a target that check-ins can reach above the calorie floor', () => {
    expect(assessProfile({ targetWeightKg: 77 })?.isReachable).toBe(true);
  });

  test('gives the weight that can be reached by the date', () => {
    expect(assessUnreachableTarget(SEDENTARY_DIETER).reachableWeightKg).toBeCloseTo(76.8, 1);
  });

  test('accepts the suggested weight as displayed', () => {
    const { reachableWeightKg } = assessUnreachableTarget(SEDENTARY_DIETER);
    const targetWeightKg = toDisplayWeight(reachableWeightKg, 'metric');

    expect(assessProfile({ ...SEDENTARY_DIETER, targetWeightKg })?.isReachable).toBe(true);
  });

  test.each([
    [0, true],
    [-1, false],
  ])('%i days from the suggested date, isReachable is %p', (dayOffset, expected) => {
    const { reachableDate } = assessUnreachableTarget(SEDENTARY_DIETER);
    const targetDate = addDays(String(reachableDate), dayOffset);

    expect(assessProfile({ ...SEDENTARY_DIETER, targetDate })?.isReachable).toBe(expected);
  });

  test('limits the loss to 1% a week', () => {
    const overrides = { activity: 1.9, adjustmentKcal: -400, targetWeightKg: 70 } as const;

    expect(assessUnreachableTarget(overrides).reachableWeightKg).toBeCloseTo(85 * 0.99 ** 12, 1);
  });

  test('suggests no date for a plan without a deficit', () => {
    const overrides = {
      birthDate: '1957-01-15',
      heightCm: 150,
      startWeightKg: 48,
      targetWeightKg: 45,
    };

    expect(assessProfile({ ...SEDENTARY_DIETER, ...overrides })).toMatchObject({
      reachableWeightKg: 48,
      reachableDate: null,
    });
  });

  test('excludes a diet break from the weeks that remain', () => {
    const assessment = assessProfile({ targetWeightKg: 79.5, dietBreakStartDates: [MONDAY] });

    expect(assessment?.requiredPace.weeklyLossKg).toBeCloseTo(0.5);
  });

  test('returns null without a target weight', () => {
    expect(assessProfile({})).toBeNull();
  });
});
