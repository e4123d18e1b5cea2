import { addDays, calculateAgeYears, countDaysBetween, getWeekStartDate } from './localDate';

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween counts whole days across a daylight saving transition', () => {
  expect(countDaysBetween('2027-03-26', '2027-03-30')).toBe(4);
});

test.each(['2027-03-08', '2027-03-11', '2027-03-14'])('the week of %s starts on Monday', (date) => {
  expect(getWeekStartDate(date)).toBe('2027-03-08');
});

test.each([
  ['2027-03-07', 29],
  ['2027-03-08', 30],
])('on %s a person born on 1997-03-08 is %i', (date, expectedAgeYears) => {
  expect(calculateAgeYears('1997-03-08', date)).toBe(expectedAgeYears);
});
