import type { Profile } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileDraftScreen } from '@/components/profile/ProfileDraftScreen';
import { QueryContent } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { usePlanBasis } from '@/queries/planOverview';

import { CarbCycleSection } from './CarbCycleSection';
import { TrainingDaysSection } from './TrainingDaysSection';

export function TrainingScreen(): ReactNode {
  const { t } = useTranslation();
  const { profile } = useActivePlan();
  const basisQuery = usePlanBasis();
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
      <QueryContent query={basisQuery}>
        {(basis) =>
          basis && (
            <CarbCycleSection
              profile={editedProfile}
              targetsByDayType={basis.energyPlan.targetsByDayType}
              onChange={(weeklyCycle) => updateDraft({ weeklyCycle })}
            />
          )
        }
      </QueryContent>
    </ProfileDraftScreen>
  );
}
