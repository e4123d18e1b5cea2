import { FOOD_GROUPS, type FoodSearchRequest } from '@macrocycle/core';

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
  ['branded', 'aliases'],
  ['branded', 'details'],
];

const MAX_HEAD_TOKEN_COUNT = 4;

export interface IndexQuery {
  kind: FoodKind;
  /** An FTS5 match expression. */
  expression: string;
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
    head: `heads:(${anyPhrase}) AND {words aliases}:(${allWords}*)`,
    details: `heads:(${anyPhrase}) AND {words aliases details}:(${allWords}*)`,
    words: `words:(${allWords})`,
    prefix: `words:(${allWords}*)`,
    aliases: `{words aliases}:(${allWords}*)`,
  };
}

/** Returns the index queries for the equally likely token lists `spellings`, best matches first. */
export function buildIndexQueries(
  spellings: string[][],
  { group, staple }: FoodSearchRequest,
): IndexQuery[] {
  const conditions = spellings.map(buildConditions);
  const groupCondition = group ? ` AND food_group:${group}` : '';
  return TIERS.filter(([kind]) => !staple || kind === 'staple').flatMap(([kind, matchType]) =>
    conditions.map((condition) => ({ kind, expression: condition[matchType] + groupCondition })),
  );
}

export function buildStapleListQuery({ group }: FoodSearchRequest): IndexQuery {
  return { kind: 'staple', expression: `food_group:(${group ?? FOOD_GROUPS.join(' OR ')})` };
}
