import {
  getWeightDirection,
  hasTargetDatePassed,
  type LocalDate,
  type SmoothedWeightEntry,
  type WeightPeriod,
} from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { DayChart } from './chart/DayChart';
import { WeightPlot } from './WeightPlot';
import { WEIGHT_PLOT_HEIGHT } from './weightScale';

interface WeightChartProps {
  period: WeightPeriod;
  selectedEntry?: SmoothedWeightEntry;
  onSelect: (date: LocalDate) => void;
}

export function WeightChart({ period, selectedEntry, onSelect }: WeightChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { profile, today } = useActivePlan();
  const { units, targetWeightKg } = profile;
  const { formatWeight } = useWeightFormatter(units);
  const { startDate, dayCount, entries, latestEntry, trendWeightKg } = period;
  const [firstEntry = latestEntry] = entries;

  function formatTarget(): string | null {
    if (targetWeightKg === null) return null;
    const weight = formatWeight(targetWeightKg);
    const remainingKg = trendWeightKg - targetWeightKg;
    return getWeightDirection(remainingKg, units) === 'loss' && !hasTargetDatePassed(profile, today)
      ? t('progress.weight.targetRemaining', { weight, remaining: formatWeight(remainingKg) })
      : t('progress.weight.targetValue', { weight });
  }

  const targetLabel = formatTarget();
  const summary = t('progress.weight.spoken.chart', {
    dayCount,
    count: entries.length,
    firstWeight: formatWeight(firstEntry.weightKg),
    firstDate: formatDate(firstEntry.date, 'monthDay'),
    lastWeight: formatWeight(latestEntry.weightKg),
    lastDate: formatDate(latestEntry.date, 'monthDay'),
  });

  return (
    <DayChart
      startDate={startDate}
      dayCount={dayCount}
      plotHeight={WEIGHT_PLOT_HEIGHT}
      selectableDates={entries.map((entry) => entry.date)}
      selectedDate={selectedEntry?.date}
      onSelect={onSelect}
      spokenSummary={compact([summary, targetLabel]).join(' ')}
      spokenSelection={
        selectedEntry &&
        t('progress.weight.spoken.day', {
          date: formatDate(selectedEntry.date, 'weekdayMonthDay'),
          weight: formatWeight(selectedEntry.weightKg),
        })
      }
    >
      {(dayScale) => (
        <WeightPlot
          entries={entries}
          selectedEntry={selectedEntry}
          targetLabel={targetLabel}
          dayScale={dayScale}
        />
      )}
    </DayChart>
  );
}
