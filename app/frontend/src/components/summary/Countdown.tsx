import { DAYS_PER_WEEK, getDietWeek } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';

/** Up to this many days before the target date, the countdown is in days. */
const MAX_DAY_COUNT = 21;

/** The time to the target date. Renders nothing without a future one. */
export function Countdown(): ReactNode {
  const { t } = useTranslation();
  const { profile, today } = useActivePlan();
  const { daysLeft } = getDietWeek(profile, today);
  if (profile.goal === 'health' || daysLeft === null || daysLeft <= 0) return null;

  const duration =
    daysLeft > MAX_DAY_COUNT
      ? t('summary.countdown.weeks', { count: Math.round(daysLeft / DAYS_PER_WEEK) })
      : t('summary.countdown.days', { count: daysLeft });
  return (
    <Row gap={4} style={{ flexShrink: 1 }}>
      <Icon
        name={profile.goal === 'competition' ? 'trophy-outline' : 'calendar-outline'}
        size={14}
        color="textMuted"
      />
      <Text variant="caption" color="textMuted">
        <Text variant="captionStrong">{duration}</Text> {t(`summary.countdown.${profile.goal}`)}
      </Text>
    </Row>
  );
}
