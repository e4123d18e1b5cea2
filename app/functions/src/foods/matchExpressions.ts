import type { FoodGroup } from '@macrocycle/core';

import { createPhraseTerm, type FoodKind } from './catalogFormat';

type MatchType = 'name' | 'head' | 'details' | 'words' | 'prefix' | 'aliases';

/** The order of results. Within a tier, foods keep their static rank. */
const TIERS: [FoodKind, MatchType][] = [
  ['staple', 'name'],
  ['staple', 'details'],
  ['generic', 'name'],
  ['staple', 'words'],
  ['generic', 'head'],
  ['staple', 'prefix'],
  ['staple', 'aliases'],
  ['branded', 'head'],
  ['generic', 'words'],
  ['generic', 'prefix'],
  ['branded', 'words'],
  ['branded', 'prefix'],
  ['branded', 'details'],
];

const MAX_HEAD_TOKEN_COUNT = 4;

export interface SearchFilters {
  group?: FoodGroup;
  staple?: boolean;
}

/** Tokens hold only letters and digits, so quotes suffice to keep them from being operators. */
function quoteTerm(term: string): string {
  return `"${term}"`;
}

function listPhraseTerms(tokens: string[]): string[] {
  return tokens.flatMap((_, start) => {
    const phrase = tokens.slice(start, start + MAX_HEAD_TOKEN_COUNT);
    return phrase.map((_token, index) => createPhraseTerm(phrase.slice(0, index + 1)));
  });
}

/** A `*` after `allWords` makes its last word a prefix. */
function buildConditions(tokens: string[]): Record<MatchType, string> {
  const allWords = tokens.map(quoteTerm).join(' AND ');
  const anyPhrase = listPhraseTerms(tokens).map(quoteTerm).join(' OR ');
  return {
    name: `names:${quoteTerm(createPhraseTerm(tokens))}`,
    head: `heads:(${anyPhrase}) AND words:(${allWords}*)`,
    details: `heads:(${anyPhrase}) AND {words aliases details}:(${allWords}*)`,
    words: `words:(${allWords})`,
    prefix: `words:(${allWords}*)`,
    aliases: `{words aliases}:(${allWords}*)`,
  };
}

/** Returns the FTS5 match expressions for the token lists `spellings`, best matches first. */
export function buildMatchExpressions(
  spellings: string[][],
  { group, staple }: SearchFilters,
): string[] {
  const conditions = spellings.map(buildConditions);
  const groupCondition = group ? ` AND tags:${group}` : '';
  return TIERS.filter(([kind]) => !staple || kind === 'staple').flatMap(([kind, matchType]) =>
    conditions.map((condition) => `tags:${kind} AND ${condition[matchType]}${groupCondition}`),
  );
}
