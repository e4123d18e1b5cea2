import { createWeightEntry } from '../testing/weightEntries';
import { listWeightWeeks } from './weightWeeks';

const ENTRIES = [createWeightEntry(0, 86), createWeightEntry(6, 84), createWeightEntry(7, 84.5)];

test('averages each week from Monday to Sunday, the latest first', () => {
  expect(listWeightWeeks(ENTRIES)).toMatchObject([
    { startDate: '2027-03-15', averageWeightKg: 84.5, entries: [{ date: '2027-03-15' }] },
    {
      startDate: '2027-03-08',
      averageWeightKg: 85,
      entries: [{ date: '2027-03-14' }, { date: '2027-03-08' }],
    },
  ]);
});

test('compares each entry with the previous one, across weeks', () => {
  const entries = listWeightWeeks(ENTRIES).flatMap((week) => week.entries);

  expect(entries.map((entry) => entry.lossKg)).toEqual([-0.5, 2, null]);
});
