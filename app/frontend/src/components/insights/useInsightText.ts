import {
  getWeightDirection,
  type Insight,
  type InsightStreak,
  type WeightDirection,
} from '@macrocycle/core';
import compact from 'lodash/compact';
import { useTranslation } from 'react-i18next';

import type { insights } from '@/i18n/en/insights';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

export type InsightMessageKey = keyof typeof insights.messages;

interface InsightText {
  messageKey: InsightMessageKey;
  title: string;
  /** The user's figure and one thing to do. */
  text: string;
  /** The user's figure alone. */
  figureText: string;
  /** The dates of the streak, and whether it is an early estimate. Can be empty. */
  footnote: string;
}

function selectMessageKey(insight: Insight, direction: WeightDirection): InsightMessageKey {
  if (insight.kind === 'rate_fast') return 'tooFast';
  if (insight.kind === 'rate_slow') return 'tooSlow';
  if (insight.kind === 'adherence_low') return 'lowAdherence';
  if (direction === 'gain') return 'gaining';
  if (insight.isAtMaintenance) return 'atMaintenance';
  return direction === 'loss' ? 'safeRate' : 'steady';
}

/** Formats the figures of `streak` in the user's units. */
export function useInsightText(streak: InsightStreak): InsightText {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { profile, today } = useActivePlan();
  const { formatWeight } = useWeightFormatter(profile.units);

  function formatDates(): string | null {
    const startDate = formatDate(streak.startDate, 'monthDay');
    const endDate = formatDate(streak.date, 'monthDay');
    const isRepeated = streak.startDate < streak.date;
    if (streak.date >= today) return isRepeated ? t('insights.since', { startDate }) : null;
    return isRepeated ? t('insights.dateRange', { startDate, endDate }) : endDate;
  }

  const direction = getWeightDirection(streak.weeklyLossKg, profile.units);
  const messageKey = selectMessageKey(streak, direction);
  const rate = t(`insights.rate.${direction}`, {
    weight: formatWeight(Math.abs(streak.weeklyLossKg)),
    percent: formatNumber(streak.weeklyLossPct, 1),
  });
  const adherence = formatNumber(streak.adherencePct ?? 0);
  const isRateInsight = streak.kind !== 'adherence_low';
  const notes = [
    formatDates(),
    isRateInsight && streak.isEarlyEstimate && t('insights.earlyEstimate'),
  ];
  return {
    messageKey,
    title: t(`insights.messages.${messageKey}.title`),
    text: t(`insights.messages.${messageKey}.text`, { rate, adherence }),
    figureText: isRateInsight ? rate : t('insights.adherence', { adherence }),
    footnote: compact(notes).join(t('common.separator')),
  };
}
