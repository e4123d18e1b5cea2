import { createChickenDay, updateMealAt } from '../testing/mealFixtures';
import { projectDay } from './dayGap';
import { setMealSkipped } from './mealSchedule';

test('the projection omits a skipped meal', () => {
  const day = updateMealAt(createChickenDay(), 2, (meal) => setMealSkipped(meal, true));

  expect(projectDay(createChickenDay()).kcalStatus).toBe('onTarget');
  expect(projectDay(day).kcalStatus).toBe('short');
});
