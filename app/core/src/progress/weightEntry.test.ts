import { createProfile, MONDAY } from '../testing/createProfile';
import { createWeightEntry } from '../testing/weightEntries';
import { getCurrentWeightKg, isWeightOutdated, weightEntrySchema } from './weightEntry';

test('the current weight is startWeightKg until there is an entry', () => {
  expect(getCurrentWeightKg(createProfile(), [])).toBe(85);
});

test('the current weight is that of the latest date, whatever the order', () => {
  const entries = [createWeightEntry(9, 83), createWeightEntry(2, 84)];

  expect(getCurrentWeightKg(createProfile(), entries)).toBe(83);
});

test('the schema rejects 20 kg', () => {
  expect(weightEntrySchema.safeParse(createWeightEntry(0, 20)).success).toBe(false);
});

describe('isWeightOutdated', () => {
  const mondayEntries = [createWeightEntry(7, 84)];

  test('is false until the end of the week after the latest entry', () => {
    expect(isWeightOutdated(createProfile(), mondayEntries, '2027-03-28')).toBe(false);
  });

  test('is true after a calendar week without an entry', () => {
    expect(isWeightOutdated(createProfile(), mondayEntries, '2027-03-29')).toBe(true);
  });

  test('is false after onboarding, even if the only entry is older', () => {
    expect(isWeightOutdated(createProfile(), [createWeightEntry(-30, 87)], MONDAY)).toBe(false);
  });
});
