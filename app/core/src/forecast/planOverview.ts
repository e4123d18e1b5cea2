import { DAYS_PER_WEEK, getWeekEndDate, type LocalDate } from '../calendar';
import { getCurrentWeightKg } from '../progress';
import { calculateEnergyPlan } from '../targets';
import { estimateBodyComposition, type BodyComposition } from './bodyComposition';
import { listAcceptedCheckIns, type CheckIn } from './checkIn';
import { getNextCheckInDate } from './checkInSchedule';
import { startDietBreak } from './dietBreak';
import { predictDailyLossKg } from './energyBalance';
import { calculateForecast, type Forecast, type ForecastInput } from './forecast';
import { calculateObservedTrend, extrapolateWeightKg } from './observedTrend';
import { calculatePlanBasis, type PlanBasis, type PlanBasisInput } from './planBasis';
import { calculateTargetStatus, type TargetStatus } from './targetStatus';
import { calculateMaxWeeklyLossKg } from './targetWeight';

export type PlanOverviewInput = ForecastInput & PlanBasisInput;

type Pace = Pick<Forecast, 'source' | 'currentWeightKg' | 'weeklyLossKg'>;

export interface PlanOverview extends Pick<PlanBasisInput, 'weekDays'> {
  basis: PlanBasis;
  /** The forecast's mean pace, or today's pace without a forecast. */
  pace: Pace;
  isPaceTooFast: boolean;
  forecast: Forecast | null;
  targetStatus: TargetStatus | null;
  /** The weight on the target date if a diet break starts today. */
  dietBreakForecastWeightKg: number | null;
  currentComposition: BodyComposition | null;
  forecastComposition: BodyComposition | null;
  acceptedCheckIns: CheckIn[];
  nextCheckInDate: LocalDate | null;
}

function calculateCurrentPace(input: ForecastInput): Pace {
  const { profile, weightEntries, today } = input;
  const trend = calculateObservedTrend(input);
  if (trend) {
    const currentWeightKg = extrapolateWeightKg(input, trend);
    return { source: 'trend', currentWeightKg, weeklyLossKg: trend.weeklyLossKg };
  }
  const weightKg = getCurrentWeightKg(profile, weightEntries);
  const weeklyLossKg = predictDailyLossKg({ profile, weightKg, date: today }) * DAYS_PER_WEEK;
  return { source: 'formula', currentWeightKg: weightKg, weeklyLossKg };
}

/** Returns the forecast with the targets of `basis` on the dates of the stored week. */
function calculateAlignedForecast(input: ForecastInput, { weightKg }: PlanBasis): Forecast | null {
  const { profile, today } = input;
  const forecast = calculateForecast(input);
  if (!forecast) return null;

  const weekEndDate = getWeekEndDate(today);
  const weeks = forecast.weeks.map((week) => {
    if (week.date > weekEndDate) return week;
    const { targetsByDayType } = calculateEnergyPlan({ profile, weightKg, date: week.date });
    return { ...week, targetsByDayType };
  });
  return { ...forecast, weeks };
}

/** Returns the derivation of the stored week and its projection to the target date. */
export function calculatePlanOverview(input: PlanOverviewInput): PlanOverview {
  const { profile, checkIns, weekDays, today } = input;
  const basis = calculatePlanBasis(input);
  const forecast = calculateAlignedForecast(input, basis);
  const pace = forecast ?? calculateCurrentPace(input);
  const breakForecast = calculateForecast({ ...input, profile: startDietBreak(profile, today) });
  return {
    weekDays,
    basis,
    pace,
    isPaceTooFast: pace.weeklyLossKg > calculateMaxWeeklyLossKg(pace.currentWeightKg),
    forecast,
    targetStatus: forecast && calculateTargetStatus(input, forecast),
    dietBreakForecastWeightKg: breakForecast?.forecastWeightKg ?? null,
    currentComposition: estimateBodyComposition({ ...input, weightKg: pace.currentWeightKg }),
    forecastComposition:
      forecast && estimateBodyComposition({ ...input, weightKg: forecast.forecastWeightKg }),
    acceptedCheckIns: listAcceptedCheckIns(profile, checkIns),
    nextCheckInDate: getNextCheckInDate(input),
  };
}
