/** The code point of the digit zero in each script that a phone's number pad can type. */
const ZERO_CODE_POINTS = Object.values({
  arabicIndic: 0x0660,
  persian: 0x06f0,
  devanagari: 0x0966,
  bengali: 0x09e6,
  gurmukhi: 0x0a66,
  gujarati: 0x0ae6,
  odia: 0x0b66,
  tamil: 0x0be6,
  telugu: 0x0c66,
  kannada: 0x0ce6,
  malayalam: 0x0d66,
  thai: 0x0e50,
  lao: 0x0ed0,
  tibetan: 0x0f20,
  myanmar: 0x1040,
  khmer: 0x17e0,
});

const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
/** The comma, the Arabic decimal separator and comma, and the ideographic full stop. */
const POINT_VARIANTS = /[,٫،。]/g;

const DECIMAL_PATTERN = /^(\d{1,15}(\.\d*)?|\.\d+)$/;
const AMBIGUOUS_DECIMAL_PATTERN = /^[1-9]\.\d{3}$/;
const WHOLE_NUMBER_PATTERN = /^\d{1,15}(\.0{0,2})?$/;
const GROUPED_WHOLE_NUMBER_PATTERN = /^[1-9]\d{0,2}([. '’٬]\d{3}){1,4}$/;

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => codePoint >= zero && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}

/** Returns `text` trimmed, with ASCII digits and "." for every comma or point. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(DIRECTION_MARKS, '')
    .replace(POINT_VARIANTS, '.')
    .replace(/\D/g, toAsciiDigit)
    .trim();
}

/**
 * Parses a non-negative number with a decimal point or comma, in any locale. Returns null for
 * other text, and for text such as "1,500", which can mean 1.5 or 1500.
 */
export function parseDecimal(text: string): number | null {
  const numberText = normalizeNumberText(text);
  const isValid = DECIMAL_PATTERN.test(numberText) && !AMBIGUOUS_DECIMAL_PATTERN.test(numberText);
  return isValid ? Number(numberText) : null;
}

/**
 * Parses a non-negative integer, in any locale: "1,500" and "1.500" are both 1500. Returns null for
 * other text, including a number with a fraction.
 */
export function parseWholeNumber(text: string): number | null {
  const numberText = normalizeNumberText(text);
  if (GROUPED_WHOLE_NUMBER_PATTERN.test(numberText)) return Number(numberText.replace(/\D/g, ''));
  return WHOLE_NUMBER_PATTERN.test(numberText) ? Number(numberText) : null;
}
