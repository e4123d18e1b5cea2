import { createProfile } from '../testing/createProfile';
import { createWeightEntry } from '../testing/weightEntries';
import { getCurrentWeightKg, weightEntrySchema } from './weightEntry';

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
