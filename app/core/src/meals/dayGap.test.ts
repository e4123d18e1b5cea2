import { createChickenDay, updateMealAt } from '../testing/mealFixtures';
import { calculateEatenGap, projectDay } from './dayGap';
import { setMealSkipped } from './mealSchedule';

test('all calories are left before the first meal', () => {
  expect(calculateEatenGap(createChickenDay())).toMatchObject({
    gapKcal: 2496,
    kcalStatus: 'short',
  });
});

test.each([
  [2496, 'onTarget'],
  [2400, 'over'],
])('a completed day of about 2,580 kcal against %d kcal is %s', (kcal, expectedStatus) => {
  const completedDay = { ...createChickenDay({ eatenMealCount: 5 }), kcal };

  expect(calculateEatenGap(completedDay).kcalStatus).toBe(expectedStatus);
});

test('the kcal tolerance does not apply while a meal is pending', () => {
  const day = { ...createChickenDay({ eatenMealCount: 4 }), kcal: 2100 };

  expect(calculateEatenGap(day).kcalStatus).toBe('short');
});

test('the projection omits a skipped meal', () => {
  const day = updateMealAt(createChickenDay(), 2, (meal) => setMealSkipped(meal, true));

  expect(projectDay(createChickenDay()).kcalStatus).toBe('onTarget');
  expect(projectDay(day).kcalStatus).toBe('short');
});
