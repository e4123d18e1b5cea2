import { toInstant } from '../calendar';
import { generateWeekPlan } from '../plan';
import { createProfile, MONDAY } from '../testing/createProfile';
import {
  calculateCalorieBalance,
  findNextMeal,
  isDayTracked,
  markItemsEaten,
  sumEatenNutrients,
} from '.';

const ALL_MEAL_INDEXES = [0, 1, 2, 3, 4];

/** Returns a day with meals at 06:30, 10:00, 13:30, 17:00 and 20:30. */
function createDay(eatenMealIndexes: number[] = []) {
  const [day] = generateWeekPlan({ profile: createProfile(), weightKg: 85, weekStartDate: MONDAY });
  const meals = day.meals.map((meal) =>
    markItemsEaten(
      meal,
      meal.items.map(({ id }) => id),
      eatenMealIndexes.includes(meal.index),
    ),
  );
  return { ...day, meals };
}

describe('findNextMeal', () => {
  test.each([
    ['06:29', 'upcoming'],
    ['06:45', 'due'],
    ['06:46', 'overdue'],
  ])('at %s the 06:30 meal is %s', (time, expectedStatus) => {
    expect(findNextMeal(createDay(), toInstant(MONDAY, time))?.status).toBe(expectedStatus);
  });

  test('moves past missed meals once a later one is nearer', () => {
    const nextMeal = findNextMeal(createDay(), toInstant(MONDAY, '13:05'));

    expect(nextMeal).toMatchObject({ meal: { time: '13:30' }, earlierPendingCount: 2 });
  });

  test('prefers a meal after the last eaten one to a nearer missed one', () => {
    expect(findNextMeal(createDay([2]), toInstant(MONDAY, '13:05'))?.meal.time).toBe('17:00');
  });

  test('returns a missed meal when no later one is pending', () => {
    expect(findNextMeal(createDay([1, 2, 3, 4]), toInstant(MONDAY, '21:00'))?.meal.time).toBe(
      '06:30',
    );
  });

  test('returns null when every meal is eaten', () => {
    expect(findNextMeal(createDay(ALL_MEAL_INDEXES), toInstant(MONDAY, '21:00'))).toBeNull();
  });
});

describe('calculateCalorieBalance', () => {
  test.each([
    [0.94, 'under'],
    [0.96, 'onTarget'],
    [1.04, 'onTarget'],
    [1.06, 'over'],
  ])('a completed day at %f of its target is %s', (eatenShare, expectedStatus) => {
    const day = createDay(ALL_MEAL_INDEXES);
    const kcal = Math.round(sumEatenNutrients(day).kcal / eatenShare);

    expect(calculateCalorieBalance({ ...day, kcal }).status).toBe(expectedStatus);
  });

  test('a day with a pending meal is not on target', () => {
    const day = createDay([0, 1, 2, 3]);
    const kcal = Math.round(sumEatenNutrients(day).kcal) + 10;

    expect(calculateCalorieBalance({ ...day, kcal })).toMatchObject({
      status: 'under',
      gapKcal: 10,
    });
  });
});

describe('isDayTracked', () => {
  test('excludes a backfilled day', () => {
    expect(isDayTracked({ ...createDay(), isBackfilled: true })).toBe(false);
  });

  test('includes a backfilled day with an eaten item', () => {
    expect(isDayTracked({ ...createDay([0]), isBackfilled: true })).toBe(true);
  });
});
