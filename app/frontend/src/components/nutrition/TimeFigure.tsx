import type { LocalTime } from '@macrocycle/core';
import type { ReactNode } from 'react';

import { Figure } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

/** Matches the space before a trailing day period, such as "PM". */
const DAY_PERIOD_SEPARATOR = /\s(?=\D+$)/;

interface TimeFigureProps {
  time: LocalTime;
  size?: number;
}

export function TimeFigure({ time, size }: TimeFigureProps): ReactNode {
  const [digits = '', ...dayPeriod] = useFormatter().formatTime(time).split(DAY_PERIOD_SEPARATOR);
  return <Figure value={digits} unit={dayPeriod.join(' ')} size={size} />;
}
