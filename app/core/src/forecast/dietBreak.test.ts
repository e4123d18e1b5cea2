import { addDays } from '../calendar';
import { listDietBreaks } from '../targets';
import { createProfile, MONDAY } from '../testing/createProfile';
import { canStartDietBreak, endDietBreak, startDietBreak } from './dietBreak';

const THURSDAY = addDays(MONDAY, 3);
const PROFILE_ON_BREAK = startDietBreak(createProfile(), MONDAY);

test('a break lasts 7 days', () => {
  expect(listDietBreaks(PROFILE_ON_BREAK)).toEqual([
    { startDate: MONDAY, resumeDate: addDays(MONDAY, 7) },
  ]);
});

test('starting a break during a break changes nothing', () => {
  expect(startDietBreak(PROFILE_ON_BREAK, THURSDAY)).toEqual(PROFILE_ON_BREAK);
});

test('ending a break early keeps the days already taken', () => {
  expect(listDietBreaks(endDietBreak(PROFILE_ON_BREAK, THURSDAY))).toEqual([
    { startDate: MONDAY, resumeDate: THURSDAY },
  ]);
});

test('ending a break on its first day removes it', () => {
  expect(endDietBreak(PROFILE_ON_BREAK, MONDAY)).toEqual(createProfile());
});

test('a break that starts on the day another was ended lasts 7 days', () => {
  const profile = startDietBreak(endDietBreak(PROFILE_ON_BREAK, THURSDAY), THURSDAY);

  expect(listDietBreaks(profile).at(-1)?.resumeDate).toBe(addDays(THURSDAY, 7));
});

test.each([
  ['in a deficit', true, createProfile()],
  ['during a break', false, PROFILE_ON_BREAK],
  ['after the target date', false, createProfile({ targetDate: MONDAY })],
])('%s, canStartDietBreak is %p', (_, expected, profile) => {
  expect(canStartDietBreak({ profile, weightKg: 85, date: THURSDAY })).toBe(expected);
});
