import { MONDAY } from '../testing/createProfile';
import { createWeightEntry } from '../testing/weightEntries';
import { calculateWeightPeriod } from './weightPeriod';

test('the weekly rate uses entries before the period', () => {
  const period = calculateWeightPeriod(
    [createWeightEntry(-7, 85), createWeightEntry(0, 84)],
    MONDAY,
    7,
  );

  expect(period?.entries).toMatchObject([{ date: MONDAY }]);
  expect(period?.trend?.weeklyLossKg).toBeCloseTo(1);
});

test('the trend weight is the latest weight until there is a trend', () => {
  const period = calculateWeightPeriod(
    [createWeightEntry(-1, 85), createWeightEntry(0, 84)],
    MONDAY,
    7,
  );

  expect(period).toMatchObject({ trend: null, trendWeightKg: 84 });
});

test('the period ends on an entry that is dated after today', () => {
  const period = calculateWeightPeriod([createWeightEntry(1, 84)], MONDAY, 7);

  expect(period).toMatchObject({ startDate: '2027-03-03', entries: [{ date: '2027-03-09' }] });
});
