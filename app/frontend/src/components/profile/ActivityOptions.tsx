import { ACTIVITY_FACTORS, type ActivityFactor } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ErrorText, OptionCard, type IconName } from '@/components/ui';

import { useProfileField } from './useProfileForm';

const ACTIVITY_LEVELS = {
  1.2: { name: 'sedentary', icon: 'desktop' },
  1.375: { name: 'light', icon: 'walk' },
  1.55: { name: 'moderate', icon: 'barbell' },
  1.725: { name: 'high', icon: 'flame' },
  1.9: { name: 'extreme', icon: 'flash' },
} as const satisfies Record<ActivityFactor, { name: string; icon: IconName }>;

export function ActivityOptions(): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useProfileField('activity');
  return (
    <>
      {error ? <ErrorText>{error}</ErrorText> : null}
      <Column role="radiogroup" aria-label={t('profile.fields.activity')} gap={8}>
        {ACTIVITY_FACTORS.map((activity) => {
          const { name, icon } = ACTIVITY_LEVELS[activity];
          return (
            <OptionCard
              key={activity}
              title={t(`profile.activity.${name}.title`)}
              description={t(`profile.activity.${name}.description`)}
              icon={icon}
              isSelected={activity === value}
              onPress={() => setValue(activity)}
            />
          );
        })}
      </Column>
    </>
  );
}
