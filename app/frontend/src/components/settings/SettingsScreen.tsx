import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupSection } from '@/components/backup/BackupSection';
import { SubscriptionSection } from '@/components/paywall/SubscriptionSection';
import { Screen, TabHeader } from '@/components/ui';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.settings')} overline={t('settings.overline')} />}>
      <SubscriptionSection />
      <BackupSection />
    </Screen>
  );
}
