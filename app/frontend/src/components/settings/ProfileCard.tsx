import { calculateAgeYears, calculateMealTimes, convertCmToFeetAndInches } from '@macrocycle/core';
import { router } from 'expo-router';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_ICONS } from '@/components/profile/GoalOptions';
import {
  Button,
  Card,
  Column,
  Divider,
  Figure,
  IconTile,
  Overline,
  Row,
  Text,
  useTheme,
} from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

const FIGURE_SIZE = 28;

function Measurement({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column accessible style={styles.measurement}>
      <Overline>{label}</Overline>
      <Row gap={4}>{children}</Row>
    </Column>
  );
}

function HeightFigure(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { heightCm, units } = useActivePlan().profile;
  if (units === 'metric') {
    return <Figure size={FIGURE_SIZE} value={formatNumber(heightCm)} unit={t('profile.unit.cm')} />;
  }

  const { feet, inches } = convertCmToFeetAndInches(heightCm);
  return (
    <>
      <Figure size={FIGURE_SIZE} value={formatNumber(feet)} unit={t('profile.unit.feet')} />
      <Figure size={FIGURE_SIZE} value={formatNumber(inches)} unit={t('profile.unit.inches')} />
    </>
  );
}

export function ProfileCard(): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { formatDate, formatNumber } = useFormatter();
  const { profile, today, weightKg } = useActivePlan();
  const { formatWeightValue, weightUnit } = useWeightFormatter(profile.units);
  const { goal, targetDate } = profile;
  const details = compact([
    t('settings.profile.person', {
      sex: t(`profile.sex.${profile.sex}`),
      age: formatNumber(calculateAgeYears(profile.birthDate, today)),
    }),
    goal !== 'health' &&
      targetDate &&
      t(`settings.profile.targetDate.${goal}`, { date: formatDate(targetDate, 'monthDay') }),
  ]);

  return (
    <Card>
      <Row gap={12}>
        {!isLargeText && <IconTile icon={GOAL_ICONS[goal]} size={48} />}
        <Column fill gap={2}>
          <Text variant="heading">{t(`profile.goal.${goal}.title`)}</Text>
          <Text variant="caption" color="textMuted">
            {details.join(t('common.separator'))}
          </Text>
        </Column>
      </Row>
      <Divider />
      <Row wrap gap={12}>
        <Measurement label={t('settings.profile.weight')}>
          <Figure size={FIGURE_SIZE} value={formatWeightValue(weightKg)} unit={weightUnit} />
        </Measurement>
        <Measurement label={t('settings.profile.height')}>
          <HeightFigure />
        </Measurement>
        <Measurement label={t('settings.profile.meals')}>
          <Figure
            size={FIGURE_SIZE}
            value={formatNumber(calculateMealTimes(profile).length)}
            unit={t('settings.profile.perDay')}
          />
        </Measurement>
      </Row>
      <Button
        icon="create-outline"
        label={t('settings.profile.edit')}
        onPress={() => router.navigate('/profile')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  measurement: { flexGrow: 1 },
});
