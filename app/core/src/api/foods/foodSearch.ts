import { z } from 'zod';

import { foodGroupSchema, foodSchema } from '../../foods/food';

export const MAX_FOOD_QUERY_LENGTH = 100;
/** A response with fewer foods is the last page. */
export const FOOD_SEARCH_PAGE_SIZE = 25;

/** The parameters of `GET /foods`, parsed from query string values. */
export const foodSearchRequestSchema = z.object({
  /** Search words or a barcode. An empty query lists the staples. */
  q: z.string().trim().max(MAX_FOOD_QUERY_LENGTH).default(''),
  group: foodGroupSchema.optional(),
  /** `true` limits the results to staples. `false` does not exclude them. */
  staple: z.stringbool().optional(),
  offset: z.coerce.number().int().nonnegative().optional(),
});
export type FoodSearchRequest = z.infer<typeof foodSearchRequestSchema>;

export const foodSearchResponseSchema = z.array(foodSchema);
