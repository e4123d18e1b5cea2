import type { PlanOverview } from '@macrocycle/core';
import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProBadge, useCheckInHref } from '@/components/checkIn/checkInAccess';
import { useCheckInToast } from '@/components/checkIn/useCheckInToast';
import { Button, Card, Column } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useResetAcceptedChanges } from '@/queries/checkIns';

import { CardHeading, CardLink, CardNote, FigureLine } from './cardParts';
import { usePlanText } from './usePlanText';

function ChangeList({ overview }: { overview: PlanOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatChange, formatPlanDate } = usePlanText();
  const resetMutation = useResetAcceptedChanges();
  const showCheckInToast = useCheckInToast();
  const { acceptedCheckIns } = overview;
  const { appliedAdjustmentKcal, isDeficitSuspended } = overview.basis.energyPlan;
  const isLimited = Math.round(appliedAdjustmentKcal) !== sumBy(acceptedCheckIns, 'stepKcal');

  function resetChanges(): void {
    resetMutation.mutate(undefined, (previousHistory) =>
      showCheckInToast(t('yourPlan.checkIns.resetDone'), previousHistory),
    );
  }

  return (
    <>
      <Column gap={8}>
        {acceptedCheckIns.map(({ date, stepKcal }) => (
          <FigureLine
            key={date}
            label={formatPlanDate(date)}
            value={formatChange(stepKcal)}
            unit={t('yourPlan.checkIns.dailyUnit')}
          />
        ))}
      </Column>
      {isLimited && (
        <CardNote>
          {isDeficitSuspended
            ? t('yourPlan.checkIns.suspended')
            : t('yourPlan.checkIns.limited', { change: formatChange(appliedAdjustmentKcal) })}
        </CardNote>
      )}
      <Button
        variant="secondary"
        isCompact
        label={t('yourPlan.checkIns.reset')}
        disabled={resetMutation.isPending}
        onPress={resetChanges}
      />
    </>
  );
}

/** Renders nothing if no change was accepted and no check-in remains. */
export function AcceptedChangesCard({ overview }: { overview: PlanOverview }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useActivePlan();
  const checkInHref = useCheckInHref();
  const { nextCheckInDate } = overview;
  const hasChanges = overview.acceptedCheckIns.length > 0;
  if (!hasChanges && nextCheckInDate === null) return null;

  return (
    <Card>
      <CardHeading title={t('yourPlan.checkIns.title')}>
        <ProBadge />
      </CardHeading>
      {hasChanges ? (
        <ChangeList overview={overview} />
      ) : (
        <CardNote>{t('yourPlan.checkIns.empty')}</CardNote>
      )}
      {nextCheckInDate === today && (
        <CardLink label={t('yourPlan.checkIns.open')} href={checkInHref} />
      )}
      {nextCheckInDate !== null && nextCheckInDate > today && (
        <CardNote>
          {t('checkIn.nextDate', { date: formatDate(nextCheckInDate, 'weekdayMonthDay') })}
        </CardNote>
      )}
    </Card>
  );
}
