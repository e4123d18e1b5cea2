import { getDietWeek } from '@macrocycle/core';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, ProgressBar, Row, Text, useTheme } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';

import { usePlanText } from './usePlanText';

/** Above this count the segments are too narrow, and a continuous bar replaces them. */
const MAX_SEGMENT_COUNT = 26;

function WeekBar({ weekNumber, weekCount }: { weekNumber: number; weekCount: number }): ReactNode {
  const { colors } = useTheme();
  if (weekCount > MAX_SEGMENT_COUNT) {
    return <ProgressBar fraction={weekNumber / weekCount} color="accent" />;
  }
  return (
    <Row gap={3}>
      {range(weekCount).map((weekIndex) => (
        <View
          key={weekIndex}
          style={[
            styles.segment,
            { backgroundColor: weekIndex < weekNumber ? colors.accent : colors.border },
          ]}
        />
      ))}
    </Row>
  );
}

/** The current week of the diet, above a bar of all its weeks if it has a target date. */
export function WeekProgress(): ReactNode {
  const { profile, today } = useActivePlan();
  const { weekLabel } = usePlanText();
  const { weekNumber, weekCount } = getDietWeek(profile, today);
  return (
    <Column gap={8}>
      <Text variant="bodyStrong">{weekLabel}</Text>
      {weekCount !== null && <WeekBar weekNumber={weekNumber} weekCount={weekCount} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 22, borderRadius: 4 },
});
