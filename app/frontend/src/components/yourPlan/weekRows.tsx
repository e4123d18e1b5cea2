import { toMacros, type DayType, type Forecast, type ProjectedWeek } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MacroLine } from '@/components/nutrition';
import { Badge, Card, Column, Figure, ListRow, Row, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { CardNote } from './cardParts';
import { getTargetDateIcon } from './icons';
import { usePlanText } from './usePlanText';

function WeightFigure({ weightKg }: { weightKg: number }): ReactNode {
  const { formatWeightValue, weightUnit } = useWeightFormatter(useActivePlan().profile.units);
  return <Figure value={formatWeightValue(weightKg)} unit={weightUnit} />;
}

export function WeekRow({ week, dayType }: { week: ProjectedWeek; dayType: DayType }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatPlanDate } = usePlanText();
  const { today } = useActivePlan();
  const { weekNumber, date } = week;
  const targets = week.targetsByDayType[dayType];
  return (
    <Card accessible style={styles.week}>
      <Row>
        <Column fill gap={3}>
          <Row wrap style={styles.line}>
            <Text variant="bodyStrong">{t('yourPlan.week', { weekNumber })}</Text>
            <CardNote>{date === today ? t('yourPlan.weeks.today') : formatPlanDate(date)}</CardNote>
            {week.isDietBreak && <Badge color="accentText" label={t('yourPlan.dietBreak.title')} />}
          </Row>
          <Row wrap style={styles.line}>
            <Text variant="captionStrong">
              {t('units.quantity', { value: formatNumber(targets.kcal), unit: t('units.kcal') })}
            </Text>
            <MacroLine macros={toMacros(targets)} />
          </Row>
        </Column>
        <WeightFigure weightKg={week.weightKg} />
      </Row>
    </Card>
  );
}

export function TargetDateRow({ forecast }: { forecast: Forecast }): ReactNode {
  const { goalLabel, formatPlanDate } = usePlanText();
  const { goal } = useActivePlan().profile;
  return (
    <Card accessible isHighlighted style={styles.targetDate}>
      <ListRow
        icon={getTargetDateIcon(goal)}
        title={goalLabel}
        subtitle={formatPlanDate(forecast.targetDate)}
        trailing={<WeightFigure weightKg={forecast.forecastWeightKg} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { marginBottom: 8, paddingVertical: 11 },
  line: { rowGap: 0 },
  targetDate: { paddingVertical: 0 },
});
