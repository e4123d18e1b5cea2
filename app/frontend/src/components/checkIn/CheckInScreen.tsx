import type { LocalDate } from '@macrocycle/core';
import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckInReview } from '@/actions/checkIns';
import { Column, EmptyState, QueryContent, Screen, StackHeader, Text } from '@/components/ui';
import { LogWeightSheet } from '@/components/weight/LogWeightSheet';
import { CardNote } from '@/components/yourPlan/cardParts';
import { CHECK_IN_ICON } from '@/components/yourPlan/icons';
import { OutdatedWeekBanner } from '@/components/yourPlan/OutdatedWeekBanner';
import { usePlanText } from '@/components/yourPlan/usePlanText';
import { useFormatter } from '@/i18n/useFormatter';
import { useCheckInReview } from '@/queries/checkIns';
import { useIsEntitled } from '@/queries/entitlement';

import { AdviceList } from './AdviceList';
import { AnswerButtons } from './AnswerButtons';
import { CHECK_IN_PAYWALL_HREF } from './checkInAccess';
import { ForecastSummary } from './ForecastSummary';
import { PaceTiles } from './PaceTiles';
import { TargetsCard } from './TargetsCard';

function NotDueState({ nextDate }: { nextDate: LocalDate | null }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  return (
    <EmptyState
      icon={CHECK_IN_ICON}
      title={t('checkIn.notDue.title')}
      description={
        nextDate
          ? t('checkIn.nextDate', { date: formatDate(nextDate, 'weekdayMonthDay') })
          : t('checkIn.notDue.noneScheduled')
      }
      action={{ label: t('checkIn.notDue.openPlan'), onPress: () => router.dismissTo('/plan') }}
    />
  );
}

function ReviewContent({ review }: { review: CheckInReview }): ReactNode {
  const { t } = useTranslation();
  const { evaluation, overview } = review;
  if (!evaluation) return <NotDueState nextDate={overview.nextCheckInDate} />;

  const { outcome, proposal } = evaluation;
  const isAtMaxCalories = outcome === 'tooFast' && !proposal;
  return (
    <>
      <Column gap={4}>
        <Text role="heading" variant="title">
          {t(`checkIn.outcome.${outcome}.title`)}
        </Text>
        <Text color="textMuted">
          {t(isAtMaxCalories ? 'checkIn.atMaxCalories' : `checkIn.outcome.${outcome}.reason`)}
        </Text>
      </Column>
      <PaceTiles evaluation={evaluation} />
      <AdviceList outcome={outcome} />
      {overview.basis.isOutdated && <OutdatedWeekBanner />}
      <TargetsCard
        storedTargets={overview.basis.energyPlan.targetsByDayType.medium}
        proposal={proposal}
      />
      {evaluation.pace && (
        <>
          <ForecastSummary review={review} />
          <CardNote>{t('checkIn.pace.method')}</CardNote>
        </>
      )}
    </>
  );
}

function EntitledCheckIn(): ReactNode {
  const { t } = useTranslation();
  const { weekLabel } = usePlanText();
  const reviewQuery = useCheckInReview();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const evaluation = reviewQuery.data?.evaluation;
  return (
    <Screen
      header={<StackHeader dismissal="close" title={t('checkIn.title')} subtitle={weekLabel} />}
      footer={
        evaluation && (
          <AnswerButtons evaluation={evaluation} onLogWeight={() => setIsSheetOpen(true)} />
        )
      }
    >
      <QueryContent query={reviewQuery}>
        {(review) => <ReviewContent review={review} />}
      </QueryContent>
      {isSheetOpen && <LogWeightSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}

export function CheckInScreen(): ReactNode {
  return useIsEntitled() ? <EntitledCheckIn /> : <Redirect href={CHECK_IN_PAYWALL_HREF} />;
}
