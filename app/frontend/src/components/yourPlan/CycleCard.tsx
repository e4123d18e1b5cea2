import { DAY_TYPES, toMacros, type DayTargets, type PlanOverview } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { DayTypeBars, MacroLine } from '@/components/nutrition';
import { Card, Column, Divider, Figure, Row, Text, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { CardHeading, CardLink, CardNote } from './cardParts';
import { CycleChart } from './CycleChart';

/** Below this window width, in points at 100% text size, the macros need a line of their own. */
const MIN_SINGLE_LINE_WIDTH = 360;

function DayTypeRow({ targets }: { targets: DayTargets }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { textScale } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isSingleLine = width / (fontScale * textScale) >= MIN_SINGLE_LINE_WIDTH;
  const macroLine = <MacroLine macros={toMacros(targets)} />;
  return (
    <Column accessible>
      <Row gap={6}>
        <DayTypeBars dayType={targets.dayType} />
        <Text variant="bodyStrong" style={styles.dayType}>
          {t(`nutrition.dayTypeShort.${targets.dayType}`)}
        </Text>
        {isSingleLine && <Column style={styles.macros}>{macroLine}</Column>}
        <Column align="flex-end" style={styles.kcal}>
          <Figure size={20} value={formatNumber(targets.kcal)} unit={t('units.kcal')} />
        </Column>
      </Row>
      {!isSingleLine && macroLine}
    </Column>
  );
}

export function CycleCard({ overview }: { overview: PlanOverview }): ReactNode {
  const { t } = useTranslation();
  const { energyPlan, hasMixedTargets, isOutdated } = overview.basis;
  return (
    <Card>
      <CardHeading title={t('yourPlan.cycle.title')}>
        <CardNote>{t('yourPlan.cycle.unit')}</CardNote>
      </CardHeading>
      <CycleChart days={overview.weekDays} />
      <Divider />
      <Column gap={8}>
        {DAY_TYPES.map((dayType) => (
          <DayTypeRow key={dayType} targets={energyPlan.targetsByDayType[dayType]} />
        ))}
      </Column>
      {hasMixedTargets && !isOutdated && <CardNote>{t('yourPlan.cycle.mixedTargets')}</CardNote>}
      <CardLink label={t('yourPlan.cycle.training')} href="/training" />
    </Card>
  );
}

const styles = StyleSheet.create({
  dayType: { flex: 1 },
  macros: { flex: 1.9 },
  kcal: { minWidth: 70 },
});
