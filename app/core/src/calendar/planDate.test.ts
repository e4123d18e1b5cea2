import { toInstant } from './localTime';
import { getPlanDate } from './planDate';

const NIGHT_SHIFT = { wakeTime: '15:00', sleepTime: '07:00' };

test.each(['22:00', '00:00'])('advances at midnight when sleepTime is %s', (sleepTime) => {
  const now = toInstant('2027-03-09', '00:00');

  expect(getPlanDate(now, { wakeTime: '06:00', sleepTime })).toBe('2027-03-09');
});

test('keeps the date of the wake time until midway through sleep', () => {
  expect(getPlanDate(toInstant('2027-03-09', '10:59'), NIGHT_SHIFT)).toBe('2027-03-08');
});

test('advances midway through sleep for a user who is awake at midnight', () => {
  expect(getPlanDate(toInstant('2027-03-09', '11:00'), NIGHT_SHIFT)).toBe('2027-03-09');
});
