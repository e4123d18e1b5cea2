import { createStapleMeal, getStaple } from '../testing/mealFixtures';
import { createMealItem } from './mealItems';
import { mealItemSchema } from './planDay';

const INPUT = { food: getStaple('almonds'), grams: 10, origin: 'added' } as const;

test('stores only the fields of mealItemSchema', () => {
  const item = createMealItem({ ...INPUT, meal: createStapleMeal({}) });

  expect(item).toEqual(mealItemSchema.parse(item));
});

test('gives each item of the same food its own id', () => {
  const meal = createStapleMeal({ almonds: 5 });
  meal.items.push(createMealItem({ ...INPUT, meal }));
  meal.items.push(createMealItem({ ...INPUT, meal }));

  expect(new Set(meal.items.map(({ id }) => id)).size).toBe(3);
});
