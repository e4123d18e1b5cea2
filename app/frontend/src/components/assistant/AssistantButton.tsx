import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useIsEntitled } from '@/queries/entitlement';

export function AssistantButton(): ReactNode {
  const { t } = useTranslation();
  const isEntitled = useIsEntitled();
  return (
    <IconButton
      icon={{ material: 'robot-outline' }}
      color="accentText"
      label={t('assistant.title')}
      onPress={() => router.navigate(isEntitled ? '/assistant' : '/paywall?next=/assistant')}
    />
  );
}
