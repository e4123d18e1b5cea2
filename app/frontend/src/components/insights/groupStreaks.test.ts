import { listInsightStreaks, type Insight } from '@macrocycle/core';

import { groupStreaks } from './groupStreaks';

function createInsight(date: string, kind: Insight['kind']): Insight {
  return {
    id: `${date}-${kind}`,
    date,
    kind,
    weeklyLossKg: 0.5,
    weeklyLossPct: 0.6,
    adherencePct: 100,
    isEarlyEstimate: false,
    isAtMaintenance: false,
  };
}

const STREAKS = listInsightStreaks([
  createInsight('2027-03-15', 'rate_fast'),
  createInsight('2027-04-26', 'rate_slow'),
  createInsight('2027-05-03', 'on_track'),
]);
const OPTIONS = { dietStartDate: '2027-03-08', today: '2027-05-04' };

test('only the latest run is current', () => {
  expect(groupStreaks(STREAKS, OPTIONS).currentStreaks).toMatchObject([{ kind: 'on_track' }]);
});

test('no insight of the previous goal is current', () => {
  const { currentStreaks } = groupStreaks(STREAKS, { ...OPTIONS, dietStartDate: OPTIONS.today });

  expect(currentStreaks).toEqual([]);
});

test('without historyStartDate, omits a streak that ended over 14 days ago', () => {
  expect(groupStreaks(STREAKS, OPTIONS).earlierStreaks).toMatchObject([{ kind: 'rate_slow' }]);
});

test('lists every ended streak from historyStartDate on', () => {
  const { earlierStreaks } = groupStreaks(STREAKS, { ...OPTIONS, historyStartDate: '2027-03-15' });

  expect(earlierStreaks).toMatchObject([{ kind: 'rate_slow' }, { kind: 'rate_fast' }]);
});
