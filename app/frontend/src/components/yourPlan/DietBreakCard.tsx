import {
  canStartDietBreak,
  endDietBreak,
  hasTargetDatePassed,
  startDietBreak,
} from '@macrocycle/core';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, showUndoToast, useCooldown } from '@/components/ui';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useEditProfile } from '@/queries/profile';

import { IconHeading } from './cardParts';
import { DIET_BREAK_ICON } from './icons';
import { useDietBreakText } from './useDietBreakText';

interface DietBreakCardProps {
  /** The weight on the target date if a break starts today. */
  forecastWeightKg: number | null;
}

/** Starts or ends a diet break. Renders nothing if the plan has no deficit to pause. */
export function DietBreakCard({ forecastWeightKg }: DietBreakCardProps): ReactNode {
  const { t } = useTranslation();
  const { profile, weightKg, today } = useActivePlan();
  const { formatWeight } = useWeightFormatter(profile.units);
  const { mutate: editProfile, isPending } = useEditProfile();
  const { isCoolingDown, startCooldown } = useCooldown();
  const runningText = useDietBreakText();
  const isRunning = runningText !== null && !hasTargetDatePassed(profile, today);
  if (!isRunning && !canStartDietBreak({ profile, weightKg, date: today })) return null;

  const offerText = {
    title: t('yourPlan.dietBreak.title'),
    description: compact([
      t('yourPlan.dietBreak.description'),
      forecastWeightKg !== null &&
        t('yourPlan.dietBreak.forecast', { weight: formatWeight(forecastWeightKg) }),
    ]).join(' '),
  };

  function restoreDietBreaks(): void {
    const { dietBreakStartDates, dietResumeDates } = profile;
    editProfile((storedProfile) => ({ ...storedProfile, dietBreakStartDates, dietResumeDates }));
  }

  function toggleDietBreak(): void {
    const applyChange = isRunning ? endDietBreak : startDietBreak;
    startCooldown();
    editProfile(
      (storedProfile) => applyChange(storedProfile, today),
      () =>
        showUndoToast(
          t(isRunning ? 'yourPlan.dietBreak.ended' : 'yourPlan.dietBreak.started'),
          restoreDietBreaks,
        ),
    );
  }

  return (
    <Card isHighlighted={isRunning}>
      <IconHeading icon={DIET_BREAK_ICON} {...(runningText ?? offerText)} />
      <Button
        variant="secondary"
        isCompact
        label={t(isRunning ? 'yourPlan.dietBreak.end' : 'yourPlan.dietBreak.start')}
        disabled={isPending || isCoolingDown}
        onPress={toggleDietBreak}
      />
    </Card>
  );
}
