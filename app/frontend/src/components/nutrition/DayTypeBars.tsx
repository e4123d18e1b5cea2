import type { DayType } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, RisingBars } from '@/components/ui';
import type { ColorName } from '@/constants/colors';

const FILLED_BAR_COUNT: Record<DayType, number> = { low: 1, medium: 2, high: 3 };

interface DayTypeBarsProps {
  dayType: DayType;
  color?: ColorName;
}

export function DayTypeBars({ dayType, color = 'carb' }: DayTypeBarsProps): ReactNode {
  return <RisingBars filledCount={FILLED_BAR_COUNT[dayType]} height={12} color={color} />;
}

export function DayTypeBadge({ dayType }: { dayType: DayType }): ReactNode {
  const { t } = useTranslation();
  return (
    <Badge
      color="carb"
      label={t(`nutrition.dayTypeDay.${dayType}`)}
      leading={<DayTypeBars dayType={dayType} />}
    />
  );
}
