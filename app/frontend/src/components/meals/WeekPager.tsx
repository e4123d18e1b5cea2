import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';

import type { DateSelection } from './useDateSelection';
import { useWeekRangeText } from './useWeekRangeText';

const WEEK_NAMES_BY_OFFSET = new Map<number, 'previous' | 'current' | 'next'>([
  [-1, 'previous'],
  [0, 'current'],
  [1, 'next'],
]);

/** The name of the selected week, with the buttons that change it. */
export function WeekPager({ selection }: { selection: DateSelection }): ReactNode {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  const { selectedDate, weekStartDate, selectDate, showPreviousWeek, showNextWeek } = selection;
  const weekName = WEEK_NAMES_BY_OFFSET.get(selection.weekOffset);
  const dateRange = useWeekRangeText(weekStartDate);
  return (
    <Row gap={0} style={styles.row}>
      <Column fill>
        <Text aria-live="polite" variant="captionStrong" size={14}>
          {weekName ? t(`meals.week.${weekName}`) : dateRange}
        </Text>
      </Column>
      {selectedDate !== today && (
        <Touchable onPress={() => selectDate(today)}>
          <Badge color="accentText" label={t('meals.week.today')} />
        </Touchable>
      )}
      <IconButton
        icon="chevron-back"
        variant="plain"
        label={t('meals.week.showPrevious')}
        disabled={!showPreviousWeek}
        onPress={showPreviousWeek}
      />
      <IconButton
        icon="chevron-forward"
        variant="plain"
        label={t('meals.week.showNext')}
        disabled={!showNextWeek}
        onPress={showNextWeek}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -10, marginBottom: -12 },
});
