import { addDays } from '../calendar';
import { createProfile, MONDAY } from '../testing/createProfile';
import { createWeightEntry } from '../testing/weightEntries';
import { calculateGoalResult } from './goalResult';

/** The target date is day 84. */
const HISTORY = {
  profile: createProfile({ targetWeightKg: 78 }),
  weightEntries: [
    createWeightEntry(10, 84),
    createWeightEntry(83, 78.5),
    createWeightEntry(85, 81),
  ],
  today: addDays(MONDAY, 90),
};

test('prefers the weigh-in before the target date to an equally near one after it', () => {
  expect(calculateGoalResult(HISTORY)).toEqual({
    startWeightKg: 85,
    finalWeightKg: 78.5,
    lossKg: 6.5,
    aboveTargetKg: 0.5,
  });
});

test('starts a later goal at the weight on its first day', () => {
  const profile = createProfile({ dietStartDate: addDays(MONDAY, 14) });

  expect(calculateGoalResult({ ...HISTORY, profile })?.startWeightKg).toBe(84);
});

test.each([
  ['before the target date', { today: addDays(MONDAY, 83) }],
  ['without a weigh-in within a week of it', { weightEntries: [createWeightEntry(76, 79)] }],
])('returns null %s', (_, overrides) => {
  expect(calculateGoalResult({ ...HISTORY, ...overrides })).toBeNull();
});
