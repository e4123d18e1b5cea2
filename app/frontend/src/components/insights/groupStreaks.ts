import { addDays, selectLatestStreaks, type InsightStreak, type LocalDate } from '@macrocycle/core';
import partition from 'lodash/partition';

/** Three weekly weigh-ins span this many days. */
const MAX_RECENT_AGE_DAYS = 14;

interface GroupOptions {
  dietStartDate: LocalDate;
  today: LocalDate;
  /** If omitted, `earlierStreaks` has only the recent ones among the latest three streaks. */
  historyStartDate?: LocalDate;
}

interface StreakGroups {
  /** The streaks of the current goal's latest run, whose advice still applies. */
  currentStreaks: InsightStreak[];
  earlierStreaks: InsightStreak[];
}

export function groupStreaks(
  streaks: readonly InsightStreak[],
  { dietStartDate, today, historyStartDate }: GroupOptions,
): StreakGroups {
  const [currentStreaks, endedStreaks] = partition(
    historyStartDate ? streaks : selectLatestStreaks(streaks),
    (streak) => streak.isCurrent && streak.date >= dietStartDate,
  );
  const minDate = historyStartDate ?? addDays(today, -MAX_RECENT_AGE_DAYS);
  return { currentStreaks, earlierStreaks: endedStreaks.filter(({ date }) => date >= minDate) };
}
