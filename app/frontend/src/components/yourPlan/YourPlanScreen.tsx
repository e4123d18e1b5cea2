import { DAY_TYPES, getTargetDate, type DayType } from '@macrocycle/core';
import { FlashList } from '@shopify/flash-list';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Column,
  QueryContent,
  Screen,
  Section,
  SegmentedControl,
  StackHeader,
} from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useActivePlan } from '@/queries/activePlan';
import { usePlanOverview } from '@/queries/planOverview';

import { CardNote } from './cardParts';
import { PlanCards } from './PlanCards';
import { usePlanText } from './usePlanText';
import { TargetDateRow, WeekRow } from './weekRows';

interface WeekListHeaderProps {
  dayType: DayType;
  onDayTypeChange: (dayType: DayType) => void;
}

function WeekListHeader({ dayType, onDayTypeChange }: WeekListHeaderProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('yourPlan.weeks.title')}>
      <CardNote>{t('yourPlan.weeks.description')}</CardNote>
      <SegmentedControl
        label={t('yourPlan.weeks.dayType')}
        options={DAY_TYPES.map((value) => ({ value, label: t(`nutrition.dayTypeShort.${value}`) }))}
        value={dayType}
        onChange={onDayTypeChange}
      />
    </Section>
  );
}

export function YourPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const { goalLabel, formatPlanDate } = usePlanText();
  const targetDate = getTargetDate(useActivePlan().profile);
  const overviewQuery = usePlanOverview();
  const [dayType, setDayType] = useState<DayType>('medium');
  const forecast = overviewQuery.data?.forecast;
  const weeks = forecast?.weeks ?? [];
  const hasWeeks = weeks.length > 0;
  const subtitleParts = compact([goalLabel, targetDate && formatPlanDate(targetDate)]);

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={t('yourPlan.title')}
          subtitle={subtitleParts.join(t('common.separator'))}
        />
      }
    >
      <FlashList
        data={weeks}
        extraData={dayType}
        keyExtractor={(week) => week.date}
        renderItem={({ item }) => <WeekRow week={item} dayType={dayType} />}
        ListHeaderComponent={
          <Column gap={SPACING.cardGap} style={styles.cards}>
            <QueryContent query={overviewQuery}>
              {(overview) => <PlanCards overview={overview} />}
            </QueryContent>
            {hasWeeks && <WeekListHeader dayType={dayType} onDayTypeChange={setDayType} />}
          </Column>
        }
        ListFooterComponent={forecast && hasWeeks ? <TargetDateRow forecast={forecast} /> : null}
        // Otherwise the list would scroll to its first week when the cards above it load.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.cardGap },
  cards: { paddingBottom: 8 },
});
