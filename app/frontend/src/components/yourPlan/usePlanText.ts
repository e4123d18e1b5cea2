import {
  getDietWeek,
  hasTargetDatePassed,
  type LocalDate,
  type TargetStatus,
} from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

interface PlanText {
  /** "Show day", "Event day" or "General health". */
  goalLabel: string;
  /** "Week 9 of 16", "Week 9" without a target date, or "At maintenance" after it. */
  weekLabel: string;
  /** Formats a whole number with its sign. */
  formatChange: (change: number) => string;
  /** Includes the year unless it is the current one. */
  formatPlanDate: (date: LocalDate) => string;
  describeTargetStatus: (targetStatus: TargetStatus) => string;
}

/** The phrases that Your plan, the check-in and the goal result share. */
export function usePlanText(): PlanText {
  const { t } = useTranslation();
  const { profile, today } = useActivePlan();
  const { formatDate, formatNumber } = useFormatter();
  const { formatWeight } = useWeightFormatter(profile.units);

  function getWeekLabel(): string {
    if (hasTargetDatePassed(profile, today)) return t('yourPlan.afterLastWeek');
    const { weekNumber, weekCount } = getDietWeek(profile, today);
    return weekCount === null
      ? t('yourPlan.week', { weekNumber })
      : t('yourPlan.weekOfCount', { weekNumber, weekCount });
  }

  function formatChange(change: number): string {
    const value = formatNumber(Math.abs(change));
    if (Math.round(change) === 0) return value;
    return t(change > 0 ? 'yourPlan.increase' : 'yourPlan.decrease', { value });
  }

  function formatPlanDate(date: LocalDate): string {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDate(date, isCurrentYear ? 'monthDay' : 'full');
  }

  function describeTargetStatus(status: TargetStatus): string {
    const target = formatWeight(status.targetWeightKg);
    if (status.kind !== 'unreachable') {
      const gap = formatWeight(status.gapKg);
      return t(`yourPlan.forecast.target.${status.kind}`, { target, gap });
    }
    const weights = { target, reachableWeight: formatWeight(status.reachableWeightKg) };
    if (status.reachableDate === null) return t('yourPlan.forecast.target.unreachable', weights);
    const date = formatPlanDate(status.reachableDate);
    return t('yourPlan.forecast.target.reachableLater', { ...weights, date });
  }

  return {
    goalLabel: t(`yourPlan.goalLabel.${profile.goal}`),
    weekLabel: getWeekLabel(),
    formatChange,
    formatPlanDate,
    describeTargetStatus,
  };
}
