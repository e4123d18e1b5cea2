import { REGIONAL_NAMES } from './regionalNames';

const NON_ASCII = /[\u0080-\uffff]/;
const APOSTROPHES_AND_ACCENTS = /['`´‘’ʼ\u0300-\u036f]/g;
/** Digits and the letters of any script. The gaps are the punctuation, symbol and emoji blocks. */
const WORD = /[a-z0-9\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+/g;
/** Spellings of "&", which is punctuation and so yields no token either. */
const CONJUNCTIONS = new Set(['and', 'n']);
const MIN_INFLECTED_LENGTH = 4;
const INFLECTED_E = /(?:[iox]|ch|sh|ss)e$/;
const Y_AFTER_CONSONANT = /([^aeiou])y/g;

/**
 * Returns the stem that the singular and plural of `word` share: "berry" and "berries" give
 * "berri". A medial y changes too, so the stem of a partly typed word is a prefix of the full stem.
 */
function stemWord(word: string): string {
  let stem = word;
  if (stem.length >= MIN_INFLECTED_LENGTH && stem.endsWith('s') && !stem.endsWith('ss')) {
    stem = stem.slice(0, -1);
  }
  if (stem.length >= MIN_INFLECTED_LENGTH && stem.endsWith('e') && INFLECTED_E.test(stem)) {
    stem = stem.slice(0, -1);
  }
  return stem.includes('y') ? stem.replace(Y_AFTER_CONSONANT, '$1i') : stem;
}

function splitIntoStems(text: string): string[] {
  // `normalize` is a slow platform call on Hermes, and most text does not need it.
  const decomposed = NON_ASCII.test(text) ? text.normalize('NFD') : text;
  const words = decomposed.toLowerCase().replace(APOSTROPHES_AND_ACCENTS, '').match(WORD) ?? [];
  return words.filter((word) => words.length === 1 || !CONJUNCTIONS.has(word)).map(stemWord);
}

const REPLACEMENTS_BY_STEMS = new Map(
  Object.entries(REGIONAL_NAMES).map(([regionalName, usdaName]) => [
    splitIntoStems(regionalName).join(' '),
    splitIntoStems(usdaName),
  ]),
);

/** The stems of the one-word regional names. `tokenizeSearchText` replaces each of them. */
export const REGIONAL_STEMS = [...REPLACEMENTS_BY_STEMS.keys()].filter((key) => !key.includes(' '));

/**
 * Returns the search tokens of a query or a food name, independent of case, accents, apostrophes,
 * plurals and regional names. Tokens hold only letters and digits and are not for display.
 * Text of only punctuation or emoji has no tokens.
 */
export function tokenizeSearchText(text: string): string[] {
  const stems = splitIntoStems(text);
  const tokens: string[] = [];
  let nextIndex = 0;
  stems.forEach((stem, index) => {
    if (index < nextIndex) return;
    const pairReplacement = REPLACEMENTS_BY_STEMS.get(`${stem} ${stems[index + 1] ?? ''}`);
    tokens.push(...(pairReplacement ?? REPLACEMENTS_BY_STEMS.get(stem) ?? [stem]));
    nextIndex = index + (pairReplacement ? 2 : 1);
  });
  return tokens;
}
