import { createStapleMeal, getStaple } from '../testing/mealFixtures';
import { createMealItem } from './mealItems';
import { planDaySchema } from './planDay';

const INPUT = { food: getStaple('almonds'), grams: 10, origin: 'added' } as const;

test('stores only the fields of a meal item', () => {
  const itemSchema = planDaySchema.shape.meals.element.shape.items.element;

  const item = createMealItem({ ...INPUT, meal: createStapleMeal({}) });

  expect(item).toEqual(itemSchema.parse(item));
});

test('gives each item of the same food its own id', () => {
  const meal = createStapleMeal({ almonds: 5 });
  meal.items.push(createMealItem({ ...INPUT, meal }));
  meal.items.push(createMealItem({ ...INPUT, meal }));

  expect(new Set(meal.items.map(({ id }) => id)).size).toBe(3);
});
