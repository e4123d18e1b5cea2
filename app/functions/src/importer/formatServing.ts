import { normalizeCharacters } from './formatText';

/** GS1 unit codes and other spellings of units. */
const UNIT_NAMES = new Map([
  ['onz', 'oz'],
  ['oza', 'fl oz'],
  ['grm', 'g'],
  ['gram', 'g'],
  ['grams', 'g'],
  ['mlt', 'ml'],
]);
const PLACEHOLDER = /^(n\/a|none|unknown|(amount )?per serving|\P{L}*)$/u;
const METRIC_AMOUNT = /^[\d.]+ ?(g|ml)$| ?\([\d.]+ ?(g|ml)\)/;
const PERIOD_AFTER_UNIT = /(?<=\b(fl|oz|pcs?|pkg|tbsp|tsp))\.(?= |$)/g;
const USDA_NOTE = /, NFS\b| \((1 NLEA serving|yield from .*)\)/gi;

/** A leading amount below 1, except of a weight or a volume that labels state in decimals. */
const DECIMAL_AMOUNT = /^0?\.\d+(?= (?!(fl|oz|ounces?|g|l|ml)\b))/;
const DENOMINATORS = [2, 3, 4, 5, 6, 8, 10, 12, 16];
/** USDA stores 2/3 as 0.66, 0.666, 0.667 or 0.67. */
const RELATIVE_FRACTION_TOLERANCE = 0.015;

/** Returns `decimal` as a common fraction, or unchanged if it is none. */
function formatFraction(decimal: string): string {
  const amount = Number(decimal);
  for (const denominator of DENOMINATORS) {
    const numerator = Math.round(amount * denominator);
    const isClose =
      Math.abs(numerator / denominator - amount) < amount * RELATIVE_FRACTION_TOLERANCE;
    if (isClose && numerator < denominator) return `${numerator}/${denominator}`;
  }
  return decimal;
}

/** Returns the household measure of a generic food, or null if `text` is empty. */
export function formatGenericServing(text: string): string | null {
  const description = normalizeCharacters(text).replace(USDA_NOTE, '');
  return description.replace(DECIMAL_AMOUNT, formatFraction) || null;
}

/** Returns a label's household measure, or null if `text` only repeats the metric amount. */
export function formatBrandedServing(text: string): string | null {
  const description = normalizeCharacters(text.replace(/\|.*/, ''))
    .toLowerCase()
    .replace(/\p{L}+/gu, (word) => UNIT_NAMES.get(word) ?? word)
    .replace(PERIOD_AFTER_UNIT, '')
    .replace(METRIC_AMOUNT, '')
    .replace(DECIMAL_AMOUNT, formatFraction)
    .trim();
  return PLACEHOLDER.test(description) ? null : description;
}
