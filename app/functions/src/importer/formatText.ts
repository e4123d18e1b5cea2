import { tokenizeSearchText } from '@macrocycle/core';
import capitalize from 'lodash/capitalize';
import unescape from 'lodash/unescape';
import uniq from 'lodash/uniq';
import upperFirst from 'lodash/upperFirst';

const WORD = /\p{L}+(?:'\p{L}+)*/gu;
const LOWER_CASE_WORD = /^(and|de|for|from|in|of|on|or|the|to|with|ct|fl|kg|lbs?|mg|ml|oz|pk)$/i;
/** Listed acronyms, and up to three consonants that are not an abbreviated title. */
const ACRONYM =
  /^(BCAA|DHA|EVOO|GMO|IGA|IPA|IQF|USA?|USDA|(?!(DR|JR|MRS?|MT|ST)$)[^AEIOUY']{1,3})$/;
const LEGAL_SUFFIXES =
  /(,? (co|company|corp|corporation|inc|incorporated|l\.?l\.?c|l\.?p|ltd)\.?)+$/i;
const PLACEHOLDER = /^(|n\/a|none|not a branded item|unknown)$/i;

function formatWord(word: string): string {
  const isUpperCase = word.replace(/^Mc/, 'MC') === word.toUpperCase();
  if (!isUpperCase) return word;
  if (LOWER_CASE_WORD.test(word)) return word.toLowerCase();
  if (ACRONYM.test(word)) return word;
  return capitalize(word).replace(/(?<=^(Mc|O'))\p{L}{2,}/u, upperFirst);
}

/** Converts the upper-case words of `text` to title case, and keeps the others. */
function formatCase(text: string): string {
  return upperFirst(text.replace(WORD, formatWord).replace(/(?<=\d ?)G\b/g, 'g'));
}

/** Also decodes the HTML entities and doubled quotes of text that was escaped twice. */
export function normalizeCharacters(text: string): string {
  return unescape(text)
    .normalize()
    .replaceAll('’', "'")
    .replace(/"{2,}/g, '"')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** Spells a stylized "FA!RLIFE" as people type it. */
function restoreLetters(text: string): string {
  return text.replace(/(?<=[A-Z])!(?=[A-Z]{2})/g, 'I');
}

/** Splits at commas other than a thousands separator or a decimal comma. */
export function splitSegments(text: string): string[] {
  return text
    .split(/(?<!\d),|,(?!\d)/)
    .map(normalizeCharacters)
    .filter((segment) => segment !== '');
}

/** Removes the survey's codes for "not further specified" and "not specified", and USDA's notes. */
export function formatGenericName(description: string): string {
  const text = description
    .replace(/ ?\(Includes foods for USDA's Food Distribution Program\)/i, '')
    .replace(/NS as to cooking method/, 'cooked');
  const segments = splitSegments(text).filter((segment) => !/^(NFS|NS as to .*)$/.test(segment));
  return formatCase(uniq(segments).join(', '));
}

/** Removes a leading segment that repeats `brand`, and segments that repeat earlier words. */
export function formatBrandedName(description: string, brand: string | null): string {
  const segments = splitSegments(restoreLetters(description));
  if (segments.length > 1 && segments[0]?.toLowerCase() === brand?.toLowerCase()) segments.shift();

  const keptSegments: string[] = [];
  const earlierTokens: string[] = [];
  for (const segment of segments) {
    const tokens = tokenizeSearchText(segment);
    if (tokens.some((token) => !earlierTokens.includes(token))) keptSegments.push(segment);
    earlierTokens.push(...tokens);
  }
  return formatCase(keptSegments.join(', '));
}

export function formatBrand(text: string): string | null {
  const brand = normalizeCharacters(restoreLetters(text));
  return PLACEHOLDER.test(brand) ? null : formatCase(brand);
}

export function formatBrandOwner(text: string): string | null {
  return formatBrand(normalizeCharacters(text).replace(LEGAL_SUFFIXES, '').replace(/ &$/, ''));
}
