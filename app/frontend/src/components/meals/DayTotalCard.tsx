import { sumEatenNutrients, type PlanDay } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MacroLine } from '@/components/nutrition';
import { Card, Column, Figure, Overline, Row } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

/** What was eaten on a past day, which Summary no longer shows. */
export function DayTotalCard({ day }: { day: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const eaten = sumEatenNutrients(day);
  return (
    <Card style={styles.card}>
      <Row wrap justify="space-between">
        <Column>
          <Overline>{t('meals.dayTotal')}</Overline>
          <MacroLine macros={eaten} />
        </Column>
        <Figure
          size={26}
          value={formatNumber(eaten.kcal)}
          unit={t('meals.kcalTarget', { target: formatNumber(day.kcal) })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 13 },
});
