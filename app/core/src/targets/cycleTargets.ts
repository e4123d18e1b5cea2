import meanBy from 'lodash/meanBy';

import { KCAL_PER_GRAM } from '../foods/food';
import type { MacroTargets } from '../plan/planDay';
import { DEFAULT_WEEKLY_CYCLE, type DayType } from '../profile';

const PROTEIN_G_PER_KG = 2.2;
export const MIN_DAY_KCAL = 1200;
const MIN_CARB_G = 50;

const KCAL_MULTIPLIER: Record<DayType, number> = { high: 1.1, medium: 1, low: 0.9 };
const FAT_KCAL_SHARE: Record<DayType, number> = { high: 0.15, medium: 0.2, low: 0.25 };

export interface DayTargets extends MacroTargets {
  dayType: DayType;
  kcal: number;
}

interface CycleTargets {
  targetsByDayType: Record<DayType, DayTargets>;
  meanDayKcal: number;
  isKcalRaised: boolean;
  isProteinReduced: boolean;
}

function calculateDayKcal(baseKcal: number, dayType: DayType): number {
  return Math.max(MIN_DAY_KCAL, baseKcal * KCAL_MULTIPLIER[dayType]);
}

/** Returns the calories that protein and carbs share. */
function calculateNonFatKcal(baseKcal: number, dayType: DayType): number {
  return calculateDayKcal(baseKcal, dayType) * (1 - FAT_KCAL_SHARE[dayType]);
}

function calculateTargets(baseKcal: number, dayType: DayType, proteinG: number): DayTargets {
  const kcal = calculateDayKcal(baseKcal, dayType);
  const carbKcal = calculateNonFatKcal(baseKcal, dayType) - proteinG * KCAL_PER_GRAM.protein;
  return {
    dayType,
    kcal: Math.round(kcal),
    proteinG: Math.round(proteinG),
    carbG: Math.round(carbKcal / KCAL_PER_GRAM.carb),
    fatG: Math.round((kcal * FAT_KCAL_SHARE[dayType]) / KCAL_PER_GRAM.fat),
  };
}

/** Cycles `baseKcal` over the day types, within `MIN_DAY_KCAL` and then `MIN_CARB_G`. */
export function calculateCycleTargets(baseKcal: number, weightKg: number): CycleTargets {
  const formulaProteinG = PROTEIN_G_PER_KG * weightKg;
  const maxProteinKcal = calculateNonFatKcal(baseKcal, 'low') - MIN_CARB_G * KCAL_PER_GRAM.carb;
  const proteinG = Math.min(formulaProteinG, maxProteinKcal / KCAL_PER_GRAM.protein);
  return {
    targetsByDayType: {
      high: calculateTargets(baseKcal, 'high', proteinG),
      medium: calculateTargets(baseKcal, 'medium', proteinG),
      low: calculateTargets(baseKcal, 'low', proteinG),
    },
    meanDayKcal: meanBy(DEFAULT_WEEKLY_CYCLE, (dayType) => calculateDayKcal(baseKcal, dayType)),
    isKcalRaised: baseKcal * KCAL_MULTIPLIER.low < MIN_DAY_KCAL,
    isProteinReduced: proteinG < formulaProteinG,
  };
}
