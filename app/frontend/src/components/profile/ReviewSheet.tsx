import {
  applyProfileAnswers,
  calculateEnergyPlan,
  DAY_TYPES,
  isNewGoal,
  toMacros,
  type DayTargets,
  type PlanBasis,
  type ProfileAnswers,
} from '@macrocycle/core';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayTypeBars, MacroLine, SafetyLimitBanner } from '@/components/nutrition';
import { Button, Column, Figure, ListCard, Row, Sheet, Text, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useSaveProfileAnswers } from '@/queries/profile';

interface TargetsRowProps {
  targets: DayTargets;
  previousKcal: number;
}

function TargetsRow({ targets, previousKcal }: TargetsRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { isLargeText } = useTheme();
  return (
    <Row wrap justify="space-between" style={styles.row}>
      <Column gap={2}>
        <Row>
          <DayTypeBars dayType={targets.dayType} />
          <Text variant="bodyStrong">{t(`nutrition.dayType.${targets.dayType}`)}</Text>
        </Row>
        <MacroLine macros={toMacros(targets)} />
      </Column>
      <Column align={isLargeText ? 'flex-start' : 'flex-end'}>
        <Figure size={28} value={formatNumber(targets.kcal)} unit={t('units.kcal')} />
        {targets.kcal !== previousKcal && (
          <Text variant="caption" color="textMuted">
            {t('profile.review.previousKcal', { kcal: formatNumber(previousKcal) })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

interface ReviewSheetProps {
  answers: ProfileAnswers;
  storedBasis: PlanBasis;
  onClose: () => void;
  onSaved: () => void;
}

/** Shows the targets that `answers` give, and saves the answers on confirmation. */
export function ReviewSheet({
  answers,
  storedBasis,
  onClose,
  onSaved,
}: ReviewSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeight } = useWeightFormatter(answers.units);
  // The snapshot keeps the comparison unchanged between the save and the end of the exit animation.
  const [{ profile, today, weightKg, basis }] = useState({
    ...useActivePlan(),
    basis: storedBasis,
  });
  const saveAnswers = useSaveProfileAnswers();

  const nextProfile = applyProfileAnswers(profile, answers, today);
  const previousTargets = basis.energyPlan.targetsByDayType;
  const nextPlan = calculateEnergyPlan({
    profile: nextProfile,
    weightKg: answers.weightKg,
    date: today,
  });
  const hasNewTargets = !isEqual(nextPlan.targetsByDayType, previousTargets);
  const weight = formatWeight(answers.weightKg);
  const isWeightEdited = answers.weightKg !== weightKg;
  const notes = compact([
    isWeightEdited && t('profile.review.weightEntry', { weight }),
    !isWeightEdited && weightKg !== basis.weightKg && t('profile.review.latestWeight', { weight }),
    isNewGoal(profile, nextProfile, today) && t('profile.review.newGoal'),
    t('profile.review.scope'),
  ]);

  return (
    <Sheet
      title={t(hasNewTargets ? 'profile.review.title' : 'profile.review.unchangedTitle')}
      onClose={onClose}
    >
      <ListCard>
        {DAY_TYPES.map((dayType) => (
          <TargetsRow
            key={dayType}
            targets={nextPlan.targetsByDayType[dayType]}
            previousKcal={previousTargets[dayType].kcal}
          />
        ))}
      </ListCard>
      <SafetyLimitBanner energyPlan={nextPlan} />
      <Text variant="caption" color="textMuted">
        {notes.join(' ')}
      </Text>
      <Button
        label={t('profile.review.save')}
        isLoading={saveAnswers.isPending}
        onPress={() => saveAnswers.mutate(answers, onSaved)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
