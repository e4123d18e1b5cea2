import { getWeightDirection, type PlanOverview, type TargetStatus } from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Banner, Card, Column, Text } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { CardHeading, CardNote, FigureColumns } from './cardParts';
import { usePlanText } from './usePlanText';
import { WeekProgress } from './WeekProgress';

const STATUS_COLORS: Record<TargetStatus['kind'], ColorName> = {
  ahead: 'success',
  onSchedule: 'success',
  behind: 'accentText',
  unreachable: 'danger',
};

interface ForecastCardProps {
  overview: PlanOverview;
  /** The last row of the card. */
  children?: ReactNode;
}

/** The pace and, with a target date, the expected weight on it. */
export function ForecastCard({ overview, children }: ForecastCardProps): ReactNode {
  const { t } = useTranslation();
  const { goal, units } = useActivePlan().profile;
  const { formatWeightValue, weightUnit } = useWeightFormatter(units);
  const { goalLabel, describeTargetStatus } = usePlanText();
  const { pace, isPaceTooFast, forecast, targetStatus } = overview;
  const direction = getWeightDirection(pace.weeklyLossKg, units);
  const isObservedPace = pace.source === 'trend' && !forecast;
  const isExpectedLoss = !isObservedPace && direction === 'loss';
  const figures = compact([
    {
      label: t(`yourPlan.forecast.currentWeight.${pace.source}`),
      value: formatWeightValue(pace.currentWeightKg),
      unit: weightUnit,
    },
    {
      label: isExpectedLoss
        ? t('yourPlan.forecast.expectedLoss')
        : t(`yourPlan.forecast.direction.${direction}`),
      value: formatWeightValue(Math.abs(pace.weeklyLossKg)),
      unit: t('yourPlan.forecast.weeklyUnit', { unit: weightUnit }),
    },
    forecast && {
      label: goalLabel,
      value: formatWeightValue(forecast.forecastWeightKg),
      unit: weightUnit,
    },
  ]);

  return (
    <Card>
      <CardHeading title={t(`yourPlan.forecast.title.${goal}`)}>
        {targetStatus && (
          <Badge
            color={STATUS_COLORS[targetStatus.kind]}
            label={t(`yourPlan.forecast.status.${targetStatus.kind}`)}
          />
        )}
      </CardHeading>
      <WeekProgress />
      <FigureColumns figures={figures} />
      <Column gap={4}>
        {targetStatus && <Text size={15}>{describeTargetStatus(targetStatus)}</Text>}
        <CardNote>{t(`yourPlan.forecast.source.${pace.source}`)}</CardNote>
      </Column>
      {isPaceTooFast && <Banner icon="warning-outline" message={t('yourPlan.forecast.tooFast')} />}
      {children}
    </Card>
  );
}
