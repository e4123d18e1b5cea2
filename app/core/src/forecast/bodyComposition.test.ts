import { createProfile } from '../testing/createProfile';
import { createWeightEntry } from '../testing/weightEntries';
import { estimateBodyComposition } from './bodyComposition';

const ENTRY = createWeightEntry(30, 80);
const INPUT = { profile: createProfile({ bodyFatPct: 20 }), weightEntries: [ENTRY], weightKg: 80 };

test('keeps the lean mass of the start weight', () => {
  expect(estimateBodyComposition(INPUT)).toEqual({
    leanMassKg: 68,
    bodyFatPct: expect.closeTo(15),
  });
});

test('uses the weight on the date of a later measurement', () => {
  const profile = createProfile({ bodyFatPct: 10, bodyFatDate: ENTRY.date });

  expect(estimateBodyComposition({ ...INPUT, profile })?.leanMassKg).toBe(72);
});

test('never estimates less than 4% for a man', () => {
  expect(estimateBodyComposition({ ...INPUT, weightKg: 65 })?.bodyFatPct).toBe(4);
});

test('returns null without bodyFatPct', () => {
  expect(estimateBodyComposition({ ...INPUT, profile: createProfile() })).toBeNull();
});
