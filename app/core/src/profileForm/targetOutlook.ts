import type { LocalDate } from '../calendar';
import { assessTargetWeight, calculateForecast } from '../forecast';
import {
  getEarliestTargetDate,
  getLatestTargetDate,
  toDisplayWeight,
  type Profile,
} from '../profile';
import { calculateEnergyPlan, type TargetsInput } from '../targets';

export type TargetOutlook = {
  targetDate: LocalDate;
  targetWeightKg: number;
  /** The formula's weight on `targetDate` if no check-in changes the plan. */
  forecastWeightKg: number;
} & (
  | { status: 'onPlan' | 'needsCheckIns' }
  | {
      status: 'unreachable';
      reachableWeightKg: number;
      reachableDate: LocalDate | null;
      /** Whether `baseKcal` equals `minBaseKcal` outside diet breaks, so no check-in can lower it. */
      isAtCalorieFloor: boolean;
    }
);

/**
 * Combines the reachability of the target weight, which assumes accepted check-ins, with the
 * forecast without them. Returns null without a target weight below `weightKg` and a future date.
 */
export function calculateTargetOutlook(input: TargetsInput): TargetOutlook | null {
  const { profile, weightKg, date } = input;
  const { targetWeightKg } = profile;
  if (targetWeightKg === null || targetWeightKg >= weightKg) return null;

  const assessment = assessTargetWeight(input);
  const weightEntries = [{ id: date, date, weightKg }];
  const forecast = calculateForecast({ profile, weightEntries, checkIns: [], today: date });
  if (!assessment || !forecast) return null;

  const { targetDate, forecastWeightKg } = forecast;
  const figures = { targetDate, targetWeightKg, forecastWeightKg };
  if (assessment.isReachable) {
    return { ...figures, status: forecast.status === 'behind' ? 'needsCheckIns' : 'onPlan' };
  }
  const { reachableWeightKg, reachableDate } = assessment;
  const { baseKcal, minBaseKcal } = calculateEnergyPlan({
    ...input,
    profile: { ...profile, dietBreakStartDates: [] },
  });
  const isAtCalorieFloor = Math.round(baseKcal - minBaseKcal) === 0;
  return { ...figures, status: 'unreachable', reachableWeightKg, reachableDate, isAtCalorieFloor };
}

/**
 * Returns two alternative corrections of an unreachable target. Each is null if it is not needed or
 * the profile form would reject it.
 */
export function suggestTargets(
  outlook: TargetOutlook,
  { profile: { units }, weightKg, date }: TargetsInput,
): Pick<Profile, 'targetWeightKg' | 'targetDate'> {
  if (outlook.status !== 'unreachable') return { targetWeightKg: null, targetDate: null };

  const { reachableWeightKg, reachableDate } = outlook;
  const isWeightValid =
    toDisplayWeight(reachableWeightKg, units) < toDisplayWeight(weightKg, units);
  const isDateValid =
    reachableDate !== null &&
    reachableDate >= getEarliestTargetDate(date) &&
    reachableDate <= getLatestTargetDate(date);
  return {
    targetWeightKg: isWeightValid ? reachableWeightKg : null,
    targetDate: isDateValid ? reachableDate : null,
  };
}
