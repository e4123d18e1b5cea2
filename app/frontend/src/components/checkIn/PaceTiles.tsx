import { convertFromKg, getWeightDirection, type CheckInEvaluation } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Figure, Overline, Row } from '@/components/ui';
import type { LabelledFigure } from '@/components/yourPlan/cardParts';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

function Tile({ label, value, unit }: LabelledFigure): ReactNode {
  return (
    <Card accessible style={styles.tile}>
      <Overline>{label}</Overline>
      <Figure size={28} value={value} unit={unit} />
    </Card>
  );
}

/** The observed and the required rate, and the adherence. Renders nothing without a trend. */
export function PaceTiles({ evaluation }: { evaluation: CheckInEvaluation }): ReactNode {
  const { t } = useTranslation();
  const { units, targetWeightKg } = useActivePlan().profile;
  const { formatNumber } = useFormatter();
  const { weightUnit } = useWeightFormatter(units);
  const { pace, adherencePct } = evaluation;
  if (!pace) return null;

  // With one decimal, rates inside and outside the dead band could display the same difference.
  function formatRate(weeklyLossKg: number): string {
    return formatNumber(convertFromKg(Math.abs(weeklyLossKg), units), 2);
  }

  const direction = getWeightDirection(pace.observedWeeklyLossKg, units);
  const weeklyUnit = t('checkIn.pace.weeklyUnit', { unit: weightUnit });
  return (
    <Row wrap align="stretch">
      <Tile
        label={t(`yourPlan.forecast.direction.${direction}`)}
        value={formatRate(pace.observedWeeklyLossKg)}
        unit={weeklyUnit}
      />
      <Tile
        label={t(targetWeightKg === null ? 'checkIn.pace.expected' : 'checkIn.pace.required')}
        value={formatRate(pace.requiredWeeklyLossKg)}
        unit={weeklyUnit}
      />
      {adherencePct !== null && (
        <Tile
          label={t('checkIn.pace.adherence')}
          value={formatNumber(adherencePct)}
          unit={t('yourPlan.percent')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: 'center', gap: 0, paddingVertical: 10, paddingHorizontal: 4 },
});
