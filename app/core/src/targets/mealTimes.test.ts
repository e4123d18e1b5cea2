import fc from 'fast-check';

import { countMinutesBetween } from '../calendar';
import { profileArbitrary } from '../testing/profileArbitrary';
import { calculateMealTimes, suggestMealCount, type MealSchedule } from './mealTimes';

const DAY_SHIFT = { wakeTime: '06:00', sleepTime: '22:00', mealsPerDay: 5 };

function listMinutesAfterWaking(schedule: MealSchedule) {
  return calculateMealTimes(schedule).map((time) => countMinutesBetween(schedule.wakeTime, time));
}

test('spreads meals from 30 minutes after waking to 90 minutes before sleep', () => {
  expect(calculateMealTimes(DAY_SHIFT)).toEqual(['06:30', '10:00', '13:30', '17:00', '20:30']);
});

test('continues past midnight on a night shift', () => {
  const mealTimes = calculateMealTimes({ wakeTime: '15:00', sleepTime: '07:00', mealsPerDay: 5 });

  expect(mealTimes).toEqual(['15:30', '19:00', '22:30', '02:00', '05:30']);
});

test('clamps gaps to 4 hours', () => {
  expect(calculateMealTimes({ ...DAY_SHIFT, mealsPerDay: 3 })).toEqual(['06:30', '10:30', '14:30']);
});

test('reduces the meal count when 2-hour gaps do not fit', () => {
  const mealTimes = calculateMealTimes({ wakeTime: '08:00', sleepTime: '16:00', mealsPerDay: 7 });

  expect(mealTimes).toEqual(['08:30', '10:30', '12:30', '14:30']);
});

test('rounds each offset from the first meal down to 5 minutes', () => {
  const mealTimes = calculateMealTimes({ ...DAY_SHIFT, wakeTime: '06:02' });

  expect(mealTimes).toEqual(['06:32', '09:57', '13:27', '16:57', '20:27']);
});

test('keeps every gap between 2 and 4 hours for every valid profile', () => {
  fc.assert(
    fc.property(profileArbitrary, (profile) => {
      const offsets = listMinutesAfterWaking(profile);
      const gaps = offsets.slice(1).map((offset, index) => offset - Number(offsets[index]));

      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(120);
      expect(Math.max(...gaps)).toBeLessThanOrEqual(240);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('ends at least 90 minutes before sleep for every valid profile', () => {
  fc.assert(
    fc.property(profileArbitrary, (profile) => {
      const awakeMinutes = countMinutesBetween(profile.wakeTime, profile.sleepTime);

      expect(Math.max(...listMinutesAfterWaking(profile))).toBeLessThanOrEqual(awakeMinutes - 90);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['18:30', null],
  ['18:35', 4],
  ['22:00', 4],
  ['23:00', 5],
])('for three meals that end at 14:30 and sleep at %s, suggests %p', (sleepTime, expected) => {
  expect(suggestMealCount({ wakeTime: '06:00', sleepTime, mealsPerDay: 3 })).toBe(expected);
});
