import { findStaple } from './stapleCatalog';

const MAX_RELATIVE_ERROR = 1 / 3;

export interface HouseholdMeasure {
  /** A multiple of 0.25. */
  quantity: number;
  /** Singular or plural, to agree with `quantity`. */
  unit: string;
}

/**
 * Returns `grams` of a staple in its household unit. Returns null for any other food, and for an
 * amount so small that the rounded quantity would misstate it.
 */
export function toHouseholdMeasure(foodId: string, grams: number): HouseholdMeasure | null {
  const unit = findStaple(foodId)?.householdUnit;
  if (!unit) return null;
  const quantity = Math.round(grams / unit.grams / unit.step) * unit.step;
  const isAccurate = Math.abs(quantity * unit.grams - grams) < MAX_RELATIVE_ERROR * grams;
  return isAccurate ? { quantity, unit: quantity > 1 ? unit.plural : unit.singular } : null;
}
