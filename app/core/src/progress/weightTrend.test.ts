import { addDays } from '../calendar';
import { MONDAY } from '../testing/createProfile';
import { createLinearWeightEntries, createWeightEntry } from '../testing/weightEntries';
import { calculateWeightTrend, smoothWeightEntries } from './weightTrend';

describe('calculateWeightTrend', () => {
  test('fits a least-squares line to entries in any order', () => {
    const entries = [createWeightEntry(14, 79), createWeightEntry(0, 80), createWeightEntry(7, 81)];

    expect(calculateWeightTrend(entries)).toMatchObject({
      trendWeightKg: expect.closeTo(79.5),
      weeklyLossKg: expect.closeTo(0.5),
      weeklyLossPct: 0.63,
    });
  });

  test('uses only the 28 days up to the latest entry', () => {
    const entries = [createWeightEntry(0, 99), createWeightEntry(1, 85), createWeightEntry(28, 85)];

    expect(calculateWeightTrend(entries)).toMatchObject({ entryCount: 2, weeklyLossKg: 0 });
  });

  test.each([[[]], [[0]], [[0, 6]], [[0, 28]]])('returns null for the days %j', (dayOffsets) => {
    const entries = dayOffsets.map((dayOffset) => createWeightEntry(dayOffset, 85));

    expect(calculateWeightTrend(entries)).toBeNull();
  });

  test.each([
    [20, true],
    [21, false],
  ])('for a span of %i days, isEarlyEstimate is %p', (spanDays, expected) => {
    const entries = createLinearWeightEntries(0.5, spanDays);

    expect(calculateWeightTrend(entries)?.isEarlyEstimate).toBe(expected);
  });
});

describe('smoothWeightEntries', () => {
  const noisyEntries = createLinearWeightEntries(0.7, 60).map((entry, index) => ({
    ...entry,
    weightKg: entry.weightKg + (index % 2 === 0 ? 0.5 : -0.5),
  }));

  test('removes day-to-day noise', () => {
    const errorsKg = smoothWeightEntries(noisyEntries, MONDAY).map(({ trendWeightKg }, index) =>
      Math.abs(trendWeightKg - (85 - 0.1 * index)),
    );

    expect(Math.max(...errorsKg)).toBeLessThan(0.1);
  });

  test('ends at the trend weight', () => {
    const expectedKg = Number(calculateWeightTrend(noisyEntries)?.trendWeightKg);

    expect(smoothWeightEntries(noisyEntries, MONDAY).at(-1)?.trendWeightKg).toBeCloseTo(
      expectedKg,
      6,
    );
  });

  test('returns the entries from startDate on in date order', () => {
    const entries = [createWeightEntry(9, 83), createWeightEntry(-1, 85), createWeightEntry(0, 84)];

    expect(smoothWeightEntries(entries, MONDAY).map((entry) => entry.date)).toEqual([
      MONDAY,
      addDays(MONDAY, 9),
    ]);
  });

  test('returns the weight of a single entry', () => {
    expect(smoothWeightEntries([createWeightEntry(3, 79.4)], MONDAY)).toMatchObject([
      { trendWeightKg: 79.4 },
    ]);
  });
});
