import {
  calculateMealTimes,
  isValidSleepSchedule,
  MEALS_PER_DAY_RANGE,
  suggestMealCount,
  type MealSchedule,
} from '@macrocycle/core';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Field, FieldRow, SegmentedControl, TimeField } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { MealTimesCard } from './MealTimesCard';
import { useProfileField } from './useProfileForm';

const MEAL_COUNTS = range(MEALS_PER_DAY_RANGE.min, MEALS_PER_DAY_RANGE.max + 1);

interface MealCountBannerProps {
  schedule: MealSchedule;
  onSelectCount: (mealCount: number) => void;
}

/** Says when `mealsPerDay` is too high or too low for the waking day. */
function MealCountBanner({ schedule, onSelectCount }: MealCountBannerProps): ReactNode {
  const { t } = useTranslation();
  const { mealsPerDay } = schedule;
  const mealCount = calculateMealTimes(schedule).length;
  if (mealCount < mealsPerDay) {
    return <Banner message={t('profile.mealTimes.reduced', { mealCount, mealsPerDay })} />;
  }

  const suggestedCount = suggestMealCount(schedule);
  if (suggestedCount === null) return null;
  return (
    <Banner
      icon="bulb-outline"
      message={t('profile.mealTimes.suggested', { mealCount: suggestedCount })}
      action={{
        label: t('profile.mealTimes.useSuggested', { mealCount: suggestedCount }),
        onPress: () => onSelectCount(suggestedCount),
      }}
    />
  );
}

export function ScheduleFields(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const wakeTime = useProfileField('wakeTime');
  const sleepTime = useProfileField('sleepTime');
  const mealsPerDay = useProfileField('mealsPerDay');
  const schedule = {
    wakeTime: wakeTime.value,
    sleepTime: sleepTime.value,
    mealsPerDay: mealsPerDay.value,
  };
  return (
    <>
      <FieldRow>
        <TimeField
          label={t('profile.fields.wakeTime')}
          value={wakeTime.value}
          onChange={(time) => {
            wakeTime.setValue(time);
            sleepTime.validateField();
          }}
        />
        <TimeField
          label={t('profile.fields.sleepTime')}
          error={sleepTime.error}
          value={sleepTime.value}
          onChange={(time) => {
            sleepTime.setValue(time);
            sleepTime.validateField();
          }}
        />
      </FieldRow>
      <Field label={t('profile.fields.mealsPerDay')}>
        <SegmentedControl
          label={t('profile.fields.mealsPerDay')}
          options={MEAL_COUNTS.map((value) => ({ value, label: formatNumber(value) }))}
          value={mealsPerDay.value}
          onChange={mealsPerDay.setValue}
        />
      </Field>
      {isValidSleepSchedule(schedule) && (
        <>
          <MealCountBanner schedule={schedule} onSelectCount={mealsPerDay.setValue} />
          <MealTimesCard schedule={schedule} />
        </>
      )}
    </>
  );
}
