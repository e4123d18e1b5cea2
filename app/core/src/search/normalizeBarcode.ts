const BARCODE = /^\d{8,14}$/;
const GTIN_LENGTH = 14;
const UPC_A_PAYLOAD_LENGTH = 11;
/** A zero-padded UPC-E code. Codes that start with 000 are store-internal EAN-8 codes. */
const PADDED_UPC_E = /^0{7}(?!00)\d{7}$/;

function calculateCheckDigit(payload: string): string {
  const weightedSum = [...payload]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (weightedSum % 10)) % 10);
}

function hasValidCheckDigit(digits: string): boolean {
  return digits.endsWith(calculateCheckDigit(digits.slice(0, -1)));
}

/** Restores the zeros that the 8-digit `upcE` omits. Its seventh digit encodes their position. */
function expandUpcE(upcE: string): string {
  const mode = Number(upcE.charAt(6));
  const checkDigit = upcE.charAt(7);
  if (mode <= 2) return `${upcE.slice(0, 3)}${mode}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (mode <= 4) return `${upcE.slice(0, mode + 1)}00000${upcE.slice(mode + 1, 6)}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns the 14-digit GTIN of a UPC-A, UPC-E or EAN code with any zero padding, or null if `text`
 * is not 8 to 14 digits. Spaces and hyphens are ignored, and a UPC-A code may lack its check digit.
 */
export function normalizeBarcode(text: string): string | null {
  let digits = text.replace(/[\s-]/g, '');
  if (!BARCODE.test(digits)) return null;
  if (digits.length === UPC_A_PAYLOAD_LENGTH && !hasValidCheckDigit(digits)) {
    digits += calculateCheckDigit(digits);
  }
  const gtin = digits.padStart(GTIN_LENGTH, '0');
  if (!PADDED_UPC_E.test(gtin)) return gtin;
  const upcA = expandUpcE(gtin.slice(-8));
  return hasValidCheckDigit(upcA) ? upcA.padStart(GTIN_LENGTH, '0') : gtin;
}
