import type { PlanOverview } from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { CardHeading, CardNote, FigureColumns } from './cardParts';
import { usePlanText } from './usePlanText';

/** Renders nothing unless the profile has a body fat percentage. */
export function CompositionCard({ overview }: { overview: PlanOverview }): ReactNode {
  const { t } = useTranslation();
  const { bodyFatPct, units } = useActivePlan().profile;
  const { formatNumber } = useFormatter();
  const { formatWeightValue, weightUnit } = useWeightFormatter(units);
  const { goalLabel } = usePlanText();
  const { currentComposition, forecastComposition } = overview;
  if (bodyFatPct === null || !currentComposition) return null;

  const figures = compact([
    {
      label: t('yourPlan.composition.leanMass'),
      value: formatWeightValue(currentComposition.leanMassKg),
      unit: weightUnit,
    },
    {
      label: t('yourPlan.composition.bodyFat'),
      value: formatNumber(currentComposition.bodyFatPct, 1),
      unit: t('yourPlan.percent'),
    },
    forecastComposition && {
      label: goalLabel,
      value: formatNumber(forecastComposition.bodyFatPct, 1),
      unit: t('yourPlan.percent'),
    },
  ]);
  return (
    <Card>
      <CardHeading title={t('yourPlan.composition.title')} />
      <FigureColumns figures={figures} />
      <CardNote>
        {t('yourPlan.composition.note', { percent: formatNumber(bodyFatPct, 1) })}
      </CardNote>
    </Card>
  );
}
