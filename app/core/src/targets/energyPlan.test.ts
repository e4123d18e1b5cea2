import fc from 'fast-check';

import { addDays, listDates } from '../calendar';
import { calculateMacroKcal } from '../foods/nutrients';
import { toMacros } from '../plan/planDay';
import type { DayType, ProfileInput } from '../profile';
import { createProfile, MONDAY } from '../testing/createProfile';
import { profileArbitrary } from '../testing/profileArbitrary';
import { calculateDayTargets, calculateEnergyPlan } from './energyPlan';

const SMALL_WOMAN = { sex: 'female', heightCm: 150, startWeightKg: 48, activity: 1.2 } as const;

function calculatePlan(overrides: Partial<ProfileInput> = {}, date = MONDAY) {
  const profile = createProfile(overrides);
  return calculateEnergyPlan({ profile, weightKg: profile.startWeightKg, date });
}

function calculateWeekTargets(overrides: Partial<ProfileInput> = {}) {
  const profile = createProfile(overrides);
  return listDates(MONDAY, 7).map((date) => calculateDayTargets({ profile, weightKg: 85, date }));
}

describe('weekly cycle', () => {
  test('gives an 85 kg user 187 g protein on every day', () => {
    expect(calculateWeekTargets().map((day) => day.proteinG)).toEqual(Array(7).fill(187));
  });

  test('makes Monday a high day and Tuesday a low day with fewer calories', () => {
    expect(calculateWeekTargets().slice(0, 2)).toMatchObject([
      { dayType: 'high', kcal: 2496 },
      { dayType: 'low', kcal: 2042 },
    ]);
  });

  test('follows a rearranged weeklyCycle', () => {
    const weeklyCycle: DayType[] = ['low', 'low', 'low', 'medium', 'medium', 'high', 'high'];

    expect(calculateWeekTargets({ weeklyCycle }).map((day) => day.dayType)).toEqual(weeklyCycle);
  });

  test('ignores bodyFatPct', () => {
    expect(calculateWeekTargets({ bodyFatPct: 12 })).toEqual(calculateWeekTargets());
  });
});

test.each([
  ['competition', 1.55, 0.2],
  ['competition', 1.2, 0.083],
  ['health', 1.2, 0.1],
] as const)('reports the deficit of a %s goal at activity %d as %d', (goal, activity, expected) => {
  expect(calculatePlan({ goal, activity }).deficitShare).toBeCloseTo(expected, 3);
});

describe('safety limits', () => {
  test.each([
    ['underage', { birthDate: '2009-03-09' }],
    ['underweight', { startWeightKg: 59.9 }],
    ['targetDatePassed', { targetDate: addDays(MONDAY, -1) }],
  ])('%s sets the base to maintenance despite an adjustment', (limit, overrides) => {
    const plan = calculatePlan({ ...overrides, adjustmentKcal: -150 });

    expect(plan).toMatchObject({
      baseKcal: plan.maintenanceKcal,
      isAtMaintenance: true,
      safetyLimits: [limit],
    });
  });

  test.each([
    ['on the 18th birthday', { birthDate: '2009-03-08' }],
    ['at BMI 18.5', { startWeightKg: 59.94 }],
    ['on the target date', { targetDate: MONDAY }],
  ])('none applies %s', (_, overrides) => {
    expect(calculatePlan(overrides).safetyLimits).toEqual([]);
  });

  test('the week still cycles at maintenance', () => {
    expect(calculatePlan({}, '2027-06-01').targetsByDayType).toMatchObject({
      high: { kcal: 3120 },
      low: { kcal: 2553 },
    });
  });

  test('raises only the days below 1,200 kcal', () => {
    expect(calculatePlan(SMALL_WOMAN)).toMatchObject({
      safetyLimits: ['minDayKcal'],
      targetsByDayType: { high: { kcal: 1339 }, medium: { kcal: 1217 }, low: { kcal: 1200 } },
    });
  });

  test('reports no deficit when 1,200 kcal exceeds maintenance', () => {
    const plan = calculatePlan({ ...SMALL_WOMAN, birthDate: '1957-01-15' });

    expect(plan).toMatchObject({ deficitShare: 0, isAtMaintenance: true });
  });

  test('lowers protein on all days until a low day has 50 g carbs', () => {
    expect(
      calculatePlan({ ...SMALL_WOMAN, startWeightKg: 250, birthDate: '1957-01-15' }),
    ).toMatchObject({
      safetyLimits: ['minCarbs'],
      targetsByDayType: {
        high: { proteinG: 493 },
        medium: { proteinG: 493 },
        low: { proteinG: 493, carbG: 50 },
      },
    });
  });
});

describe('adjustmentKcal', () => {
  test('is added to the base', () => {
    expect(calculatePlan({ adjustmentKcal: -100 }).baseKcal).toBeCloseTo(2169.2);
  });

  test.each<[string, Partial<ProfileInput>, number]>([
    ['basal × 1.1', {}, 2013],
    ['70% of maintenance', { activity: 1.9 }, 2433.9],
    ['1,200 kcal', { ...SMALL_WOMAN, startWeightKg: 44, activity: 1.55 }, 1200],
    ['the formula, if that is below the floor', { goal: 'health', activity: 1.2 }, 1976.4],
  ])('cannot lower the base below %s', (_, overrides, expectedKcal) => {
    expect(calculatePlan({ ...overrides, adjustmentKcal: -2000 }).baseKcal).toBeCloseTo(
      expectedKcal,
    );
  });

  test('cannot raise the base above 110% of maintenance', () => {
    expect(calculatePlan({ adjustmentKcal: 2000 }).baseKcal).toBeCloseTo(3120.15);
  });
});

test.each([
  [-1, 2169.2],
  [0, 2836.5],
  [6, 2836.5],
  [7, 2169.2],
])('%i days from the start of a diet break, the base is %d kcal', (dayOffset, expectedKcal) => {
  const overrides = { dietBreakStartDates: [MONDAY], adjustmentKcal: -100 };

  expect(calculatePlan(overrides, addDays(MONDAY, dayOffset)).baseKcal).toBeCloseTo(expectedKcal);
});

describe('for every valid profile', () => {
  test('each day has 1,200 kcal, 50 g carbs, and some protein and fat', () => {
    fc.assert(
      fc.property(profileArbitrary, (profile) => {
        for (const targets of Object.values(calculatePlan(profile).targetsByDayType)) {
          expect(targets.kcal).toBeGreaterThanOrEqual(1200);
          expect(targets.carbG).toBeGreaterThanOrEqual(50);
          expect(Math.min(targets.proteinG, targets.fatG)).toBeGreaterThan(0);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('the macros supply the calories, within rounding', () => {
    fc.assert(
      fc.property(profileArbitrary, (profile) => {
        for (const targets of Object.values(calculatePlan(profile).targetsByDayType)) {
          const errorKcal = calculateMacroKcal(toMacros(targets)) - targets.kcal;
          expect(Math.abs(errorKcal)).toBeLessThanOrEqual(9);
        }
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
