import { classifyFood } from './classifyFood';
import type { Staple } from './staple';
import stapleRecords from './staples.json';

type StapleRecord = Omit<Staple, 'brand' | 'group' | 'staple' | 'basisUnit'>;

/** The bundled foods. A test checks them against `stapleSchema`, so start-up does not have to. */
export const STAPLES: Staple[] = (stapleRecords as StapleRecord[]).map((record) => ({
  ...record,
  brand: null,
  group: classifyFood(record.per100g),
  staple: true,
  basisUnit: 'g',
}));

const STAPLES_BY_ID = new Map(STAPLES.map((staple) => [staple.id, staple]));

export function findStaple(foodId: string): Staple | undefined {
  return STAPLES_BY_ID.get(foodId);
}

/** Returns the raw or dry state of a cooked staple, or the cooked state of a raw or dry one. */
export function findCounterpart(foodId: string): Staple | undefined {
  const counterpartId = findStaple(foodId)?.counterpartId;
  return counterpartId ? findStaple(counterpartId) : undefined;
}

/**
 * Returns the unrounded grams of the counterpart that supply as much of the group's macro as
 * `grams` of `foodId`. Throws if `foodId` has no counterpart.
 */
export function convertToCounterpartGrams(foodId: string, grams: number): number {
  const staple = findStaple(foodId);
  const counterpart = findCounterpart(foodId);
  if (!staple || !counterpart) throw new RangeError(`foodId "${foodId}" has no counterpart`);
  return (grams * staple.per100g[staple.group]) / counterpart.per100g[staple.group];
}
