import { createProfile } from '../testing/createProfile';
import { applyGoalChange } from './goalChange';
import type { Profile } from './profile';

const BEFORE_TARGET_DATE = '2027-05-01';
const AFTER_TARGET_DATE = '2027-06-03';
const PROFILE = createProfile({
  targetDate: '2027-05-31',
  targetWeightKg: 78,
  adjustmentKcal: -150,
  dietBreakStartDates: ['2027-04-05'],
  dietResumeDates: ['2027-04-08'],
});

test.each<[string, Partial<Profile>, string]>([
  ['another goal type', { goal: 'event' }, BEFORE_TARGET_DATE],
  ['a new date on the target date', { targetDate: '2027-10-01' }, '2027-05-31'],
  ['a new date after the target date', { targetDate: '2027-10-01' }, AFTER_TARGET_DATE],
])('%s restarts the diet', (_, changes, today) => {
  expect(applyGoalChange(PROFILE, { ...PROFILE, ...changes }, today)).toMatchObject({
    ...changes,
    dietStartDate: today,
    adjustmentKcal: 0,
    dietBreakStartDates: [],
    dietResumeDates: [],
  });
});

test.each<[string, Partial<Profile>, string]>([
  ['moving a future target date', { targetDate: '2027-06-14' }, BEFORE_TARGET_DATE],
  ['changing the target weight', { targetWeightKg: 77 }, BEFORE_TARGET_DATE],
  ['another edit after the target date', { mealsPerDay: 4 }, AFTER_TARGET_DATE],
])('%s continues the diet', (_, changes, today) => {
  const nextProfile = { ...PROFILE, ...changes };

  expect(applyGoalChange(PROFILE, nextProfile, today)).toEqual(nextProfile);
});

test('the health goal clears the target date and weight', () => {
  const profile = applyGoalChange(PROFILE, { ...PROFILE, goal: 'health' }, BEFORE_TARGET_DATE);

  expect(profile).toMatchObject({ targetDate: null, targetWeightKg: null });
});

test('records the date of a changed bodyFatPct', () => {
  const profile = applyGoalChange(PROFILE, { ...PROFILE, bodyFatPct: 12 }, BEFORE_TARGET_DATE);

  expect(profile.bodyFatDate).toBe(BEFORE_TARGET_DATE);
});
