import { toInstant } from '../../calendar';
import { countRemainingMessages, incrementMessageUsage } from './messageUsage';

const BEFORE_MIDNIGHT = toInstant('2027-03-08', '23:59');
const MIDNIGHT = toInstant('2027-03-09', '00:00');

describe('countRemainingMessages', () => {
  test('returns 30 without stored usage', () => {
    expect(countRemainingMessages(null, MIDNIGHT)).toBe(30);
  });

  test.each([
    { sentCount: 3, expected: 27 },
    { sentCount: 30, expected: 0 },
    { sentCount: 31, expected: 0 },
  ])('returns $expected after $sentCount messages', ({ sentCount, expected }) => {
    const usage = { date: '2027-03-08', sentCount };

    expect(countRemainingMessages(usage, BEFORE_MIDNIGHT)).toBe(expected);
  });

  test('resets at local midnight', () => {
    expect(countRemainingMessages({ date: '2027-03-08', sentCount: 30 }, MIDNIGHT)).toBe(30);
  });
});

describe('incrementMessageUsage', () => {
  const usage = { date: '2027-03-08', sentCount: 3 };

  test('adds to the count of the same date', () => {
    expect(incrementMessageUsage(usage, BEFORE_MIDNIGHT)).toEqual({ ...usage, sentCount: 4 });
  });

  test('starts at 1 on a new date', () => {
    expect(incrementMessageUsage(usage, MIDNIGHT)).toEqual({ date: '2027-03-09', sentCount: 1 });
  });
});
