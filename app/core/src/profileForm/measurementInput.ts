import round from 'lodash/round';

import {
  convertCmToFeetAndInches,
  INCHES_PER_FOOT,
  parseDecimal,
  parseWholeNumber,
  profileFieldsSchema,
  toDisplayWeight,
  toValidHeightCm,
  toValidWeightKg,
  type FeetAndInches,
  type UnitSystem,
} from '../profile';

/**
 * The state of a numeric field. Only typing changes `value`, so the rounding of `text` never
 * reaches the stored profile.
 */
export interface MeasurementInput<Text = string> {
  text: Text;
  /** In kilograms, centimeters or percent. Null if `text` is empty, malformed or out of range. */
  value: number | null;
}

export type HeightText = Record<'cm' | 'feet' | 'inches', string>;

export type FormatNumber = (value: number, fractionDigits: number) => string;

export const EMPTY_MEASUREMENT_INPUT: MeasurementInput = { text: '', value: null };
export const EMPTY_HEIGHT_INPUT: MeasurementInput<HeightText> = {
  text: { cm: '', feet: '', inches: '' },
  value: null,
};

/** Formats `value` with one decimal, or with none if that decimal is 0. */
export function formatCompactNumber(value: number, formatNumber: FormatNumber): string {
  return formatNumber(value, Number.isInteger(round(value, 1)) ? 0 : 1);
}

export function parseWeightInput(text: string, units: UnitSystem): MeasurementInput {
  const weight = parseDecimal(text);
  return { text, value: weight === null ? null : toValidWeightKg(weight, units) };
}

export function formatWeightInput(
  weightKg: number | null,
  units: UnitSystem,
  formatNumber: FormatNumber,
): MeasurementInput {
  if (weightKg === null) return EMPTY_MEASUREMENT_INPUT;
  return { text: formatNumber(toDisplayWeight(weightKg, units), 1), value: weightKg };
}

export function parseBodyFatInput(text: string): MeasurementInput {
  const { data } = profileFieldsSchema.shape.bodyFatPct.safeParse(parseDecimal(text));
  return { text, value: data ?? null };
}

export function formatBodyFatInput(
  bodyFatPct: number | null,
  formatNumber: FormatNumber,
): MeasurementInput {
  if (bodyFatPct === null) return EMPTY_MEASUREMENT_INPUT;
  return { text: formatCompactNumber(bodyFatPct, formatNumber), value: bodyFatPct };
}

/**
 * Parses whole feet with under 12 inches, or inches alone. An empty part is 0. Returns null for
 * other text, such as 5.11 feet.
 */
export function parseFeetAndInches(text: HeightText): FeetAndInches | null {
  const feet = parseWholeNumber(text.feet.trim() || '0');
  const inches = parseDecimal(text.inches.trim() || '0');
  if (feet === null || inches === null) return null;
  return feet > 0 && inches >= INCHES_PER_FOOT ? null : { feet, inches };
}

export function parseHeightInput(
  text: HeightText,
  units: UnitSystem,
): MeasurementInput<HeightText> {
  if (units === 'imperial') {
    const height = parseFeetAndInches(text);
    return { text, value: height && toValidHeightCm(height) };
  }
  const { data } = profileFieldsSchema.shape.heightCm.safeParse(parseDecimal(text.cm));
  return { text, value: data ?? null };
}

export function formatHeightInput(
  heightCm: number | null,
  formatNumber: FormatNumber,
): MeasurementInput<HeightText> {
  if (heightCm === null) return EMPTY_HEIGHT_INPUT;
  const { feet, inches } = convertCmToFeetAndInches(heightCm);
  return {
    text: {
      cm: formatCompactNumber(heightCm, formatNumber),
      feet: formatNumber(feet, 0),
      inches: formatNumber(inches, 0),
    },
    value: heightCm,
  };
}
