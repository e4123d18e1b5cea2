import type { LocalDate, WeightPeriod, WeightTrend } from '@macrocycle/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Button, Card, Figure, Row } from '@/components/ui';
import { CardNote } from '@/components/yourPlan/cardParts';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { ChartHeader } from './chart/ChartHeader';
import { LegendItem } from './chart/LegendItem';
import { WeeklyRateBadge } from './WeeklyRateBadge';
import { WeightChart } from './WeightChart';

interface WeightCardProps {
  /** Has at least one entry. */
  period: WeightPeriod;
  /** The trend without diet breaks, whose rate the insights also state. */
  dietTrend: WeightTrend | null;
}

export function WeightCard({ period, dietTrend }: WeightCardProps): ReactNode {
  const { t } = useTranslation();
  const { profile } = useActivePlan();
  const { formatWeight, formatWeightValue, weightUnit } = useWeightFormatter(profile.units);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const { entries, trend, trendWeightKg } = period;
  const selectedEntry = entries.find((entry) => entry.date === selectedDate);
  const rateTrend = dietTrend ?? trend;

  return (
    <Card style={styles.card}>
      <ChartHeader
        title={t(trend ? 'progress.weight.trendTitle' : 'progress.weight.latestTitle')}
        selectedDate={selectedEntry?.date}
        onClearSelection={() => setSelectedDate(null)}
        badge={
          selectedEntry ? (
            <Badge
              color="accentText"
              label={t('progress.weight.trendValue', {
                weight: formatWeight(selectedEntry.trendWeightKg),
              })}
            />
          ) : (
            rateTrend && <WeeklyRateBadge trend={rateTrend} />
          )
        }
      >
        <Figure
          size={38}
          value={formatWeightValue(selectedEntry?.weightKg ?? trendWeightKg)}
          unit={weightUnit}
        />
      </ChartHeader>
      {!rateTrend && <CardNote>{t('progress.weight.trendPending')}</CardNote>}
      {rateTrend?.weeklyLossKg !== trend?.weeklyLossKg && (
        <CardNote>{t('progress.weight.dietBreakExcluded')}</CardNote>
      )}
      <WeightChart period={period} selectedEntry={selectedEntry} onSelect={setSelectedDate} />
      <Row wrap justify="space-between" gap={0}>
        <Row wrap gap={12}>
          <LegendItem shape="dot" color="textMuted" label={t('progress.weight.weighIn')} />
          <LegendItem shape="line" color="accent" label={t('progress.weight.trend')} />
        </Row>
        <Button
          variant="text"
          isCompact
          label={t('progress.weight.history')}
          aria-label={t('weight.history.title')}
          onPress={() => router.navigate('/weight-history')}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 4 },
});
