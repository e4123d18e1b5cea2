import ceil from 'lodash/ceil';

import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../calendar';
import { convertFromKg, WEIGHT_KG_RANGE, type UnitSystem } from '../profile';
import { countDietDays, MAX_WEEKLY_LOSS_PCT } from '../progress';
import { calculateMinHealthyWeightKg, getTargetDate, type TargetsInput } from '../targets';
import { MAX_STEP_KCAL } from './checkIn';
import { countDaysSinceScheduledCheckIn } from './checkInSchedule';
import { predictDailyLossKg } from './energyBalance';

/** Half a displayed decimal, so that a suggested weight is reachable when the user types it in. */
const ROUNDING_TOLERANCE_KG = 0.05;
const MAX_POSTPONEMENT_DAYS = 730;

export type TargetWeightError = 'notBelowCurrentWeight' | 'belowMinBmi';

interface WeightGoal {
  weightKg: number;
  targetWeightKg: number;
}

interface SimulationState extends TargetsInput {
  /** The expenditure above the formula's maintenance. Defaults to 0. */
  expenditureOffsetKcal?: number;
}

export interface RequiredPace {
  weeklyLossKg: number;
  weeklyLossPct: number;
  /** Whether the pace exceeds `MAX_WEEKLY_LOSS_PCT`. */
  isTooFast: boolean;
}

export type TargetAssessment = { requiredPace: RequiredPace } & (
  | { isReachable: true }
  | {
      isReachable: false;
      /** The lowest weight that can be reached safely by the target date. */
      reachableWeightKg: number;
      /** The first date on which the target weight can be; null if that is over 2 years later. */
      reachableDate: LocalDate | null;
    }
);

/** Returns the lowest valid target weight in kilograms or pounds, rounded up to one decimal. */
export function getMinDisplayTargetWeight(heightCm: number, units: UnitSystem): number {
  const minWeightKg = Math.max(WEIGHT_KG_RANGE.min, calculateMinHealthyWeightKg(heightCm));
  return ceil(convertFromKg(minWeightKg, units), 1);
}

/** Applies only to a new or changed target weight, so a profile stays editable once it is reached. */
export function validateTargetWeight(
  input: WeightGoal & { heightCm: number },
): TargetWeightError | null {
  if (input.targetWeightKg >= input.weightKg) return 'notBelowCurrentWeight';
  if (input.targetWeightKg < calculateMinHealthyWeightKg(input.heightCm)) return 'belowMinBmi';
  return null;
}

/** Returns the loss that reaches `targetWeightKg` in `dayCount` days of dieting, never negative. */
export function calculateRequiredPace(input: WeightGoal & { dayCount: number }): RequiredPace {
  const lossKg = Math.max(0, input.weightKg - input.targetWeightKg);
  const weeklyLossKg = (lossKg * DAYS_PER_WEEK) / Math.max(1, input.dayCount);
  const weeklyLossPct = (100 * weeklyLossKg) / input.weightKg;
  return { weeklyLossKg, weeklyLossPct, isTooFast: weeklyLossPct > MAX_WEEKLY_LOSS_PCT };
}

export function calculateMaxWeeklyLossKg(weightKg: number): number {
  return (weightKg * MAX_WEEKLY_LOSS_PCT) / 100;
}

/** Returns the next day of the fastest safe plan, in which every check-in takes the largest step. */
function advanceFastestPlan(state: SimulationState): SimulationState {
  const { weightKg, date } = state;
  const stepKcal = countDaysSinceScheduledCheckIn(state.profile, date) === 0 ? -MAX_STEP_KCAL : 0;
  const profile = { ...state.profile, adjustmentKcal: state.profile.adjustmentKcal + stepKcal };
  const lossKg = Math.min(
    predictDailyLossKg({ profile, weightKg, date }, state.expenditureOffsetKcal),
    calculateMaxWeeklyLossKg(weightKg) / DAYS_PER_WEEK,
  );
  return { ...state, profile, weightKg: weightKg - Math.max(0, lossKg), date: addDays(date, 1) };
}

/** Follows the fastest safe plan until it reaches `minWeightKg` or `dayCount` days have passed. */
function simulateFastestPlan(
  initialState: SimulationState,
  minWeightKg: number,
  dayCount: number,
): SimulationState {
  let state = initialState;
  for (let day = 0; day < dayCount && state.weightKg > minWeightKg; day += 1) {
    state = advanceFastestPlan(state);
  }
  return state;
}

/**
 * Returns whether the profile's target weight can be reached safely from `weightKg` on `date`.
 * Returns null without a target weight or a future target date.
 */
export function assessTargetWeight(input: SimulationState): TargetAssessment | null {
  const { profile, weightKg, date } = input;
  const { targetWeightKg } = profile;
  const targetDate = getTargetDate(profile);
  if (targetWeightKg === null || targetDate === null || targetDate <= date) return null;

  const dayCount = countDietDays(profile, date, targetDate);
  const requiredPace = calculateRequiredPace({ weightKg, targetWeightKg, dayCount });
  const thresholdKg = targetWeightKg + ROUNDING_TOLERANCE_KG;
  const onTargetDate = simulateFastestPlan(
    // Without a target date the deficit continues, as it would if the user postponed the date.
    { ...input, profile: { ...profile, targetDate: null } },
    thresholdKg,
    countDaysBetween(date, targetDate),
  );
  if (onTargetDate.weightKg <= thresholdKg) return { requiredPace, isReachable: true };

  const postponed = simulateFastestPlan(onTargetDate, thresholdKg, MAX_POSTPONEMENT_DAYS);
  return {
    requiredPace,
    isReachable: false,
    reachableWeightKg: onTargetDate.weightKg,
    reachableDate: postponed.weightKg <= thresholdKg ? postponed.date : null,
  };
}
