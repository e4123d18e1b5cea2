import { listInsightStreaks, type InsightStreak } from '@macrocycle/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { readLatestInsights } from '@/db/insights';

import { useDatabaseQuery } from './database';

export function useInsightStreaks(): UseQueryResult<InsightStreak[]> {
  return useDatabaseQuery({
    key: ['latestInsights'],
    read: ({ connection }) => readLatestInsights(connection),
    select: listInsightStreaks,
  });
}
