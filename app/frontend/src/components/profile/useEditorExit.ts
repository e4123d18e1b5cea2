import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast, useDiscardGuard } from '@/components/ui';

/**
 * Asks for confirmation before the screen is left while `hasChanges`. Returns the function that
 * closes the screen after a save.
 */
export function useEditorExit(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const leaveScreen = useDiscardGuard(hasChanges, t('profile.discard', { returnObjects: true }));

  return function closeAfterSave() {
    showToast({ message: t('profile.saved') });
    leaveScreen(() => router.back());
  };
}
