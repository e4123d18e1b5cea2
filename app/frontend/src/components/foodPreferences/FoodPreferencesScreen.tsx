import without from 'lodash/without';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileDraftScreen } from '@/components/profile/ProfileDraftScreen';
import { Section } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';

import { ExcludedFoodList } from './ExcludedFoodList';
import { FoodPreferenceFields } from './FoodPreferenceFields';

export function FoodPreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useActivePlan();
  const [foodPreferences, setFoodPreferences] = useState(profile.foodPreferences);
  const { excludedFoodIds } = foodPreferences;

  function allowFood(foodId: string): void {
    setFoodPreferences({ ...foodPreferences, excludedFoodIds: without(excludedFoodIds, foodId) });
  }

  return (
    <ProfileDraftScreen
      title={t('foodPreferences.title')}
      description={t('foodPreferences.description')}
      draft={{ foodPreferences }}
    >
      <FoodPreferenceFields value={foodPreferences} onChange={setFoodPreferences} />
      <Section title={t('foodPreferences.neverSuggest.title')}>
        <ExcludedFoodList foodIds={excludedFoodIds} onRemove={allowFood} />
      </Section>
    </ProfileDraftScreen>
  );
}
