import { foodSearchResponseSchema, type Food, type FoodSearchRequest } from '@macrocycle/core';
import axios from 'axios';

/** Long enough for a cold start of the function, which loads the catalog. */
const REQUEST_TIMEOUT_MS = 10_000;

export interface FoodCatalog {
  /** Returns one page of foods. Rejects on a timeout, an error status or a malformed response. */
  searchFoods(request: FoodSearchRequest, signal?: AbortSignal): Promise<Food[]>;
}

/** Returns a client of the `foods` function under the base URL `functionsUrl`. */
export function createFoodCatalog(functionsUrl: string): FoodCatalog {
  const client = axios.create({
    baseURL: functionsUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // The system's HTTP cache would keep the searches after the user deletes all data.
    headers: { 'Cache-Control': 'no-store' },
  });
  return {
    async searchFoods(request, signal) {
      const response = await client.get<unknown>('/foods', { params: request, signal });
      return foodSearchResponseSchema.parse(response.data);
    },
  };
}
