import sortBy from 'lodash/sortBy';

import {
  convertToCounterpartGrams,
  findCounterpart,
  findStaple,
  STORE_SECTIONS,
  type Food,
  type HouseholdMeasure,
} from '../foods';
import type { MealItem, PlanDay } from '../plan/planDay';

/** `other` holds catalog and custom foods, whose store section is unknown. */
const SHOPPING_SECTIONS = [...STORE_SECTIONS, 'other'] as const;

/** The fraction of a piece that does not justify buying another. */
const COUNT_TOLERANCE = 0.1;

export interface ShoppingItem extends Pick<
  Food,
  'name' | 'brand' | 'group' | 'basisUnit' | 'preparationState'
> {
  /** The id of the food as bought. It does not depend on the amount or on the state in the plan. */
  key: string;
  grams: number;
  /** Whole pieces, or null for a food bought by weight. */
  count: HouseholdMeasure | null;
}

export interface ShoppingSection {
  section: (typeof SHOPPING_SECTIONS)[number];
  items: ShoppingItem[];
}

type Purchase = Omit<ShoppingItem, 'count'>;

/** Returns `item` as bought: a cooked staple becomes its raw or dry counterpart. */
function toPurchase(item: MealItem): Purchase {
  const uncooked = item.preparationState === 'cooked' ? findCounterpart(item.foodId) : undefined;
  const { name, brand, group, basisUnit, preparationState } = uncooked ?? item;
  return {
    key: uncooked?.id ?? item.foodId,
    name,
    brand,
    group,
    basisUnit,
    preparationState,
    grams: uncooked ? convertToCounterpartGrams(item.foodId, item.grams) : item.grams,
  };
}

function countPieces({ key, grams }: Purchase): HouseholdMeasure | null {
  const staple = findStaple(key);
  if (!staple?.isBoughtByCount) return null;
  const unit = staple.householdUnit;
  const quantity = Math.max(1, Math.ceil(grams / unit.grams - COUNT_TOLERANCE));
  return { quantity, unit: quantity > 1 ? unit.plural : unit.singular };
}

/** Totals the uneaten items of `days`, without skipped meals, by store section and then by name. */
export function createShoppingList(days: readonly PlanDay[]): ShoppingSection[] {
  const pendingItems = days
    .flatMap((day) => day.meals.filter((meal) => !meal.skipped))
    .flatMap((meal) => meal.items.filter((item) => !item.eaten));

  const totalsByKey = new Map<string, Purchase>();
  for (const purchase of pendingItems.map(toPurchase)) {
    const previousGrams = totalsByKey.get(purchase.key)?.grams ?? 0;
    totalsByKey.set(purchase.key, { ...purchase, grams: previousGrams + purchase.grams });
  }

  const items = sortBy([...totalsByKey.values()], ({ name }) => name.toLowerCase()).map(
    (total) => ({
      ...total,
      grams: Math.max(1, Math.round(total.grams)),
      count: countPieces(total),
    }),
  );
  return SHOPPING_SECTIONS.map((section) => ({
    section,
    items: items.filter(({ key }) => (findStaple(key)?.storeSection ?? 'other') === section),
  })).filter((section) => section.items.length > 0);
}
