import { usePreventRemove } from '@react-navigation/native';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import type { ConfirmationRequest } from '@/services/nativeControls';
import { useServices } from '@/services/services';

type Navigate = () => void;

/**
 * Shows `request` before the screen is left while `hasChanges`. Returns a function that leaves the
 * screen through `navigate` without asking.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  request: ConfirmationRequest,
): (navigate: Navigate) => void {
  const { nativeControls } = useServices();
  const navigation = useNavigation();
  const [pendingExit, setPendingExit] = useState<{ navigate: Navigate } | null>(null);

  usePreventRemove(hasChanges && !pendingExit, async ({ data }) => {
    if (await nativeControls.requestConfirmation(request)) navigation.dispatch(data.action);
  });
  // An effect, because the guard stays active until the next render.
  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  return (navigate) => setPendingExit((exit) => exit ?? { navigate });
}
