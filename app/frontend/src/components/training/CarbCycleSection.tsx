import {
  addDays,
  alignCycleWithTraining,
  getWeekStartDate,
  swapDayTypes,
  type DayType,
  type EnergyPlan,
  type Profile,
} from '@macrocycle/core';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayTypeBars } from '@/components/nutrition';
import { Badge, Banner, Column, ListCard, MenuButton, Row, Section, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import type { MenuAction } from '@/services/nativeControls';

interface CarbCycleSectionProps extends Pick<EnergyPlan, 'targetsByDayType'> {
  profile: Profile;
  onChange: (weeklyCycle: DayType[]) => void;
}

/** The day type of each weekday. Day types only swap, so their counts stay fixed. */
export function CarbCycleSection({
  profile,
  targetsByDayType,
  onChange,
}: CarbCycleSectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { today } = useActivePlan();
  const { weeklyCycle, trainingWeekdays } = profile;
  const alignedCycle = alignCycleWithTraining(weeklyCycle, trainingWeekdays);
  const weekdays = weeklyCycle.map((dayType, index) => ({
    index,
    dayType,
    name: formatDate(addDays(getWeekStartDate(today), index), 'weekday'),
    carbs: t(trainingWeekdays.includes(index) ? 'training.trainingDayCarbs' : 'training.carbs', {
      grams: formatNumber(targetsByDayType[dayType].carbG),
    }),
  }));

  function listSwapActions(index: number): MenuAction[] {
    return weekdays
      .filter((other) => other.dayType !== weeklyCycle[index])
      .map((other) => ({
        title: t('training.swapWith', {
          weekday: other.name,
          dayType: t(`nutrition.dayTypeShort.${other.dayType}`),
        }),
        onPress: () => onChange(swapDayTypes(weeklyCycle, index, other.index)),
      }));
  }

  return (
    <Section title={t('training.cycleTitle')}>
      <Text variant="caption" color="textMuted">
        {t('training.cycleHint')}
      </Text>
      {!isEqual(alignedCycle, weeklyCycle) && (
        <Banner
          icon="bulb-outline"
          message={t('training.misaligned')}
          action={{ label: t('training.align'), onPress: () => onChange(alignedCycle) }}
        />
      )}
      <ListCard>
        {weekdays.map(({ index, dayType, name, carbs }) => (
          <Row key={index} gap={4} style={styles.row}>
            <Row fill wrap justify="space-between">
              <Column style={styles.weekday}>
                <Text variant="bodyStrong">{name}</Text>
                <Text variant="caption" color="textMuted">
                  {carbs}
                </Text>
              </Column>
              <Badge
                color="carb"
                label={t(`nutrition.dayTypeShort.${dayType}`)}
                leading={<DayTypeBars dayType={dayType} />}
              />
            </Row>
            <MenuButton
              icon="swap-vertical"
              variant="plain"
              color="textMuted"
              label={t('training.swapDay', { weekday: name })}
              actions={listSwapActions(index)}
            />
          </Row>
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -10, paddingVertical: 8 },
  weekday: { flexShrink: 1 },
});
