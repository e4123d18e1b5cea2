import {
  getWeightDirection,
  MAX_WEEKLY_LOSS_PCT,
  MIN_WEEKLY_LOSS_PCT,
  type WeightDirection,
  type WeightTrend,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, type IconName } from '@/components/ui';
import type { ColorName } from '@/constants/colors';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

const ICONS: Record<WeightDirection, IconName> = {
  loss: 'arrow-down',
  gain: 'arrow-up',
  steady: 'arrow-forward',
};

function getRateColor({ weeklyLossPct }: WeightTrend): ColorName {
  if (weeklyLossPct > MAX_WEEKLY_LOSS_PCT) return 'accentText';
  return weeklyLossPct < MIN_WEEKLY_LOSS_PCT ? 'textMuted' : 'success';
}

export function WeeklyRateBadge({ trend }: { trend: WeightTrend }): ReactNode {
  const { t } = useTranslation();
  const { units } = useActivePlan().profile;
  const { formatWeight } = useWeightFormatter(units);
  const direction = getWeightDirection(trend.weeklyLossKg, units);
  const weight = formatWeight(Math.abs(trend.weeklyLossKg));
  return (
    <Column
      accessible
      role="img"
      aria-label={t(`progress.weight.spoken.rate.${direction}`, { weight })}
    >
      <Badge
        icon={ICONS[direction]}
        color={getRateColor(trend)}
        label={t(`progress.weight.rate.${direction}`, { weight })}
      />
    </Column>
  );
}
