import type { Food } from '../foods';
import type { FoodEntry, Meal, MealItem } from './planDay';

/** The fields of a food that an entry stores. */
export type FoodSnapshot = Omit<Food, 'staple'>;

interface FoodEntryInput {
  id: string;
  food: FoodSnapshot;
  grams: number;
}

interface MealItemInput extends Omit<FoodEntryInput, 'id'> {
  meal: Pick<Meal, 'id' | 'items'>;
  origin: MealItem['origin'];
}

export function createFoodEntry({ id, food, grams }: FoodEntryInput): FoodEntry {
  const { name, brand, group, per100g, serving, basisUnit, preparationState } = food;
  return {
    id,
    foodId: food.id,
    name,
    brand,
    group,
    per100g,
    serving,
    basisUnit,
    preparationState,
    grams,
  };
}

/** Returns an uneaten item whose id is deterministic and differs from every id in `meal.items`. */
export function createMealItem({ meal, food, grams, origin }: MealItemInput): MealItem {
  const baseId = `${meal.id}-${food.id}`;
  const usedIds = meal.items.map((item) => item.id);
  let id = baseId;
  for (let suffix = 2; usedIds.includes(id); suffix += 1) id = `${baseId}-${suffix}`;
  const entry = createFoodEntry({ id, food, grams });
  return Object.assign(entry, { mealId: meal.id, eaten: false, origin });
}
