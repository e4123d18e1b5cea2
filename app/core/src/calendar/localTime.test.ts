import { addMinutes, countMinutesBetween } from './localTime';

test.each([
  ['23:45', 30, '00:15'],
  ['00:15', -30, '23:45'],
])('addMinutes(%s, %i) wraps to %s', (time, minuteCount, expectedTime) => {
  expect(addMinutes(time, minuteCount)).toBe(expectedTime);
});

test('countMinutesBetween spans midnight', () => {
  expect(countMinutesBetween('15:00', '07:00')).toBe(960);
});
