import {
  countDaysBetween,
  getDietWeek,
  getWeightDirection,
  MAX_FINAL_ENTRY_DISTANCE_DAYS,
  type GoalResult,
  type LocalDate,
} from '@macrocycle/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Text } from '@/components/ui';
import { LogWeightSheet } from '@/components/weight/LogWeightSheet';
import { FigureColumns, IconHeading } from '@/components/yourPlan/cardParts';
import { getTargetDateIcon } from '@/components/yourPlan/icons';
import { usePlanText } from '@/components/yourPlan/usePlanText';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useGoalResult } from '@/queries/planOverview';

function ResultFigures({ result }: { result: GoalResult }): ReactNode {
  const { t } = useTranslation();
  const { units, targetWeightKg } = useActivePlan().profile;
  const { formatWeight, formatWeightValue, weightUnit: unit } = useWeightFormatter(units);
  const { startWeightKg, finalWeightKg, lossKg, aboveTargetKg } = result;
  const changeLabel = t(`goalResult.change.${getWeightDirection(lossKg, units)}`);
  return (
    <>
      <FigureColumns
        figures={[
          { label: t('goalResult.startWeight'), value: formatWeightValue(startWeightKg), unit },
          { label: t('goalResult.finalWeight'), value: formatWeightValue(finalWeightKg), unit },
          { label: changeLabel, value: formatWeightValue(Math.abs(lossKg)), unit },
        ]}
      />
      {aboveTargetKg !== null && targetWeightKg !== null && (
        <Text size={15}>
          {t(`goalResult.target.${getWeightDirection(-aboveTargetKg, units)}`, {
            gap: formatWeight(Math.abs(aboveTargetKg)),
            target: formatWeight(targetWeightKg),
          })}
        </Text>
      )}
    </>
  );
}

/** Marks `targetDate`, which is today or earlier, and afterwards asks for the next goal. */
export function GoalResultCard({ targetDate }: { targetDate: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatPlanDate } = usePlanText();
  const { profile, today } = useActivePlan();
  const { data: result } = useGoalResult();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTargetDay = today === targetDate;
  const goal = profile.goal === 'competition' ? 'competition' : 'event';
  const date = formatPlanDate(targetDate);
  const { weekNumber: count } = getDietWeek(profile, targetDate);
  const phase = isTargetDay ? 'targetDay' : 'afterTargetDay';
  const isTodayNearTarget = countDaysBetween(targetDate, today) <= MAX_FINAL_ENTRY_DISTANCE_DAYS;

  return (
    <Card isHighlighted>
      <IconHeading
        icon={getTargetDateIcon(goal)}
        title={t(`goalResult.${phase}.title.${goal}`)}
        description={t(`goalResult.${phase}.description`, { count, date })}
      />
      {result && <ResultFigures result={result} />}
      {result === null && (
        <>
          <Text size={15}>{t(`goalResult.${phase}.noFinalWeight`, { date })}</Text>
          <Button
            variant="secondary"
            isCompact
            label={t('goalResult.logFinalWeight')}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      {!isTargetDay && (
        <Button
          isCompact
          label={t('goalResult.nextGoal')}
          onPress={() => router.navigate('/profile')}
        />
      )}
      {isSheetOpen && (
        <LogWeightSheet
          initialDate={isTodayNearTarget ? today : targetDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}
