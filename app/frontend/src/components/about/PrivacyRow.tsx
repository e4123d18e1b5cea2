import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

export function PrivacyRow(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="lock-closed"
      iconColor="textMuted"
      title={t('about.privacy.title')}
      subtitle={t('about.privacy.subtitle')}
      onPress={() => router.navigate('/privacy')}
    />
  );
}
