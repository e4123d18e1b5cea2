import clamp from 'lodash/clamp';

import { calculateAgeYears, getWeekdayIndex, type LocalDate } from '../calendar';
import { isFatLossGoal, type DayType, type Profile } from '../profile';
import { calculateBasalKcal, calculateMinHealthyWeightKg } from './bodyMetrics';
import { calculateCycleTargets, MIN_DAY_KCAL, type DayTargets } from './cycleTargets';
import { findDietBreak, hasTargetDatePassed } from './dietPhase';

const ADULT_AGE_YEARS = 18;
const BASAL_FLOOR_MULTIPLIER = 1.1;

/** Base calories as shares of maintenance. */
const MAINTENANCE_SHARE = { fatLossGoal: 0.8, healthGoal: 0.9, min: 0.7, max: 1.1 };

const SAFETY_LIMITS = [
  'underage',
  'underweight',
  'targetDatePassed',
  'minDayKcal',
  'minCarbs',
] as const;
export type SafetyLimit = (typeof SAFETY_LIMITS)[number];

export interface TargetsInput {
  profile: Profile;
  weightKg: number;
  date: LocalDate;
}

interface BaseKcalRule {
  /** The base calories before `profile.adjustmentKcal`. */
  formulaKcal: number;
  /** The bounds of the base calories after `profile.adjustmentKcal`. */
  minBaseKcal: number;
  maxBaseKcal: number;
  isBasalFloorApplied: boolean;
}

/** How the targets of one date are derived. Only `targetsByDayType` is rounded. */
export interface EnergyPlan extends BaseKcalRule {
  basalKcal: number;
  maintenanceKcal: number;
  /** The calories before the weekly cycle. */
  baseKcal: number;
  /** The part of `profile.adjustmentKcal` that the bounds admit. */
  appliedAdjustmentKcal: number;
  meanDayKcal: number;
  /** The deficit of `formulaKcal` as a share of maintenance. */
  formulaDeficitShare: number;
  /** The actual deficit as a share of maintenance, never negative. */
  deficitShare: number;
  /** Whether no deficit remains, for any reason. */
  isAtMaintenance: boolean;
  /** Whether a safety limit or a diet break fixes the base calories at maintenance. */
  isDeficitSuspended: boolean;
  isDietBreak: boolean;
  /** The limits in force, in the order in which they apply. */
  safetyLimits: SafetyLimit[];
  targetsByDayType: Record<DayType, DayTargets>;
}

function createMaintenanceRule(maintenanceKcal: number): BaseKcalRule {
  return {
    formulaKcal: maintenanceKcal,
    minBaseKcal: maintenanceKcal,
    maxBaseKcal: maintenanceKcal,
    isBasalFloorApplied: false,
  };
}

function createDeficitRule({ goal, activity }: Profile, basalKcal: number): BaseKcalRule {
  const maintenanceKcal = basalKcal * activity;
  const basalFloorKcal = basalKcal * BASAL_FLOOR_MULTIPLIER;
  const share = isFatLossGoal(goal) ? MAINTENANCE_SHARE.fatLossGoal : MAINTENANCE_SHARE.healthGoal;
  const isBasalFloorApplied = isFatLossGoal(goal) && activity * share < BASAL_FLOOR_MULTIPLIER;
  const formulaKcal = isBasalFloorApplied ? basalFloorKcal : maintenanceKcal * share;
  const floorKcal = Math.max(basalFloorKcal, MIN_DAY_KCAL, maintenanceKcal * MAINTENANCE_SHARE.min);
  return {
    formulaKcal,
    minBaseKcal: Math.min(formulaKcal, floorKcal),
    maxBaseKcal: maintenanceKcal * MAINTENANCE_SHARE.max,
    isBasalFloorApplied,
  };
}

export function calculateEnergyPlan({ profile, weightKg, date }: TargetsInput): EnergyPlan {
  const { sex, heightCm } = profile;
  const ageYears = calculateAgeYears(profile.birthDate, date);
  const basalKcal = calculateBasalKcal({ sex, weightKg, heightCm, ageYears });
  const maintenanceKcal = basalKcal * profile.activity;

  const underage = ageYears < ADULT_AGE_YEARS;
  const underweight = weightKg < calculateMinHealthyWeightKg(heightCm);
  const targetDatePassed = hasTargetDatePassed(profile, date);
  const isDietBreak = findDietBreak(profile, date) !== null;
  const isDeficitSuspended = underage || underweight || targetDatePassed || isDietBreak;
  const rule = isDeficitSuspended
    ? createMaintenanceRule(maintenanceKcal)
    : createDeficitRule(profile, basalKcal);

  const appliedAdjustmentKcal = clamp(
    profile.adjustmentKcal,
    rule.minBaseKcal - rule.formulaKcal,
    rule.maxBaseKcal - rule.formulaKcal,
  );
  const baseKcal = rule.formulaKcal + appliedAdjustmentKcal;
  const cycle = calculateCycleTargets(baseKcal, weightKg);
  // meanDayKcal exceeds baseKcal only when MIN_DAY_KCAL has raised some days.
  const deficitShare = Math.max(0, 1 - Math.max(baseKcal, cycle.meanDayKcal) / maintenanceKcal);
  const isLimitInForce: Record<SafetyLimit, boolean> = {
    underage,
    underweight,
    targetDatePassed,
    minDayKcal: cycle.isKcalRaised,
    minCarbs: cycle.isProteinReduced,
  };

  return {
    ...rule,
    basalKcal,
    maintenanceKcal,
    baseKcal,
    appliedAdjustmentKcal,
    meanDayKcal: cycle.meanDayKcal,
    formulaDeficitShare: 1 - rule.formulaKcal / maintenanceKcal,
    deficitShare,
    isAtMaintenance: deficitShare === 0,
    isDeficitSuspended,
    isDietBreak,
    safetyLimits: SAFETY_LIMITS.filter((limit) => isLimitInForce[limit]),
    targetsByDayType: cycle.targetsByDayType,
  };
}

export function getDayType({ weeklyCycle }: Profile, date: LocalDate): DayType {
  const dayType = weeklyCycle[getWeekdayIndex(date)];
  if (!dayType) throw new RangeError(`weeklyCycle has no day type for date ${date}`);
  return dayType;
}

export function calculateDayTargets(input: TargetsInput): DayTargets {
  return calculateEnergyPlan(input).targetsByDayType[getDayType(input.profile, input.date)];
}
