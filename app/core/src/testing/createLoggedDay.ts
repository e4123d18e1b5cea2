import { addDays } from '../calendar';
import type { PlanDay } from '../plan/planDay';
import { MONDAY } from './createProfile';
import { CHICKEN_ID, createStapleMeal, RICE_ID } from './mealFixtures';

const MEAL_TIMES = ['06:30', '10:00', '13:30', '17:00', '20:30'];
const ITEM_NUTRIENTS = { kcal: 200, protein: 20, carb: 20, fat: 4 };
const DAY_TARGETS = { kcal: 2000, proteinG: 200, carbG: 200, fatG: 40 };

/**
 * Returns the day `dayOffset` days after `MONDAY`, with five meals of two 200 kcal items each. The
 * first `eatenItemCount` of its ten items are eaten.
 */
export function createLoggedDay(dayOffset: number, eatenItemCount: number): PlanDay {
  const date = addDays(MONDAY, dayOffset);
  const meals = MEAL_TIMES.map((time, index) => {
    const meal = createStapleMeal({ [CHICKEN_ID]: 100, [RICE_ID]: 100 }, { date, index, time });
    const items = meal.items.map((item, itemIndex) => ({
      ...item,
      per100g: ITEM_NUTRIENTS,
      eaten: index * meal.items.length + itemIndex < eatenItemCount,
    }));
    return { ...meal, items };
  });
  return {
    date,
    dayType: 'medium',
    ...DAY_TARGETS,
    isBackfilled: false,
    meals,
    offPlanEntries: [],
  };
}
