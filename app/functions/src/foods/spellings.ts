import { tokenizeSearchText } from '@macrocycle/core';
import { distance } from 'fastest-levenshtein';

import { createPhraseTerm } from './catalogFormat';

/** Shorter words are one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 4;
const MIN_SPLIT_LENGTH = 3;

/** Token lists that a query may mean, each list's most literal first. */
export interface Spellings {
  likely: string[][];
  /** Corrections of a last word that may merely be incomplete. Their results come last. */
  unlikely: string[][];
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Returns whether one inserted, omitted, replaced or displaced letter explains `typed`. */
function isTypoOf(typed: string, term: string): boolean {
  if (Math.abs(typed.length - term.length) > 1) return false;
  // A short word with another first letter is a word of its own: "near" is not "pear".
  if (typed.length === MIN_CORRECTED_LENGTH && typed[0] !== term[0]) return false;
  const editCount = distance(typed, term);
  return editCount === 1 || (editCount === 2 && sortLetters(typed) === sortLetters(term));
}

/** Returns a function that lists the spellings of a query. `vocabulary` is most frequent first. */
export function createSpeller(vocabulary: string[]): (tokens: string[]) => Spellings {
  const knownTerms = new Set(vocabulary);

  function correctTypo(token: string): string[] | undefined {
    // Stemming turns "turky" into "turki", which is two edits from "turkey".
    const unstemmed = token.replace(/i$/, 'y');
    const term = vocabulary.find(
      (candidate) =>
        isTypoOf(token, candidate) || (unstemmed !== token && isTypoOf(unstemmed, candidate)),
    );
    return term ? [term] : undefined;
  }

  function splitCompound(token: string): string[] | undefined {
    for (let index = MIN_SPLIT_LENGTH; index <= token.length - MIN_SPLIT_LENGTH; index += 1) {
      const parts = tokenizeSearchText(`${token.slice(0, index)} ${token.slice(index)}`);
      if (parts.every((part) => knownTerms.has(part))) return parts;
    }
    return undefined;
  }

  function correctToken(token: string): string[] {
    if (token.length < MIN_CORRECTED_LENGTH || knownTerms.has(token) || /\d/.test(token)) {
      return [token];
    }
    return correctTypo(token) ?? splitCompound(token) ?? [token];
  }

  function joinCompounds(tokens: string[]): string[][] {
    return tokens.slice(1).flatMap((_, index) => {
      const compound = createPhraseTerm(tokens.slice(index, index + 2));
      return knownTerms.has(compound) ? [tokens.toSpliced(index, 2, compound)] : [];
    });
  }

  function isIncomplete(token: string): boolean {
    return !knownTerms.has(token) && vocabulary.some((term) => term.startsWith(token));
  }

  return (tokens) => {
    const corrections = tokens.map(correctToken);
    const likelyCorrections = tokens.slice(-1).some(isIncomplete)
      ? corrections.with(-1, tokens.slice(-1))
      : corrections;
    return {
      likely: [tokens, ...joinCompounds(tokens), likelyCorrections.flat()],
      unlikely: [corrections.flat()],
    };
  };
}
