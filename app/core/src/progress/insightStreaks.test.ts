import type { Insight, InsightKind } from './insights';
import { listInsightStreaks, selectLatestStreaks } from './insightStreaks';

function createInsight(date: string, kind: InsightKind, weeklyLossKg = 0.5): Insight {
  return {
    id: `${date}-${kind}`,
    date,
    kind,
    weeklyLossKg,
    weeklyLossPct: 0.6,
    adherencePct: 90,
    isEarlyEstimate: false,
    isAtMaintenance: false,
  };
}

test('consecutive runs of one kind collapse to the figures of the last run', () => {
  const streaks = listInsightStreaks([
    createInsight('2027-03-01', 'on_track', 0.4),
    createInsight('2027-03-02', 'on_track', 0.5),
    createInsight('2027-03-08', 'on_track', 0.6),
  ]);

  expect(streaks).toMatchObject([
    { startDate: '2027-03-01', date: '2027-03-08', weeklyLossKg: 0.6 },
  ]);
});

test('two kinds that repeat together collapse separately, the rate first', () => {
  const streaks = listInsightStreaks([
    createInsight('2027-03-01', 'adherence_low'),
    createInsight('2027-03-02', 'adherence_low'),
    createInsight('2027-03-02', 'rate_slow'),
    createInsight('2027-03-03', 'adherence_low'),
    createInsight('2027-03-03', 'rate_slow'),
  ]);

  expect(streaks).toMatchObject([
    { kind: 'rate_slow', startDate: '2027-03-02', isCurrent: true },
    { kind: 'adherence_low', startDate: '2027-03-01', isCurrent: true },
  ]);
});

test('a run without the kind ends its streak', () => {
  const streaks = listInsightStreaks([
    createInsight('2027-03-01', 'on_track'),
    createInsight('2027-03-02', 'rate_fast'),
    createInsight('2027-03-03', 'on_track'),
  ]);

  expect(streaks).toMatchObject([
    { kind: 'on_track', startDate: '2027-03-03', isCurrent: true },
    { kind: 'rate_fast', startDate: '2027-03-02', isCurrent: false },
    { kind: 'on_track', startDate: '2027-03-01', isCurrent: false },
  ]);
});

test('the latest streaks are three of different kinds', () => {
  const streaks = listInsightStreaks([
    createInsight('2027-03-01', 'adherence_low'),
    createInsight('2027-03-02', 'rate_fast'),
    createInsight('2027-03-03', 'on_track'),
    createInsight('2027-03-04', 'rate_slow'),
    createInsight('2027-03-05', 'on_track'),
  ]);

  expect(selectLatestStreaks(streaks).map((streak) => streak.id)).toEqual([
    '2027-03-05-on_track',
    '2027-03-04-rate_slow',
    '2027-03-02-rate_fast',
  ]);
});

test('a change to maintenance starts a new streak', () => {
  const streaks = listInsightStreaks([
    createInsight('2027-03-01', 'on_track'),
    { ...createInsight('2027-03-02', 'on_track'), isAtMaintenance: true },
  ]);

  expect(streaks.map(({ startDate }) => startDate)).toEqual(['2027-03-02', '2027-03-01']);
});
