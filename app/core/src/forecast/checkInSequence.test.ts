import fc from 'fast-check';
import clamp from 'lodash/clamp';

import { toInstant } from '../calendar';
import { ACTIVITY_FACTORS, WEIGHT_KG_RANGE, type ActivityFactor, type Profile } from '../profile';
import type { WeightEntry } from '../progress';
import { calculateEnergyPlan, type EnergyPlan } from '../targets';
import { profileArbitrary } from '../testing/profileArbitrary';
import { createWeightEntry } from '../testing/weightEntries';
import { checkInSchema, type CheckIn } from './checkIn';
import { answerCheckIn, evaluateCheckIn } from './checkInEvaluation';

const EPSILON_KCAL = 1e-6;

interface Week {
  weightChangeKg: number;
  accepted: boolean;
  /** A profile edit, which moves the bounds of the stored adjustment. */
  newActivity: ActivityFactor | null;
}

interface Transition {
  checkIn: CheckIn;
  planBefore: EnergyPlan;
  planAfter: EnergyPlan;
}

const weekArbitrary: fc.Arbitrary<Week> = fc.record({
  weightChangeKg: fc.integer({ min: -25, max: 10 }).map((tenths) => tenths / 10),
  accepted: fc.constantFrom(true, true, true, false),
  newActivity: fc.oneof(
    { arbitrary: fc.constant(null), weight: 9 },
    { arbitrary: fc.constantFrom(...ACTIVITY_FACTORS), weight: 1 },
  ),
});

/** Answers a check-in every week, due or not, so that safety does not rest on the schedule. */
function runCheckIns(initialProfile: Profile, weeks: Week[]): Transition[] {
  const weightEntries: WeightEntry[] = [];
  let profile = initialProfile;
  let weightKg = profile.startWeightKg;

  return weeks.map(({ weightChangeKg, accepted, newActivity }, weekIndex) => {
    weightKg = clamp(weightKg + weightChangeKg, WEIGHT_KG_RANGE.min, WEIGHT_KG_RANGE.max);
    const entry = createWeightEntry(7 * weekIndex, weightKg);
    weightEntries.push(entry);
    profile = { ...profile, activity: newActivity ?? profile.activity };
    const planBefore = calculateEnergyPlan({ profile, ...entry });

    const now = toInstant(entry.date, profile.wakeTime);
    const evaluation = evaluateCheckIn({ profile, weightEntries, planDays: [], now });
    const answer = answerCheckIn(profile, evaluation, { accepted });
    profile = answer.profile;
    const planAfter = calculateEnergyPlan({ profile, ...entry });
    return { checkIn: answer.checkIn, planBefore, planAfter };
  });
}

function assertEveryTransition(assertTransition: (transition: Transition) => void) {
  const weeksArbitrary = fc.array(weekArbitrary, { minLength: 15, maxLength: 25 });
  fc.assert(
    fc.property(profileArbitrary, weeksArbitrary, (profile, weeks) => {
      runCheckIns(profile, weeks).forEach(assertTransition);
    }),
    { seed: 1, numRuns: 150 },
  );
}

test('no step exceeds 150 kcal', () => {
  assertEveryTransition(({ checkIn }) => {
    expect(Math.abs(checkInSchema.parse(checkIn).stepKcal)).toBeLessThanOrEqual(150);
  });
});

test('the base changes by exactly the accepted step', () => {
  assertEveryTransition(({ checkIn, planBefore, planAfter }) => {
    const expectedKcal = checkIn.accepted ? checkIn.stepKcal : 0;

    expect(planAfter.baseKcal - planBefore.baseKcal).toBeCloseTo(expectedKcal);
  });
});

test('the base stays between the calorie floor and 110% of maintenance', () => {
  assertEveryTransition(({ planAfter: { baseKcal, basalKcal, maintenanceKcal, formulaKcal } }) => {
    const floorKcal = Math.min(formulaKcal, Math.max(basalKcal * 1.1, 1200, maintenanceKcal * 0.7));

    expect(baseKcal).toBeGreaterThan(floorKcal - EPSILON_KCAL);
    expect(baseKcal).toBeLessThan(maintenanceKcal * 1.1 + EPSILON_KCAL);
  });
});

test('a low day keeps 1,200 kcal and 50 g carbs', () => {
  assertEveryTransition(({ planAfter: { targetsByDayType } }) => {
    expect(targetsByDayType.low.kcal).toBeGreaterThanOrEqual(1200);
    expect(targetsByDayType.low.carbG).toBeGreaterThanOrEqual(50);
  });
});

test('a suspended deficit stays at maintenance', () => {
  assertEveryTransition(({ planAfter: { isDeficitSuspended, baseKcal, maintenanceKcal } }) => {
    if (isDeficitSuspended) expect(baseKcal).toBe(maintenanceKcal);
  });
});
