import type { PlanBasis } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { CardHeading, CardNote, FigureLine } from './cardParts';
import { usePlanText } from './usePlanText';

function KcalLine({ label, kcal }: { label: string; kcal: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return <FigureLine label={label} value={formatNumber(kcal)} unit={t('units.kcal')} />;
}

/** The steps from the basal rate to the base calories of the stored week. */
export function CalculationCard({ basis }: { basis: PlanBasis }): ReactNode {
  const { t } = useTranslation();
  const { profile, weightKg: latestWeightKg } = useActivePlan();
  const { formatNumber } = useFormatter();
  const { formatWeight } = useWeightFormatter(profile.units);
  const { formatChange } = usePlanText();
  const { energyPlan } = basis;
  const formulaPercent = formatNumber(100 * energyPlan.formulaDeficitShare);
  const actualPercent = formatNumber(100 * energyPlan.deficitShare);
  const change = formatChange(energyPlan.appliedAdjustmentKcal);
  const weight = formatWeight(basis.weightKg);
  const latestWeight = formatWeight(latestWeightKg);

  function getDeficitLabel(): string {
    if (energyPlan.isDietBreak) return t('yourPlan.calculation.dietBreak');
    if (energyPlan.isDeficitSuspended) return t('yourPlan.calculation.suspended');
    return t('yourPlan.calculation.deficit', { percent: formulaPercent });
  }

  return (
    <Card>
      <CardHeading title={t('yourPlan.calculation.title')} />
      <Column gap={8}>
        <KcalLine label={t('yourPlan.calculation.basal')} kcal={energyPlan.basalKcal} />
        <KcalLine label={t('yourPlan.calculation.maintenance')} kcal={energyPlan.maintenanceKcal} />
        <KcalLine label={getDeficitLabel()} kcal={energyPlan.formulaKcal} />
        {energyPlan.appliedAdjustmentKcal !== 0 && (
          <KcalLine
            label={t('yourPlan.calculation.adjustment', { change })}
            kcal={energyPlan.baseKcal}
          />
        )}
        {actualPercent !== formulaPercent && (
          <FigureLine
            label={t('yourPlan.calculation.actualDeficit')}
            value={actualPercent}
            unit={t('yourPlan.percent')}
          />
        )}
      </Column>
      <CardNote>
        {weight === latestWeight
          ? t('yourPlan.calculation.weight', { weight })
          : t('yourPlan.calculation.earlierWeight', { weight, latestWeight })}
      </CardNote>
      {energyPlan.isBasalFloorApplied && (
        <CardNote>{t('yourPlan.calculation.basalFloor')}</CardNote>
      )}
    </Card>
  );
}
