import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { KCAL_PER_GRAM, type Macros } from '../foods/food';
import { calculateMacroKcal } from '../foods/nutrients';
import type { MacroTargets } from '../plan/planDay';

/** Bounds of a rebalanced target, as multiples of the planned one. */
const MIN_SCALE = 0.5;
const MIN_PROTEIN_SCALE = 1;
const MAX_SCALE = 2;

/** What is left of a day for the meals that a rebalance can change. */
interface RemainingBudget {
  macros: Macros;
  /** Eaten energy that no logged macro accounts for: a calories-only quick-add, or alcohol. */
  unattributedKcal: number;
}

/** Returns the factor for each macro of `planned` that brings it closest to `budget`. */
function calculateScales(planned: Macros, { macros, unattributedKcal }: RemainingBudget): Macros {
  const proteinScale = clamp(macros.protein / planned.protein, MIN_PROTEIN_SCALE, MAX_SCALE);
  const excessProteinG = Math.max(0, planned.protein * proteinScale - macros.protein);

  // Carbs and fat shrink by the same fraction to offset energy that neither of them supplied.
  const offsetKcal = unattributedKcal + excessProteinG * KCAL_PER_GRAM.protein;
  const offsetScale = offsetKcal / calculateMacroKcal({ ...planned, protein: 0 });
  const carbScale = macros.carb / planned.carb - offsetScale;
  const fatScale = macros.fat / planned.fat - offsetScale;

  // Energy that one of them cannot offset above `MIN_SCALE` is taken from the other.
  const fatToCarbKcalRatio =
    (planned.fat * KCAL_PER_GRAM.fat) / (planned.carb * KCAL_PER_GRAM.carb);
  const carbReduction = Math.max(0, MIN_SCALE - fatScale) * fatToCarbKcalRatio;
  const fatReduction = Math.max(0, MIN_SCALE - carbScale) / fatToCarbKcalRatio;
  return {
    protein: proteinScale,
    carb: clamp(carbScale - carbReduction, MIN_SCALE, MAX_SCALE),
    fat: clamp(fatScale - fatReduction, MIN_SCALE, MAX_SCALE),
  };
}

function scaleTarget(plannedG: number, scale: number): number {
  return Math.round(plannedG * scale);
}

/**
 * Returns the share of `budget` for the meal with `plannedTargets`. `remainingTargets` are the
 * planned targets of every meal that shares `budget`, that one included.
 */
export function rebalanceTargets(
  plannedTargets: MacroTargets,
  remainingTargets: readonly MacroTargets[],
  budget: RemainingBudget,
): MacroTargets {
  // The sums are divisors.
  function sumTarget(key: keyof MacroTargets): number {
    return Math.max(1, sumBy(remainingTargets, key));
  }

  const scales = calculateScales(
    { protein: sumTarget('proteinG'), carb: sumTarget('carbG'), fat: sumTarget('fatG') },
    budget,
  );
  return {
    proteinG: scaleTarget(plannedTargets.proteinG, scales.protein),
    carbG: scaleTarget(plannedTargets.carbG, scales.carb),
    fatG: scaleTarget(plannedTargets.fatG, scales.fat),
  };
}
