import { REGIONAL_STEMS, STAPLES, tokenizeSearchText } from '@macrocycle/core';
import { distance } from 'fastest-levenshtein';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { createPhraseTerm } from './catalogFormat';
import { simplifyQuery } from './simplifyQuery';

const DIGIT = /\d/;
/** Bounds the work of one request. Later tokens are ignored. */
const MAX_TOKEN_COUNT = 12;
/** Shorter words are one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 4;
/** A shorter word with another first letter is a word of its own: "near" is not "pear". */
const MIN_LENGTH_FOR_INITIAL_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
const MIN_SPLIT_LENGTH = 3;
const MIN_COMPLETED_LENGTH = 3;
/** One word alone would match foods unrelated to the query. */
const MIN_SHORTENED_TOKEN_COUNT = 2;
const MAX_SHORTENED_SPELLING_COUNT = 3;

/** Token lists that a query may mean, each list's most literal first. */
export interface Spellings {
  likely: string[][];
  /** Completions and corrections of an incomplete last word. Their results come last. */
  unlikely: string[][];
  /** The query without one of its words, least specific first. For a query that matches nothing. */
  shortened: string[][];
}

function tokenizeQuery(query: string): string[] {
  return tokenizeSearchText(query).slice(0, MAX_TOKEN_COUNT);
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns whether one inserted, omitted, replaced or displaced letter explains `typed`. */
function isTypoOf(typed: string, term: string): boolean {
  if (Math.abs(typed.length - term.length) > 1) return false;
  const editCount = distance(typed, term);
  return editCount === 1 || (editCount === 2 && sortLetters(typed) === sortLetters(term));
}

function correctOneTypo(token: string, terms: string[]): string | undefined {
  // Stemming turns "turky" into "turki", which is two edits from "turkey".
  const variants = uniq([token, token.replace(/i$/, 'y')]);
  return terms.find((term) => variants.some((variant) => isTypoOf(variant, term)));
}

function correctTwoTypos(token: string, terms: string[]): string | undefined {
  if (token.length < MIN_LENGTH_FOR_TWO_TYPOS) return undefined;
  return terms.find((term) => distance(token, term) === 2);
}

function replaceRegionalStem(term: string): string[] {
  return REGIONAL_STEMS.includes(term) ? tokenizeSearchText(term) : [term];
}

/** The indexes hold no regional name, so the prefix "courg" must be searched as "zucchini". */
function completeRegionalStem(prefix: string): string[][] {
  if (prefix.length < MIN_COMPLETED_LENGTH) return [];
  return REGIONAL_STEMS.filter((stem) => stem.startsWith(prefix)).map(tokenizeSearchText);
}

/** Returns a function that lists the spellings of a query. `vocabulary` is most frequent first. */
export function createSpeller(vocabulary: string[]): (query: string) => Spellings {
  const knownTerms = new Set(vocabulary);
  const stapleTerms = new Set(STAPLES.flatMap(({ name }) => tokenizeSearchText(name)));
  // "brest" means "breast", although more products have "best".
  const targetTerms = sortBy([...vocabulary, ...REGIONAL_STEMS], (term) => !stapleTerms.has(term));
  const targetTermsByInitial = groupBy(targetTerms, (term) => term.charAt(0));
  const listTermsWithInitial = (token: string): string[] =>
    targetTermsByInitial[token.charAt(0)] ?? [];

  function splitCompound(token: string): string[] | undefined {
    for (let index = MIN_SPLIT_LENGTH; index <= token.length - MIN_SPLIT_LENGTH; index += 1) {
      const parts = tokenizeSearchText(`${token.slice(0, index)} ${token.slice(index)}`);
      if (parts.every((part) => knownTerms.has(part))) return parts;
    }
    return undefined;
  }

  function correctToken(token: string): string[] {
    if (token.length < MIN_CORRECTED_LENGTH || knownTerms.has(token) || DIGIT.test(token)) {
      return [token];
    }
    const termsWithInitial = listTermsWithInitial(token);
    const correction =
      correctOneTypo(token, termsWithInitial) ??
      splitCompound(token) ??
      correctTwoTypos(token, termsWithInitial) ??
      correctOneTypo(token, token.length >= MIN_LENGTH_FOR_INITIAL_TYPO ? targetTerms : []);
    return [correction ?? token].flat().flatMap(replaceRegionalStem);
  }

  function joinCompounds(tokens: string[]): string[][] {
    return tokens.slice(1).flatMap((_, index) => {
      const compound = createPhraseTerm(tokens.slice(index, index + 2));
      return knownTerms.has(compound) ? [tokens.toSpliced(index, 2, compound)] : [];
    });
  }

  function isIncomplete(token: string): boolean {
    return (
      !knownTerms.has(token) && listTermsWithInitial(token).some((term) => term.startsWith(token))
    );
  }

  /** Omits quantities and unknown tokens first, then the most frequent. */
  function omitEachToken(tokens: string[]): string[][] {
    return sortBy(tokens, (token) => (DIGIT.test(token) ? -1 : vocabulary.indexOf(token)))
      .slice(0, MAX_SHORTENED_SPELLING_COUNT)
      .map((omittedToken) => tokens.filter((token) => token !== omittedToken))
      .filter(({ length }) => length >= MIN_SHORTENED_TOKEN_COUNT);
  }

  /** Returns `tokens` with their typos corrected, and alternatives for an incomplete last token. */
  function correctTokens(tokens: string[]): { corrected: string[]; alternatives: string[][] } {
    const lastToken = tokens.at(-1);
    if (lastToken === undefined || !isIncomplete(lastToken)) {
      return { corrected: tokens.flatMap(correctToken), alternatives: [] };
    }
    const leadingTokens = tokens.slice(0, -1).flatMap(correctToken);
    const endings = [...completeRegionalStem(lastToken), correctToken(lastToken)];
    return {
      corrected: [...leadingTokens, lastToken],
      alternatives: endings.map((ending) => [...leadingTokens, ...ending]),
    };
  }

  return (query) => {
    const tokens = tokenizeQuery(query);
    const simplified = tokenizeQuery(simplifyQuery(query));
    const { corrected, alternatives } = correctTokens(simplified);
    const likely = uniqBy([tokens, ...joinCompounds(tokens), simplified, corrected], String);
    return {
      likely: likely.filter(({ length }) => length > 0),
      unlikely: differenceBy(alternatives, likely, String),
      shortened: omitEachToken(corrected),
    };
  };
}
