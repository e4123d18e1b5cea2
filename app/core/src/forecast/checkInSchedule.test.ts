import { addDays } from '../calendar';
import type { ProfileInput } from '../profile';
import { createProfile, MONDAY } from '../testing/createProfile';
import { getNextCheckInDate, isCheckInDue } from './checkInSchedule';
import type { ForecastInput } from './forecast';

/** Days are offsets from the start of an 84-day diet. */
function createInput(
  day: number,
  answeredDays: number[] = [],
  overrides: Partial<ProfileInput> = {},
): ForecastInput {
  return {
    profile: createProfile(overrides),
    weightEntries: [],
    today: addDays(MONDAY, day),
    checkIns: answeredDays.map((answeredDay) => ({
      date: addDays(MONDAY, answeredDay),
      outcome: 'onPace',
      stepKcal: 0,
      accepted: false,
    })),
  };
}

test.each([
  ['21 days after the start', createInput(21)],
  ['later in the week if unanswered', createInput(25)],
  ['a week after the previous one', createInput(28, [21])],
  ['a week before the target date', createInput(77)],
  ['indefinitely on the health goal', createInput(700, [], { goal: 'health', targetDate: null })],
])('a check-in is due %s', (_, input) => {
  expect(isCheckInDue(input)).toBe(true);
});

test.each([
  ['20 days after the start', createInput(20)],
  ['in a week that has an answer', createInput(27, [21])],
  ['3 days after a late answer', createInput(30, [27])],
  ['6 days before the target date', createInput(78)],
  ['during a diet break', createInput(21, [], { dietBreakStartDates: [addDays(MONDAY, 21)] })],
  ['for a user under 18', createInput(21, [], { birthDate: '2010-01-15' })],
])('no check-in is due %s', (_, input) => {
  expect(isCheckInDue(input)).toBe(false);
});

test('the next check-in keeps the weekly schedule after an answer two days late', () => {
  expect(getNextCheckInDate(createInput(23, [23]))).toBe(addDays(MONDAY, 28));
});

test('the next check-in is 3 days after a diet break', () => {
  const input = createInput(21, [], { dietBreakStartDates: [addDays(MONDAY, 21)] });

  expect(getNextCheckInDate(input)).toBe(addDays(MONDAY, 31));
});

test('there is no next check-in after the last one', () => {
  expect(getNextCheckInDate(createInput(77, [77]))).toBeNull();
});
