import { router, type Href } from 'expo-router';

import { toTargetParams, type FoodTarget } from './foodTarget';

/** `foodId` selects a food to edit. `name` and `barcode` are initial values of a new one. */
export type CustomFoodParams = Partial<Record<'foodId' | 'name' | 'barcode', string>>;

export function getCustomFoodHref(target: FoodTarget, params: CustomFoodParams): Href {
  return { pathname: '/custom-food', params: { ...toTargetParams(target), ...params } };
}

export function openCustomFood(target: FoodTarget, params: CustomFoodParams = {}): void {
  router.navigate(getCustomFoodHref(target, params));
}

export function openScanner(target: FoodTarget): void {
  router.navigate({ pathname: '/scan-barcode', params: toTargetParams(target) });
}

/** Closes the scanner or the custom food form, and Food Search beneath it. */
export function dismissWithFoodSearch(): void {
  router.dismiss(2);
}
