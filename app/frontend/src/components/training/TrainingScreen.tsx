import type { Profile } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileDraftScreen } from '@/components/profile/ProfileDraftScreen';
import { useActivePlan } from '@/queries/activePlan';

import { CarbCycleSection } from './CarbCycleSection';
import { TrainingDaysSection } from './TrainingDaysSection';

export function TrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useActivePlan();
  const [draft, setDraft] = useState<Partial<Profile>>({});
  const editedProfile = { ...profile, ...draft };

  function updateDraft(changes: Partial<Profile>): void {
    setDraft({ ...draft, ...changes });
  }

  return (
    <ProfileDraftScreen
      title={t('training.title')}
      description={t('training.description')}
      draft={draft}
    >
      <TrainingDaysSection profile={editedProfile} onChange={updateDraft} />
      <CarbCycleSection
        profile={editedProfile}
        onChange={(weeklyCycle) => updateDraft({ weeklyCycle })}
      />
    </ProfileDraftScreen>
  );
}
