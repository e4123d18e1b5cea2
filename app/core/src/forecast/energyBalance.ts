import { calculateEnergyPlan, type TargetsInput } from '../targets';

/** The energy deficit that removes one kilogram of body weight. */
export const KCAL_PER_KG = 7700;

/**
 * Returns the weight that a day of the plan removes, averaged over the weekly cycle, for a user
 * whose expenditure exceeds the formula's maintenance by `expenditureOffsetKcal`.
 */
export function predictDailyLossKg(input: TargetsInput, expenditureOffsetKcal = 0): number {
  const { isDeficitSuspended, maintenanceKcal, meanDayKcal } = calculateEnergyPlan(input);
  if (isDeficitSuspended) return 0;
  return (maintenanceKcal + expenditureOffsetKcal - meanDayKcal) / KCAL_PER_KG;
}
