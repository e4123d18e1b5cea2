import isMatch from 'lodash/isMatch';
import orderBy from 'lodash/orderBy';

import type { LocalDate } from '../calendar';
import { getCurrentWeightKg } from '../progress';
import {
  calculateDayTargets,
  calculateEnergyPlan,
  type DayTargets,
  type EnergyPlan,
} from '../targets';
import type { WeightHistory } from './observedTrend';

export interface DatedTargets extends DayTargets {
  date: LocalDate;
}

export interface PlanBasisInput extends WeightHistory {
  /** The stored days of the week that contains `today`. */
  weekDays: readonly DatedTargets[];
}

/** The derivation of the stored week's targets, which a later weigh-in does not change. */
export interface PlanBasis {
  /** The weight from which the week was generated, or the current weight if `isOutdated`. */
  weightKg: number;
  /** The energy plan of today at `weightKg`. */
  energyPlan: EnergyPlan;
  /**
   * Whether the week needs regeneration: its weigh-in was edited or deleted, or the current weight
   * starts or ends a safety limit that suspends the deficit.
   */
  isOutdated: boolean;
  /** Whether some stored day has other targets than `energyPlan`, as around a diet break. */
  hasMixedTargets: boolean;
}

/** Returns the latest weight that reproduces the stored targets from `today` on. */
function findGenerationWeightKg(input: PlanBasisInput): number | undefined {
  const { profile, weightEntries, weekDays, today } = input;
  const remainingDays = weekDays.filter((day) => day.date >= today);
  const entryWeightsKg = orderBy(weightEntries, 'date', 'desc').map((entry) => entry.weightKg);
  return [...entryWeightsKg, profile.startWeightKg].find((weightKg) =>
    remainingDays.every((day) =>
      isMatch(day, calculateDayTargets({ profile, weightKg, date: day.date })),
    ),
  );
}

function createPlanBasis(input: PlanBasisInput, weightKg: number): Omit<PlanBasis, 'isOutdated'> {
  const energyPlan = calculateEnergyPlan({ profile: input.profile, weightKg, date: input.today });
  const hasMixedTargets = input.weekDays.some(
    (day) => !isMatch(day, energyPlan.targetsByDayType[day.dayType]),
  );
  return { weightKg, energyPlan, hasMixedTargets };
}

export function calculatePlanBasis(input: PlanBasisInput): PlanBasis {
  const currentBasis = createPlanBasis(
    input,
    getCurrentWeightKg(input.profile, input.weightEntries),
  );
  const generationWeightKg = findGenerationWeightKg(input);
  if (generationWeightKg === undefined) return { ...currentBasis, isOutdated: true };

  const storedBasis = createPlanBasis(input, generationWeightKg);
  return storedBasis.energyPlan.isDeficitSuspended === currentBasis.energyPlan.isDeficitSuspended
    ? { ...storedBasis, isOutdated: false }
    : { ...currentBasis, isOutdated: true };
}
