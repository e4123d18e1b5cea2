import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../calendar';
import { countDietDays, getCurrentWeightKg, type WeightTrend } from '../progress';
import { calculateEnergyPlan, findDietBreak, getTargetDate, type EnergyPlan } from '../targets';
import { listAcceptedCheckIns, type CheckIn } from './checkIn';
import { getDietWeek } from './dietWeek';
import { KCAL_PER_KG, predictDailyLossKg } from './energyBalance';
import { calculateObservedTrend, extrapolateWeightKg, type WeightHistory } from './observedTrend';

export const SCHEDULE_TOLERANCE_KG = 1;

export interface ForecastInput extends WeightHistory {
  checkIns: readonly CheckIn[];
}

export interface ProjectedWeek extends Pick<EnergyPlan, 'targetsByDayType' | 'isDietBreak'> {
  weekNumber: number;
  /** Today, a week's first day or the day after a diet break. The other fields describe it. */
  date: LocalDate;
  weightKg: number;
}

export type ScheduleStatus = 'ahead' | 'onSchedule' | 'behind';

export interface Forecast {
  source: 'formula' | 'trend';
  /** The expenditure above the formula's maintenance that explains the trend, 0 without one. */
  expenditureOffsetKcal: number;
  /** Today's weight: on the trend if there is one. */
  currentWeightKg: number;
  targetDate: LocalDate;
  /** The expected weight on `targetDate`. */
  forecastWeightKg: number;
  /** The mean expected loss of the remaining weeks, diet breaks excluded. */
  weeklyLossKg: number;
  /** Null without a target weight. */
  status: ScheduleStatus | null;
  /** The current week and every later one before `targetDate`. The end of a break splits a week. */
  weeks: ProjectedWeek[];
}

/** Returns the mean of `adjustmentKcal` over the days of `trend`. */
function calculateMeanAdjustmentKcal(
  { profile, checkIns }: ForecastInput,
  trend: WeightTrend,
): number {
  const dayCount = countDaysBetween(trend.startDate, trend.endDate);
  const unobservedKcal = sumBy(
    listAcceptedCheckIns(profile, checkIns),
    ({ date, stepKcal }) =>
      stepKcal * clamp(countDaysBetween(trend.startDate, date) / dayCount, 0, 1),
  );
  return profile.adjustmentKcal - unobservedKcal;
}

/**
 * Returns the expenditure above the formula that explains `trend`. It compares the trend with the
 * calories of the same days, so a change accepted today moves the forecast at once.
 */
function estimateExpenditureOffsetKcal(input: ForecastInput, trend: WeightTrend): number {
  const adjustmentKcal = calculateMeanAdjustmentKcal(input, trend);
  const predictedLossKg = predictDailyLossKg({
    profile: { ...input.profile, adjustmentKcal, dietBreakStartDates: [] },
    weightKg: trend.trendWeightKg,
    date: trend.endDate,
  });
  return (trend.weeklyLossKg / DAYS_PER_WEEK - predictedLossKg) * KCAL_PER_KG;
}

function getScheduleStatus(forecastWeightKg: number, targetWeightKg: number): ScheduleStatus {
  if (Math.abs(forecastWeightKg - targetWeightKg) <= SCHEDULE_TOLERANCE_KG) return 'onSchedule';
  return forecastWeightKg > targetWeightKg ? 'behind' : 'ahead';
}

/** Projects the present plan day by day. Returns null without a target date, and after it. */
export function calculateForecast(input: ForecastInput): Forecast | null {
  const { profile, weightEntries, today } = input;
  const targetDate = getTargetDate(profile);
  if (!targetDate || today > targetDate) return null;

  const trend = calculateObservedTrend(input);
  const offsetKcal = trend ? estimateExpenditureOffsetKcal(input, trend) : 0;
  const currentWeightKg = trend
    ? extrapolateWeightKg(input, trend)
    : getCurrentWeightKg(profile, weightEntries);

  const weeks: ProjectedWeek[] = [];
  let weightKg = currentWeightKg;
  for (let date = today; date < targetDate; date = addDays(date, 1)) {
    const { weekNumber } = getDietWeek(profile, date);
    const isDietBreak = findDietBreak(profile, date) !== null;
    const lastWeek = weeks.at(-1);
    if (weekNumber !== lastWeek?.weekNumber || isDietBreak !== lastWeek.isDietBreak) {
      const { targetsByDayType } = calculateEnergyPlan({ profile, weightKg, date });
      weeks.push({ weekNumber, date, weightKg, targetsByDayType, isDietBreak });
    }
    weightKg -= predictDailyLossKg({ profile, weightKg, date }, offsetKcal);
  }

  const dietWeekCount = countDietDays(profile, today, targetDate) / DAYS_PER_WEEK;
  const { targetWeightKg } = profile;
  return {
    source: trend ? 'trend' : 'formula',
    expenditureOffsetKcal: offsetKcal,
    currentWeightKg,
    targetDate,
    forecastWeightKg: weightKg,
    weeklyLossKg: dietWeekCount > 0 ? (currentWeightKg - weightKg) / dietWeekCount : 0,
    status: targetWeightKg === null ? null : getScheduleStatus(weightKg, targetWeightKg),
    weeks,
  };
}
