import type { InsightStreak, LocalDate } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, QueryContent, Section } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useIsEntitled } from '@/queries/entitlement';
import { useInsightStreaks } from '@/queries/insights';

import { groupStreaks } from './groupStreaks';
import { InsightCard } from './InsightCard';
import { LockedInsightsCard } from './LockedInsightsCard';
import { useInsightText } from './useInsightText';

interface LatestInsightsProps {
  /** Lists every earlier insight from this date on, instead of only the latest. */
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
  const { profile, today } = useActivePlan();
  const { dietStartDate } = profile;
  const { currentStreaks, earlierStreaks } = groupStreaks(streaks, {
    dietStartDate,
    today,
    historyStartDate,
  });
  return (
    <>
      {currentStreaks.length === 0 && (
        <ListCard>
          <ListRow
            icon="bulb-outline"
            title={t('insights.pending.title')}
            subtitle={t('insights.pending.description')}
          />
        </ListCard>
      )}
      {currentStreaks.map((streak) => (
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
