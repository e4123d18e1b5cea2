import {
  DAYS_PER_WEEK,
  findTrainingMeal,
  getWeekStartDate,
  listDates,
  type Profile,
} from '@macrocycle/core';
import sortBy from 'lodash/sortBy';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Section, Text, TimeField, Touchable } from '@/components/ui';
import { RADIUS } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

interface TrainingDaysSectionProps {
  profile: Profile;
  onChange: (changes: Partial<Profile>) => void;
}

export function TrainingDaysSection({ profile, onChange }: TrainingDaysSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { today, weightKg } = useActivePlan();
  const { trainingWeekdays } = profile;
  const meal = findTrainingMeal({ profile, weightKg, date: today });

  function toggleWeekday(weekdayIndex: number): void {
    onChange({ trainingWeekdays: sortBy(xor(trainingWeekdays, [weekdayIndex])) });
  }

  return (
    <Section title={t('training.daysTitle')}>
      <Row gap={0} style={styles.weekdays}>
        {listDates(getWeekStartDate(today), DAYS_PER_WEEK).map((date, weekdayIndex) => {
          const isSelected = trainingWeekdays.includes(weekdayIndex);
          return (
            <Touchable
              key={date}
              role="checkbox"
              aria-checked={isSelected}
              aria-label={formatDate(date, 'weekday')}
              style={styles.weekday}
              onPress={() => toggleWeekday(weekdayIndex)}
            >
              <Card isHighlighted={isSelected} style={styles.weekdayCard}>
                <Text variant="bodyStrong">{formatDate(date, 'narrowWeekday')}</Text>
                <Icon
                  name={isSelected ? 'barbell' : 'add'}
                  color={isSelected ? 'accentText' : 'textMuted'}
                />
              </Card>
            </Touchable>
          );
        })}
      </Row>
      {meal?.trainingRole ? (
        <TimeField
          label={t('training.time')}
          hint={t(`training.highCarbMeal.${meal.trainingRole}`, {
            number: meal.index + 1,
            time: formatTime(meal.time),
          })}
          value={profile.trainingTime}
          onChange={(trainingTime) => onChange({ trainingTime })}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('training.noTrainingHint')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // In a 320-point window, the seven touch targets overflow evenly into the screen padding.
  weekdays: { justifyContent: 'center', marginHorizontal: -2 },
  weekday: { flex: 1, paddingHorizontal: 2 },
  weekdayCard: {
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 0,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
  },
});
