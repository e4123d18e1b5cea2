import { toInstant } from '../../../calendar';
import type { Meal, MealItem, PlanDay } from '../../../plan';
import { createProfile, MONDAY } from '../../../testing/createProfile';
import type { AssistantContextInput } from '../assistantContext';

/** 200 g with 330 kcal, 62 g of protein and 8 g of fat. */
export const CHICKEN_ITEM: MealItem = {
  id: 'item',
  mealId: 'meal',
  foodId: 'chicken',
  name: 'Chicken',
  brand: null,
  group: 'protein',
  per100g: { kcal: 165, protein: 31, carb: 0, fat: 4 },
  serving: null,
  basisUnit: 'g',
  preparationState: 'cooked',
  grams: 200,
  eaten: false,
  origin: 'generated',
};

export const PENDING_MEAL: Meal = {
  id: 'meal',
  date: MONDAY,
  index: 1,
  time: '10:00',
  isAfterMidnight: false,
  proteinG: 60,
  carbG: 50,
  fatG: 10,
  trainingRole: null,
  skipped: false,
  removedGroups: [],
  items: [CHICKEN_ITEM],
};

/** Returns the reference profile at 09:00 on a day with one eaten and one pending meal. */
export function createContextInput(dayOverrides: Partial<PlanDay> = {}): AssistantContextInput {
  const eatenItems = [{ ...CHICKEN_ITEM, eaten: true }];
  return {
    profile: createProfile(),
    today: {
      date: MONDAY,
      dayType: 'high',
      kcal: 2500,
      proteinG: 187,
      carbG: 340,
      fatG: 42,
      isBackfilled: false,
      meals: [{ ...PENDING_MEAL, index: 0, time: '06:30', items: eatenItems }, PENDING_MEAL],
      offPlanEntries: [],
      ...dayOverrides,
    },
    weightEntries: [],
    messages: [],
    now: toInstant(MONDAY, '09:00'),
  };
}
