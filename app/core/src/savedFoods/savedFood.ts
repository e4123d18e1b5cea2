import { z } from 'zod';

import { foodSchema, type Food } from '../foods/food';

/** The number of catalog foods that the device caches. */
export const MAX_CACHED_FOODS = 2000;

/** A food stored on the device: a cached catalog food (`provider`) or the user's own (`custom`). */
export const savedFoodSchema = foodSchema.extend({
  source: z.enum(['provider', 'custom']),
  /** As returned by `normalizeBarcode`. */
  barcode: z.string().min(1).nullable(),
  cachedAt: z.iso.datetime({ offset: true }),
});
export type SavedFood = z.infer<typeof savedFoodSchema>;

export function isCustomFood(food: Food | SavedFood): boolean {
  return 'source' in food && food.source === 'custom';
}
