import { DAYS_PER_WEEK, getPlanDate, type LocalDate } from '../calendar';
import type { Profile } from '../profile';
import {
  ADHERENCE_DAY_COUNT,
  calculateAdherencePct,
  countDietDays,
  getCurrentWeightKg,
  isAdherenceLow,
  type ProgressInput,
  type WeightTrend,
} from '../progress';
import { calculateEnergyPlan, getTargetDate, type DayTargets, type TargetsInput } from '../targets';
import { MAX_STEP_KCAL, type CheckIn, type CheckInOutcome } from './checkIn';
import { predictDailyLossKg } from './energyBalance';
import { calculateForecast, type Forecast, type ForecastInput } from './forecast';
import { calculateObservedTrend } from './observedTrend';
import { calculateMaxWeeklyLossKg, calculateRequiredPace } from './targetWeight';

/** The difference in weekly loss, as a share of body weight, that still counts as on pace. */
const DEAD_BAND_SHARE = 0.002;
/** Half of the 1,100 kcal a day that equal 1 kg a week, because the 28-day trend lags a change. */
const STEP_KCAL_PER_WEEKLY_KG = 550;
const STEP_INCREMENT_KCAL = 25;

export interface CheckInProposal {
  stepKcal: number;
  /** The value of `profile.adjustmentKcal` after the step. */
  adjustmentKcal: number;
  /** The targets of a medium day without and with the step. */
  currentTargets: DayTargets;
  proposedTargets: DayTargets;
}

export interface CheckInEvaluation {
  date: LocalDate;
  outcome: CheckInOutcome;
  /** Null if `outcome` is `tooFewWeighIns`. The observed loss is negative for a gain. */
  pace: { observedWeeklyLossKg: number; requiredWeeklyLossKg: number } | null;
  adherencePct: number | null;
  /** Set for `tooSlow`, and for `tooFast` unless the base calories are at their maximum. */
  proposal: CheckInProposal | null;
}

function calculateRequiredWeeklyLossKg(profile: Profile, trend: WeightTrend): number {
  const { trendWeightKg: weightKg, endDate: date } = trend;
  const { targetWeightKg } = profile;
  const targetDate = getTargetDate(profile);
  if (targetWeightKg !== null && targetDate !== null) {
    const dayCount = countDietDays(profile, date, targetDate);
    return calculateRequiredPace({ weightKg, targetWeightKg, dayCount }).weeklyLossKg;
  }
  const formulaProfile = { ...profile, adjustmentKcal: 0, dietBreakStartDates: [] };
  const dailyLossKg = predictDailyLossKg({ profile: formulaProfile, weightKg, date });
  return Math.max(0, dailyLossKg * DAYS_PER_WEEK);
}

/** Returns the step that corrects `excessWeeklyLossKg`, or null if the bounds admit none. */
function createProposal(input: TargetsInput, excessWeeklyLossKg: number): CheckInProposal | null {
  const plan = calculateEnergyPlan(input);
  const boundKcal = excessWeeklyLossKg > 0 ? plan.maxBaseKcal : plan.minBaseKcal;
  const limitKcal = Math.min(MAX_STEP_KCAL, Math.abs(boundKcal - plan.baseKcal));
  const incrementCount = Math.min(
    Math.round((Math.abs(excessWeeklyLossKg) * STEP_KCAL_PER_WEEKLY_KG) / STEP_INCREMENT_KCAL),
    Math.floor(limitKcal / STEP_INCREMENT_KCAL),
  );
  if (incrementCount === 0) return null;

  const stepKcal = Math.sign(excessWeeklyLossKg) * incrementCount * STEP_INCREMENT_KCAL;
  // The stored adjustment can exceed the bounds after a profile edit; a step from it would be lost.
  const adjustmentKcal = plan.appliedAdjustmentKcal + stepKcal;
  const profile = { ...input.profile, adjustmentKcal };
  return {
    stepKcal,
    adjustmentKcal,
    currentTargets: plan.targetsByDayType.medium,
    proposedTargets: calculateEnergyPlan({ ...input, profile }).targetsByDayType.medium,
  };
}

/** Compares the observed with the required loss on the plan date of `now`. It changes nothing. */
export function evaluateCheckIn(input: ProgressInput): CheckInEvaluation {
  const { profile, weightEntries, now } = input;
  const date = getPlanDate(now, profile);
  const adherencePct = calculateAdherencePct({ ...input, dayCount: ADHERENCE_DAY_COUNT });
  const trend = calculateObservedTrend({ profile, weightEntries, today: date });
  if (!trend) return { date, outcome: 'tooFewWeighIns', pace: null, adherencePct, proposal: null };

  const requiredWeeklyLossKg = Math.min(
    calculateRequiredWeeklyLossKg(profile, trend),
    calculateMaxWeeklyLossKg(trend.trendWeightKg),
  );
  const pace = { observedWeeklyLossKg: trend.weeklyLossKg, requiredWeeklyLossKg };
  const figures = { date, pace, adherencePct };
  const excessWeeklyLossKg = trend.weeklyLossKg - requiredWeeklyLossKg;
  if (Math.abs(excessWeeklyLossKg) <= DEAD_BAND_SHARE * trend.trendWeightKg) {
    return { ...figures, outcome: 'onPace', proposal: null };
  }

  const weightKg = getCurrentWeightKg(profile, weightEntries);
  const proposal = createProposal({ profile, weightKg, date }, excessWeeklyLossKg);
  if (excessWeeklyLossKg > 0) return { ...figures, outcome: 'tooFast', proposal };
  if (isAdherenceLow(adherencePct)) return { ...figures, outcome: 'lowAdherence', proposal: null };
  return { ...figures, outcome: proposal ? 'tooSlow' : 'atCalorieFloor', proposal };
}

/** Returns the profile and the record to store after the user accepts or dismisses `evaluation`. */
export function answerCheckIn(
  profile: Profile,
  { date, outcome, proposal }: CheckInEvaluation,
  answer: { accepted: boolean },
): { profile: Profile; checkIn: CheckIn } {
  const accepted = answer.accepted && proposal !== null;
  return {
    profile: accepted ? { ...profile, adjustmentKcal: proposal.adjustmentKcal } : profile,
    checkIn: { date, outcome, stepKcal: proposal?.stepKcal ?? 0, accepted },
  };
}

/** Returns what `calculateForecast` will return once the user accepts `evaluation`. */
export function calculateProposedForecast(
  input: ForecastInput,
  evaluation: CheckInEvaluation,
): Forecast | null {
  const { profile, checkIn } = answerCheckIn(input.profile, evaluation, { accepted: true });
  return calculateForecast({ ...input, profile, checkIns: [...input.checkIns, checkIn] });
}
