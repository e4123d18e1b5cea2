import type { DailyIntake, IntakeHistory, LocalDate, Nutrients } from '@macrocycle/core';
import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';

import { DayChart } from './chart/DayChart';
import { MACROS_PLOT_HEIGHT, MacrosPlot } from './MacrosPlot';

interface MacrosChartProps {
  history: IntakeHistory;
  dayCount: number;
  selectedDay?: DailyIntake;
  onSelect: (date: LocalDate) => void;
}

export function MacrosChart({
  history,
  dayCount,
  selectedDay,
  onSelect,
}: MacrosChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { startDate, days, average } = history;

  function formatNutrients(nutrients: Nutrients): { kcal: string; macros: string } {
    const { kcal, ...grams } = mapValues(nutrients, (value) => formatNumber(value));
    return { kcal, macros: t('nutrition.macrosLabel', grams) };
  }

  return (
    <DayChart
      startDate={startDate}
      dayCount={dayCount}
      plotHeight={MACROS_PLOT_HEIGHT}
      selectableDates={days.map((day) => day.date)}
      selectedDate={selectedDay?.date}
      onSelect={onSelect}
      spokenSummary={
        average
          ? t('progress.macros.spoken.chart', { dayCount, ...formatNutrients(average) })
          : t('progress.macros.spoken.chartWithoutAverage', { dayCount })
      }
      spokenSelection={
        selectedDay &&
        t('progress.macros.spoken.day', {
          date: formatDate(selectedDay.date, 'weekdayMonthDay'),
          target: formatNumber(selectedDay.target.kcal),
          ...formatNutrients(selectedDay.eaten),
        })
      }
    >
      {(dayScale) => <MacrosPlot days={days} selectedDay={selectedDay} dayScale={dayScale} />}
    </DayChart>
  );
}
