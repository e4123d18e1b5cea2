import { usePreventRemove } from '@react-navigation/native';
import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useServices } from '@/services/services';

/**
 * Asks for confirmation before the screen is left while `hasChanges`. Returns the function that
 * closes the screen after a save.
 */
export function useEditorExit(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const { nativeControls } = useServices();
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  usePreventRemove(hasChanges && !isSaved, async ({ data }) => {
    const isConfirmed = await nativeControls.requestConfirmation({
      title: t('profile.discard.title'),
      message: t('profile.discard.message'),
      confirmLabel: t('profile.discard.confirm'),
      cancelLabel: t('profile.discard.cancel'),
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  // Navigates only after the render that disables the confirmation.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  return function closeAfterSave() {
    showToast({ message: t('profile.saved') });
    setIsSaved(true);
  };
}
