import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutSection } from '@/components/about/AboutSection';
import { BackupSection } from '@/components/backup/BackupSection';
import { SubscriptionSection } from '@/components/paywall/SubscriptionSection';
import { ReminderSection } from '@/components/reminders/ReminderSection';
import { Screen, TabHeader } from '@/components/ui';

import { DeleteAllDataButton } from './DeleteAllDataButton';
import { DietSection } from './DietSection';
import { DisplaySection } from './DisplaySection';
import { ProfileCard } from './ProfileCard';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TabHeader title={t('tabs.settings')} overline={t('about.appName')} />}>
      <ProfileCard />
      <DietSection />
      <ReminderSection />
      <DisplaySection />
      <SubscriptionSection />
      <BackupSection />
      <AboutSection />
      <DeleteAllDataButton />
    </Screen>
  );
}
