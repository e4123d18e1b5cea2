import { selectLatestStreaks, type InsightStreak, type LocalDate } from '@macrocycle/core';
import difference from 'lodash/difference';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, QueryContent, Section } from '@/components/ui';
import { useIsEntitled } from '@/queries/entitlement';
import { useInsightStreaks } from '@/queries/insights';

import { InsightCard } from './InsightCard';
import { LockedInsightsCard } from './LockedInsightsCard';
import { useInsightText } from './useInsightText';

interface LatestInsightsProps {
  /** Adds a list of the earlier insights from this date on. */
  historyStartDate?: LocalDate;
}

function EarlierInsightRow({ streak }: { streak: InsightStreak }): ReactNode {
  const { title, figureText, footnote } = useInsightText(streak);
  return <ListRow title={title} subtitle={`${figureText}\n${footnote}`} />;
}

function InsightList({
  streaks,
  historyStartDate,
}: LatestInsightsProps & { streaks: InsightStreak[] }): ReactNode {
  const { t } = useTranslation();
  if (streaks.length === 0) {
    return (
      <ListCard>
        <ListRow
          icon="bulb-outline"
          title={t('insights.pending.title')}
          subtitle={t('insights.pending.description')}
        />
      </ListCard>
    );
  }

  const latestStreaks = selectLatestStreaks(streaks);
  const earlierStreaks = historyStartDate
    ? difference(streaks, latestStreaks).filter((streak) => streak.date >= historyStartDate)
    : [];
  return (
    <>
      {latestStreaks.map((streak) => (
        <InsightCard key={streak.id} streak={streak} />
      ))}
      {earlierStreaks.length > 0 && (
        <Section title={t('insights.earlier')}>
          <ListCard>
            {earlierStreaks.map((streak) => (
              <EarlierInsightRow key={streak.id} streak={streak} />
            ))}
          </ListCard>
        </Section>
      )}
    </>
  );
}

/** The latest three insights, or the locked card without an entitlement. */
export function LatestInsights({ historyStartDate }: LatestInsightsProps): ReactNode {
  const { t } = useTranslation();
  const isEntitled = useIsEntitled();
  const streaksQuery = useInsightStreaks();
  return (
    <Section title={t('insights.title')}>
      {isEntitled ? (
        <QueryContent query={streaksQuery}>
          {(streaks) => <InsightList streaks={streaks} historyStartDate={historyStartDate} />}
        </QueryContent>
      ) : (
        <LockedInsightsCard />
      )}
    </Section>
  );
}
