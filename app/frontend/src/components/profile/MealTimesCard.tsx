import { calculateMealTimes, countMinutesBetween, type MealSchedule } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimeFigure } from '@/components/nutrition';
import { Card, Column, Icon, Overline, Row, Text, useTheme } from '@/components/ui';
import { RADIUS } from '@/constants/layout';

const MARKER_SIZE = 20;
const TRACK_HEIGHT = 4;

/** The meal times of `schedule`, marked on the waking day and listed under it. */
export function MealTimesCard({ schedule }: { schedule: MealSchedule }): ReactNode {
  const { t } = useTranslation();
  const { colors, isLargeText } = useTheme();
  const { wakeTime, sleepTime } = schedule;
  const mealTimes = calculateMealTimes(schedule);
  const awakeMinutes = countMinutesBetween(wakeTime, sleepTime);
  return (
    <Card style={styles.card}>
      <Overline>{t('profile.mealTimes.title')}</Overline>
      <Row gap={10}>
        <Icon name="sunny" color="textMuted" />
        <View style={[styles.track, { backgroundColor: colors.border }]}>
          {mealTimes.map((time) => (
            <View
              key={time}
              style={[
                styles.marker,
                { backgroundColor: colors.accent, borderColor: colors.surface },
                { left: `${(100 * countMinutesBetween(wakeTime, time)) / awakeMinutes}%` },
              ]}
            />
          ))}
        </View>
        <Icon name="moon" size={18} color="textMuted" />
      </Row>
      <Row wrap gap={10}>
        {mealTimes.map((time, index) => (
          <Column key={time} accessible style={{ width: isLargeText ? '47%' : '30%' }}>
            <Text variant="caption" color="textMuted">
              {t('nutrition.mealName', { number: index + 1 })}
            </Text>
            <TimeFigure time={time} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14, marginTop: 4 },
  track: { flex: 1, height: TRACK_HEIGHT, borderRadius: RADIUS.pill },
  marker: {
    position: 'absolute',
    top: (TRACK_HEIGHT - MARKER_SIZE) / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
  },
});
