import { addDays } from '../calendar';
import type { Meal, MealItem, PlanDay } from '../plan/planDay';
import { MONDAY } from './createProfile';

const MEAL_TIMES = ['06:30', '10:00', '13:30', '17:00', '20:30'];

function createItem(mealId: string, itemIndex: number, eaten: boolean): MealItem {
  return {
    id: `${mealId}-${itemIndex}`,
    mealId,
    foodId: 'chicken-and-rice',
    name: 'Chicken and rice',
    brand: null,
    group: 'protein',
    per100g: { kcal: 200, protein: 20, carb: 20, fat: 4 },
    serving: null,
    basisUnit: 'g',
    preparationState: null,
    grams: 100,
    origin: 'generated',
    eaten,
  };
}

/**
 * Returns the day `dayOffset` days after `MONDAY`, with five meals of two 200 kcal items each. The
 * first `eatenItemCount` of its ten items are eaten.
 */
export function createLoggedDay(dayOffset: number, eatenItemCount: number): PlanDay {
  const date = addDays(MONDAY, dayOffset);
  const meals = MEAL_TIMES.map((time, index): Meal => {
    const id = `${date}-${index}`;
    return {
      id,
      date,
      index,
      time,
      isAfterMidnight: false,
      trainingRole: null,
      skipped: false,
      removedGroups: [],
      proteinG: 40,
      carbG: 40,
      fatG: 8,
      items: [2 * index, 2 * index + 1].map((itemIndex) =>
        createItem(id, itemIndex, itemIndex < eatenItemCount),
      ),
    };
  });
  const targets = { kcal: 2000, proteinG: 200, carbG: 200, fatG: 40 };
  return { date, dayType: 'medium', ...targets, isBackfilled: false, meals, offPlanEntries: [] };
}
