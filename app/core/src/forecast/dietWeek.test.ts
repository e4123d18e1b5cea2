import { addDays } from '../calendar';
import { createProfile, MONDAY } from '../testing/createProfile';
import { getDietWeek } from './dietWeek';

test.each([
  [0, 1, 84],
  [6, 1, 78],
  [7, 2, 77],
  [84, 12, 0],
  [85, 12, -1],
])(
  'day %i of a 12-week diet is in week %i with %i days left',
  (dayOffset, weekNumber, daysLeft) => {
    expect(getDietWeek(createProfile(), addDays(MONDAY, dayOffset))).toEqual({
      weekNumber,
      weekCount: 12,
      daysLeft,
    });
  },
);

test('the health goal counts weeks without an end', () => {
  const profile = createProfile({ goal: 'health', targetDate: null });

  expect(getDietWeek(profile, addDays(MONDAY, 140))).toEqual({
    weekNumber: 21,
    weekCount: null,
    daysLeft: null,
  });
});
