import uniq from 'lodash/uniq';

import { addDays, listDates } from '../calendar';
import { MONDAY } from '../testing/createProfile';
import {
  CHICKEN_ID,
  createChickenDay,
  createStapleMeal,
  getItemByFoodId,
  getStaple,
  updateMealAt,
} from '../testing/mealFixtures';
import { addItem } from './editItems';
import { calculateMealGap } from './mealGap';
import { setMealSkipped } from './mealSchedule';
import { copyMealToDays, swapAcrossWeek, switchStateAcrossDays } from './multiDayEdits';

const TUESDAY = addDays(MONDAY, 1);
const SATURDAY = addDays(MONDAY, 5);

describe('swapAcrossWeek', () => {
  const cod = getStaple('cod-cooked');
  const swap = { replacedFoodId: CHICKEN_ID, food: cod, weekDate: MONDAY, today: MONDAY };

  test('gives each meal its own grams', () => {
    const meals = swapAcrossWeek([createChickenDay()], swap);

    expect(meals.map((meal) => getItemByFoodId(meal, cod.id).grams)).toEqual([
      125, 125, 120, 125, 125,
    ]);
  });

  test('changes neither past days nor the next week', () => {
    const days = listDates(MONDAY, 9).map((date) => createChickenDay({ date }));

    const meals = swapAcrossWeek(days, { ...swap, today: SATURDAY });

    expect(uniq(meals.map(({ date }) => date))).toEqual(listDates(SATURDAY, 2));
  });

  test('changes neither eaten items nor skipped meals', () => {
    const day = updateMealAt(createChickenDay({ eatenMealCount: 2 }), 4, (meal) =>
      setMealSkipped(meal, true),
    );

    expect(swapAcrossWeek([day], swap).map(({ index }) => index)).toEqual([2, 3]);
  });

  test('matches the replaced food in its other state', () => {
    const rawSwap = { ...swap, replacedFoodId: 'chicken-breast-raw' };

    expect(swapAcrossWeek([createChickenDay()], rawSwap)).toHaveLength(5);
  });
});

describe('copyMealToDays', () => {
  const source = addItem(
    createStapleMeal({ 'cod-cooked': 140, 'potato-cooked': 150, 'olive-oil': 10 }),
    getStaple('broccoli'),
    100,
  );

  test('replaces the meal of the same index with foods marked as chosen by the user', () => {
    const [meal] = copyMealToDays(source, [createChickenDay({ date: TUESDAY })]);

    expect(meal?.items).toMatchObject([
      { foodId: 'cod-cooked', origin: 'swapped', mealId: `${TUESDAY}-2` },
      { foodId: 'potato-cooked', origin: 'swapped' },
      { foodId: 'olive-oil', origin: 'swapped' },
      { foodId: 'broccoli', origin: 'added' },
    ]);
  });

  test('fits the grams to the targets of the destination', () => {
    const meals = copyMealToDays(source, [createChickenDay({ date: TUESDAY })]);

    expect(meals.map((meal) => calculateMealGap(meal).isOnTarget)).toEqual([true]);
  });

  test('replaces neither the source nor an eaten meal', () => {
    const days = [createChickenDay(), createChickenDay({ date: TUESDAY, eatenMealCount: 3 })];

    expect(copyMealToDays(source, days)).toEqual([]);
  });
});

test('switchStateAcrossDays converts only the uneaten items', () => {
  const meals = switchStateAcrossDays(
    [createChickenDay({ eatenMealCount: 2 })],
    'chicken-breast-raw',
  );

  expect(meals.map((meal) => getItemByFoodId(meal, 'chicken-breast-raw').grams)).toEqual([
    124, 131, 131,
  ]);
});
