import type { Profile } from '@macrocycle/core';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, StackHeader, Text } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useEditProfile } from '@/queries/profile';

import { useEditorExit } from './useEditorExit';

interface ProfileDraftScreenProps {
  title: string;
  description: string;
  /** The unsaved values of the profile fields that the screen edits. */
  draft: Partial<Profile>;
  children: ReactNode;
}

/** The frame of a screen that edits some profile fields and saves them with one button. */
export function ProfileDraftScreen({
  title,
  description,
  draft,
  children,
}: ProfileDraftScreenProps): ReactNode {
  const { t } = useTranslation();
  const { profile } = useActivePlan();
  const editProfile = useEditProfile();
  const hasChanges = !isEqual({ ...profile, ...draft }, profile);
  const closeAfterSave = useEditorExit(hasChanges);

  function saveDraft(): void {
    editProfile.mutate((storedProfile) => ({ ...storedProfile, ...draft }), closeAfterSave);
  }

  return (
    <Screen
      header={<StackHeader title={title} />}
      footer={
        <Button
          label={t('common.save')}
          disabled={!hasChanges}
          isLoading={editProfile.isPending}
          onPress={saveDraft}
        />
      }
    >
      <Text color="textMuted">{description}</Text>
      {children}
    </Screen>
  );
}
