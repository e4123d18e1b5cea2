import type { LocalDate } from '../calendar';
import { SCHEDULE_TOLERANCE_KG, type Forecast, type ScheduleStatus } from './forecast';
import type { WeightHistory } from './observedTrend';
import { assessTargetWeight } from './targetWeight';

export type TargetStatus = {
  targetWeightKg: number;
  /** The absolute difference between the forecast and the target weight. */
  gapKg: number;
} & (
  | { kind: ScheduleStatus }
  | { kind: 'unreachable'; reachableWeightKg: number; reachableDate: LocalDate | null }
);

/**
 * Compares `forecast` with the target weight, and assesses the fastest safe plan at the same
 * expenditure. Returns null without a target weight.
 */
export function calculateTargetStatus(
  { profile, today }: WeightHistory,
  forecast: Forecast,
): TargetStatus | null {
  const { targetWeightKg } = profile;
  const { status, currentWeightKg: weightKg, expenditureOffsetKcal } = forecast;
  if (targetWeightKg === null || status === null) return null;

  const figures = { targetWeightKg, gapKg: Math.abs(forecast.forecastWeightKg - targetWeightKg) };
  const assessment = assessTargetWeight({ profile, weightKg, date: today, expenditureOffsetKcal });
  // A trend is noisy. Without one, the result must equal that of the profile form.
  const toleranceKg = forecast.source === 'trend' ? SCHEDULE_TOLERANCE_KG : 0;
  if (
    assessment?.isReachable === false &&
    assessment.reachableWeightKg > targetWeightKg + toleranceKg
  ) {
    const { reachableWeightKg, reachableDate } = assessment;
    return { ...figures, kind: 'unreachable', reachableWeightKg, reachableDate };
  }
  return { ...figures, kind: status };
}
