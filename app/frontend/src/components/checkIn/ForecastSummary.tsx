import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CheckInReview } from '@/actions/checkIns';
import { Banner, ListCard, ListRow } from '@/components/ui';
import { getTargetDateIcon } from '@/components/yourPlan/icons';
import { usePlanText } from '@/components/yourPlan/usePlanText';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

/** The weight on the target date with and without the proposal. Renders nothing without a date. */
export function ForecastSummary({ review }: { review: CheckInReview }): ReactNode {
  const { t } = useTranslation();
  const { goal, units } = useActivePlan().profile;
  const { formatWeight } = useWeightFormatter(units);
  const { goalLabel, describeTargetStatus } = usePlanText();
  const { proposedForecast } = review;
  const { forecast, targetStatus } = review.overview;
  if (!forecast) return null;

  const weight = formatWeight((proposedForecast ?? forecast).forecastWeightKg);
  const subtitleParts = compact([
    proposedForecast &&
      t('checkIn.forecast.unchanged', { weight: formatWeight(forecast.forecastWeightKg) }),
    targetStatus &&
      t('checkIn.forecast.target', { weight: formatWeight(targetStatus.targetWeightKg) }),
  ]);
  return (
    <>
      <ListCard>
        <ListRow
          icon={getTargetDateIcon(goal)}
          title={t('checkIn.forecast.title', { day: goalLabel, weight })}
          subtitle={subtitleParts.join(t('common.separator'))}
        />
      </ListCard>
      {targetStatus?.kind === 'unreachable' && (
        <Banner icon="shield-checkmark-outline" message={describeTargetStatus(targetStatus)} />
      )}
    </>
  );
}
