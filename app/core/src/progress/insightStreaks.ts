import orderBy from 'lodash/orderBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import type { LocalDate } from '../calendar';
import { insightSchema, type Insight } from './insights';

const KIND_ORDER = insightSchema.shape.kind.options;
const LATEST_STREAK_COUNT = 3;

/** One kind of insight in consecutive runs, with the date and the figures of the last run. */
export interface InsightStreak extends Insight {
  startDate: LocalDate;
  /** Whether the latest run is part of the streak. */
  isCurrent: boolean;
}

/** Collapses the repeats in `insights`, which can be in any order. The latest streak is first. */
export function listInsightStreaks(insights: readonly Insight[]): InsightStreak[] {
  const latestFirst = orderBy(
    insights,
    [({ date }) => date, ({ kind }) => KIND_ORDER.indexOf(kind)],
    ['desc', 'asc'],
  );
  const runDates = uniq(latestFirst.map(({ date }) => date));

  const streaks: InsightStreak[] = [];
  for (const insight of latestFirst) {
    const runIndex = runDates.indexOf(insight.date);
    const nextRunDate = runDates[runIndex - 1];
    const streak = streaks.find(
      ({ kind, isAtMaintenance, startDate }) =>
        kind === insight.kind &&
        isAtMaintenance === insight.isAtMaintenance &&
        startDate === nextRunDate,
    );
    if (streak) streak.startDate = insight.date;
    else streaks.push({ ...insight, startDate: insight.date, isCurrent: runIndex === 0 });
  }
  return streaks;
}

/**
 * Returns the first three of `streaks` that differ in kind. A figure near a threshold alternates
 * between two kinds, which would otherwise repeat.
 */
export function selectLatestStreaks(streaks: readonly InsightStreak[]): InsightStreak[] {
  return uniqBy(streaks, (streak) => streak.kind).slice(0, LATEST_STREAK_COUNT);
}
