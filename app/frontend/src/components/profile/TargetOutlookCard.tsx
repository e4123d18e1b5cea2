import { SCHEDULE_TOLERANCE_KG, type TargetOutlook, type UnitSystem } from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Text } from '@/components/ui';
import { CardHeading, FigureColumns } from '@/components/yourPlan/cardParts';
import type { ColorName } from '@/constants/colors';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';

const STATUS_COLORS: Record<TargetOutlook['status'], ColorName> = {
  onPlan: 'success',
  needsCheckIns: 'accentText',
  unreachable: 'danger',
};

function useOutlookMessage(outlook: TargetOutlook, units: UnitSystem): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatWeight } = useWeightFormatter(units);
  const target = formatWeight(outlook.targetWeightKg);
  const forecast = formatWeight(outlook.forecastWeightKg);
  const isBelowTarget = outlook.forecastWeightKg < outlook.targetWeightKg - SCHEDULE_TOLERANCE_KG;
  if (outlook.status === 'onPlan' && isBelowTarget)
    return t('profile.outlook.belowTarget', { target });
  if (outlook.status !== 'unreachable') {
    return t(`profile.outlook.${outlook.status}`, { target, forecast });
  }

  const { isAtCalorieFloor, reachableWeightKg, reachableDate } = outlook;
  return compact([
    t('profile.outlook.unreachable', { target }),
    t(`profile.outlook.${isAtCalorieFloor ? 'reachableAtFloor' : 'reachableWithCheckIns'}`, {
      reachableWeight: formatWeight(reachableWeightKg),
    }),
    reachableDate &&
      t('profile.outlook.reachableDate', { date: formatDate(reachableDate, 'full') }),
  ]).join(' ');
}

interface TargetOutlookCardProps {
  outlook: TargetOutlook;
  weightKg: number;
  units: UnitSystem;
  /** Buttons under the message. */
  children?: ReactNode;
}

export function TargetOutlookCard({
  outlook,
  weightKg,
  units,
  children,
}: TargetOutlookCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatWeightValue, weightUnit } = useWeightFormatter(units);
  const message = useOutlookMessage(outlook, units);
  const figures = [
    { label: t('profile.outlook.today'), valueKg: weightKg },
    { label: t('profile.outlook.forecast'), valueKg: outlook.forecastWeightKg },
    { label: t('profile.outlook.target'), valueKg: outlook.targetWeightKg },
  ].map(({ label, valueKg }) => ({ label, value: formatWeightValue(valueKg), unit: weightUnit }));
  return (
    <Card aria-live="polite">
      <CardHeading
        title={t('profile.outlook.title', { date: formatDate(outlook.targetDate, 'monthDay') })}
      >
        <Badge
          color={STATUS_COLORS[outlook.status]}
          label={t(`profile.outlook.status.${outlook.status}`)}
        />
      </CardHeading>
      <FigureColumns figures={figures} />
      <Text variant="caption" size={14} color="textMuted">
        {message}
      </Text>
      {children}
    </Card>
  );
}
