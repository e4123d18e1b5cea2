import type { PlanDay } from '../plan';
import { createProfile, MONDAY } from '../testing/createProfile';
import { createChickenDay } from '../testing/mealFixtures';
import { moveMeal, type MoveMealResult } from './mealSchedule';

const profile = createProfile();

function moveMealAt(index: number, time: string, day = createChickenDay()): MoveMealResult {
  return moveMeal(day, `${MONDAY}-${index}`, time, profile);
}

function getMovedDay(result: MoveMealResult): PlanDay {
  if (result.status !== 'moved') throw new Error(`status is ${result.status}, expected moved`);
  return result.day;
}

/** Returns the meal times, with a `+` after those that fall after midnight. */
function formatTimes(result: MoveMealResult): string {
  const { meals } = getMovedDay(result);
  return meals.map(({ time, isAfterMidnight }) => time + (isAfterMidnight ? '+' : '')).join(' ');
}

test.each([
  ['changes only the moved meal', 2, '15:00', '06:30 10:00 15:00 17:00 20:30'],
  ['shifts the later meals that it crosses', 2, '20:00', '06:30 10:00 20:00 21:00 22:00'],
  ['shifts the earlier meals that it crosses', 2, '09:00', '06:30 08:00 09:00 17:00 20:30'],
  ['shifts a meal that has the same time', 2, '17:00', '06:30 10:00 17:00 18:00 20:30'],
  ['shifts a meal past midnight', 3, '23:30', '06:30 10:00 13:30 23:30 00:30+'],
  ['reads 00:30 as after midnight', 4, '00:30', '06:30 10:00 13:30 17:00 00:30+'],
  ['reads 04:30 as the same morning', 0, '04:30', '04:30 10:00 13:30 17:00 20:30'],
])('%s', (_, index, time, expectedTimes) => {
  expect(formatTimes(moveMealAt(index, time))).toBe(expectedTimes);
});

test('clears isAfterMidnight when a meal moves back before midnight', () => {
  const lateDay = getMovedDay(moveMealAt(4, '00:30'));

  expect(formatTimes(moveMealAt(4, '21:00', lateDay))).toBe('06:30 10:00 13:30 17:00 21:00');
});

test('reads a morning time as after midnight on a night shift', () => {
  const nightShift = { wakeTime: '15:00', sleepTime: '07:00' };

  const { meals } = getMovedDay(moveMeal(createChickenDay(), `${MONDAY}-4`, '08:00', nightShift));

  expect(meals[4]?.isAfterMidnight).toBe(true);
});

test('rejects a move across an eaten meal', () => {
  expect(moveMealAt(2, '09:00', createChickenDay({ eatenMealCount: 2 }))).toMatchObject({
    status: 'crossesEatenMeal',
    blockingMeal: { index: 1 },
  });
});

test('rejects a move that shifts a meal past the midpoint of sleep', () => {
  expect(moveMealAt(3, '01:30')).toMatchObject({
    status: 'shiftsMealOutOfDay',
    blockingMeal: { index: 4 },
  });
});
