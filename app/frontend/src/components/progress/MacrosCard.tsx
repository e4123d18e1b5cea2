import {
  FOOD_GROUPS,
  isAdherenceLow,
  splitKcal,
  type DailyIntake,
  type IntakeHistory,
  type LocalDate,
} from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayTypeBadge, MacroLine } from '@/components/nutrition';
import { Badge, Card, Figure, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { ChartHeader } from './chart/ChartHeader';
import { LegendItem } from './chart/LegendItem';
import { MacrosChart } from './MacrosChart';
import { SOURCE_COLORS } from './MacrosPlot';

function AdherenceBadge({ adherencePct }: Pick<IntakeHistory, 'adherencePct'>): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  if (adherencePct === null) return null;
  return (
    <Badge
      color={isAdherenceLow(adherencePct) ? 'accentText' : 'success'}
      label={t('progress.macros.adherence', { percent: formatNumber(adherencePct) })}
    />
  );
}

interface LegendProps {
  days: DailyIntake[];
  selectedDay?: DailyIntake;
}

function Legend({ days, selectedDay }: LegendProps): ReactNode {
  const { t } = useTranslation();
  const hasOtherKcal = days.some((day) => splitKcal(day.eaten).other > 0);
  const targetItem = <LegendItem shape="line" color="text" label={t('progress.target')} />;
  if (selectedDay) {
    return (
      <Row wrap gap={12} style={styles.legend}>
        {targetItem}
        <MacroLine macros={selectedDay.target} />
      </Row>
    );
  }
  return (
    <Row wrap gap={12} style={styles.legend}>
      {FOOD_GROUPS.map((macro) => (
        <LegendItem
          key={macro}
          shape="dot"
          color={SOURCE_COLORS[macro]}
          label={t(`nutrition.macro.${macro}`)}
        />
      ))}
      {hasOtherKcal && (
        <LegendItem shape="dot" color={SOURCE_COLORS.other} label={t('progress.macros.other')} />
      )}
      {targetItem}
    </Row>
  );
}

interface MacrosCardProps {
  history: IntakeHistory;
  dayCount: number;
}

export function MacrosCard({ history, dayCount }: MacrosCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const selectedDay = history.days.find((day) => day.date === selectedDate);
  const nutrients = selectedDay?.eaten ?? history.average;
  const unit = selectedDay
    ? t('progress.macros.targetUnit', { target: formatNumber(selectedDay.target.kcal) })
    : t('progress.macros.averageUnit');

  return (
    <Card style={styles.card}>
      <ChartHeader
        title={t('progress.macros.title')}
        selectedDate={selectedDay?.date}
        onClearSelection={() => setSelectedDate(null)}
        badge={
          selectedDay ? (
            <DayTypeBadge dayType={selectedDay.dayType} />
          ) : (
            <AdherenceBadge adherencePct={history.adherencePct} />
          )
        }
      >
        {nutrients ? (
          <>
            <Figure size={30} value={formatNumber(nutrients.kcal)} unit={unit} />
            <MacroLine macros={nutrients} />
          </>
        ) : (
          <Text color="textMuted">{t('progress.macros.averagePending')}</Text>
        )}
      </ChartHeader>
      <MacrosChart
        history={history}
        dayCount={dayCount}
        selectedDay={selectedDay}
        onSelect={setSelectedDate}
      />
      <Legend days={history.days} selectedDay={selectedDay} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  legend: { rowGap: 2 },
});
