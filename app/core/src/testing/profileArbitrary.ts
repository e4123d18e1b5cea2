import fc from 'fast-check';

import { addDays, addMinutes, MINUTES_PER_DAY } from '../calendar';
import {
  ACTIVITY_FACTORS,
  BODY_FAT_PCT_RANGE,
  DEFAULT_WEEKLY_CYCLE,
  GOALS,
  HEIGHT_CM_RANGE,
  isFatLossGoal,
  MEALS_PER_DAY_RANGE,
  MIN_AWAKE_MINUTES,
  SEXES,
  UNIT_SYSTEMS,
  WEIGHT_KG_RANGE,
  type NumberRange,
  type Profile,
} from '../profile';
import { createProfile, MONDAY } from './createProfile';

function createDecimalArbitrary({ min, max }: NumberRange) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

/** Generates dates whose offset in days from `MONDAY` is in `dayOffsetRange`. */
function createDateArbitrary(dayOffsetRange: NumberRange) {
  return fc.integer(dayOffsetRange).map((dayOffset) => addDays(MONDAY, dayOffset));
}

const timeArbitrary = fc.nat(MINUTES_PER_DAY - 1).map((minute) => addMinutes('00:00', minute));

/** Generates profiles over the whole valid range, created on `MONDAY`, without food preferences. */
export const profileArbitrary: fc.Arbitrary<Profile> = fc
  .record({
    goal: fc.constantFrom(...GOALS),
    targetDate: createDateArbitrary({ min: -14, max: 365 }),
    sex: fc.constantFrom(...SEXES),
    birthDate: createDateArbitrary({ min: -100 * 365, max: -16 * 366 }),
    heightCm: createDecimalArbitrary(HEIGHT_CM_RANGE),
    startWeightKg: createDecimalArbitrary(WEIGHT_KG_RANGE),
    bodyFatPct: fc.option(createDecimalArbitrary(BODY_FAT_PCT_RANGE)),
    activity: fc.constantFrom(...ACTIVITY_FACTORS),
    mealsPerDay: fc.integer(MEALS_PER_DAY_RANGE),
    wakeTime: timeArbitrary,
    awakeMinutes: fc.integer({ min: MIN_AWAKE_MINUTES, max: MINUTES_PER_DAY - 1 }),
    units: fc.constantFrom(...UNIT_SYSTEMS),
    targetWeightKg: fc.option(createDecimalArbitrary(WEIGHT_KG_RANGE)),
    adjustmentKcal: fc.oneof(fc.constant(0), fc.integer({ min: -1500, max: 1500 })),
    dietBreakStartDates: fc.array(createDateArbitrary({ min: 0, max: 70 }), { maxLength: 1 }),
    weeklyCycle: fc.shuffledSubarray(DEFAULT_WEEKLY_CYCLE, { minLength: 7 }),
    trainingWeekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    trainingTime: timeArbitrary,
  })
  .map(({ awakeMinutes, targetDate, targetWeightKg, ...fields }) =>
    createProfile({
      ...fields,
      targetDate: isFatLossGoal(fields.goal) ? targetDate : null,
      targetWeightKg: isFatLossGoal(fields.goal) ? targetWeightKg : null,
      sleepTime: addMinutes(fields.wakeTime, awakeMinutes),
    }),
  );
