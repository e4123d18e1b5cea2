import clamp from 'lodash/clamp';
import round from 'lodash/round';

import { HEIGHT_CM_RANGE, WEIGHT_KG_RANGE, type NumberRange, type UnitSystem } from './profile';

const KG_PER_WEIGHT_UNIT: Record<UnitSystem, number> = { metric: 1, imperial: 0.45359237 };
const GRAMS_PER_OUNCE = 28.349523125;
const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

export interface FeetAndInches {
  feet: number;
  inches: number;
}

/** Converts `weightKg` to kilograms or pounds, unrounded. */
export function convertFromKg(weightKg: number, units: UnitSystem): number {
  return weightKg / KG_PER_WEIGHT_UNIT[units];
}

/** Converts `weight`, in kilograms or pounds, to kilograms, unrounded. */
export function convertToKg(weight: number, units: UnitSystem): number {
  return weight * KG_PER_WEIGHT_UNIT[units];
}

export function convertGramsToOunces(grams: number): number {
  return grams / GRAMS_PER_OUNCE;
}

/** Converts `heightCm` to the nearest whole inch, with `inches` from 0 to 11. */
export function convertCmToFeetAndInches(heightCm: number): FeetAndInches {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}

function convertFeetAndInchesToCm({ feet, inches }: FeetAndInches): number {
  return (feet * INCHES_PER_FOOT + inches) * CM_PER_INCH;
}

/** Converts `weightKg` to kilograms or pounds with one decimal. */
export function toDisplayWeight(weightKg: number, units: UnitSystem): number {
  return round(convertFromKg(weightKg, units), 1);
}

// A rounded imperial bound can lie just outside the metric range (551.2 lb is 250.02 kg). Input is
// checked against the displayed bounds and then clamped, so every displayed value can be saved.

export function getDisplayWeightRange(units: UnitSystem): NumberRange {
  return {
    min: toDisplayWeight(WEIGHT_KG_RANGE.min, units),
    max: toDisplayWeight(WEIGHT_KG_RANGE.max, units),
  };
}

/** Returns the kilograms to store, or null if `weight` is outside `getDisplayWeightRange`. */
export function toValidWeightKg(weight: number, units: UnitSystem): number | null {
  const { min, max } = getDisplayWeightRange(units);
  const isInRange = weight >= min && weight <= max;
  return isInRange
    ? clamp(convertToKg(weight, units), WEIGHT_KG_RANGE.min, WEIGHT_KG_RANGE.max)
    : null;
}

export const IMPERIAL_HEIGHT_RANGE: Record<keyof NumberRange, FeetAndInches> = {
  min: convertCmToFeetAndInches(HEIGHT_CM_RANGE.min),
  max: convertCmToFeetAndInches(HEIGHT_CM_RANGE.max),
};

/** Returns the centimeters to store, or null if `height` is outside `IMPERIAL_HEIGHT_RANGE`. */
export function toValidHeightCm(height: FeetAndInches): number | null {
  const heightCm = convertFeetAndInchesToCm(height);
  const isInRange =
    heightCm >= convertFeetAndInchesToCm(IMPERIAL_HEIGHT_RANGE.min) &&
    heightCm <= convertFeetAndInchesToCm(IMPERIAL_HEIGHT_RANGE.max);
  return isInRange ? clamp(heightCm, HEIGHT_CM_RANGE.min, HEIGHT_CM_RANGE.max) : null;
}
