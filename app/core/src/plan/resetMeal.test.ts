import { addItem, removeItem, setItemPortion, swapItem } from '../meals/editItems';
import { createProfile } from '../testing/createProfile';
import {
  CHICKEN_ID,
  createStapleMeal,
  getItemByFoodId,
  getStaple,
  markEaten,
} from '../testing/mealFixtures';
import {
  createGeneratedWeek,
  getDayAt,
  getMealAt,
  listFoodIds,
  storeMeal,
} from '../testing/planFixtures';
import { generateAlternativeMeal } from './alternativeMeal';
import type { Meal, MealItem } from './planDay';
import { resetMeal } from './resetMeal';

const PROFILE = createProfile();
const WEEK = createGeneratedWeek();
const DAY = getDayAt(WEEK, 0);
const VENISON = getStaple('venison-cooked');

function resetMondayMeal(meal: Meal): Meal {
  const day = getDayAt(storeMeal(WEEK, meal), 0);
  return resetMeal({ profile: PROFILE, weightKg: 85, day, mealId: meal.id });
}

function getProteinItem(meal: Meal): MealItem {
  const item = meal.items.find(({ group }) => group === 'protein');
  if (!item) throw new RangeError(`meal ${meal.id} has no protein item`);
  return item;
}

function swapToVenison(meal: Meal): Meal {
  return swapItem(meal, getProteinItem(meal).id, VENISON);
}

test.each<[string, (meal: Meal) => Meal]>([
  ['a swap', swapToVenison],
  ['an addition', (meal) => addItem(meal, VENISON, 50)],
  ['a removal', (meal) => removeItem(meal, getProteinItem(meal).id)],
  ['adjusted grams', (meal) => setItemPortion(meal, { ...getProteinItem(meal), grams: 1 })],
])('restores the generated meal after %s', (_, editMeal) => {
  expect(DAY.meals.map(editMeal).map(resetMondayMeal)).toEqual(DAY.meals);
});

test('restores the generated meal after an alternative', () => {
  const alternatives = DAY.meals.flatMap(
    ({ id }) => generateAlternativeMeal({ profile: PROFILE, day: DAY, mealId: id }) ?? [],
  );

  expect(alternatives.map(resetMondayMeal)).toEqual(DAY.meals);
});

test('keeps the stored foods beside a swap, even if a new week would differ', () => {
  const meal = createStapleMeal({ [CHICKEN_ID]: 100, 'rice-noodles-cooked': 385, cashews: 5 });

  expect(listFoodIds(resetMondayMeal(swapToVenison(meal)).items)).toEqual(listFoodIds(meal.items));
});

test('keeps a swapped item that is eaten', () => {
  const meal = markEaten(swapToVenison(getMealAt(WEEK, 0, 2)), VENISON.id);

  const proteinItems = resetMondayMeal(meal).items.filter(({ group }) => group === 'protein');

  expect(proteinItems).toEqual([getItemByFoodId(meal, VENISON.id)]);
});
