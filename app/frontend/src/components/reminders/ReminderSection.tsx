import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { SegmentedRow } from '@/components/settings/SegmentedRow';
import { Banner, ListCard, ListRow, Section, Switch } from '@/components/ui';
import { REMINDER_LEAD_MINUTES } from '@/constants/settings';
import { useNotificationPermission, useRequestNotificationPermission } from '@/queries/reminders';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import { useServices } from '@/services/services';

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { openExactAlarmSettings } = useServices().notifications;
  const { areRemindersEnabled, reminderLeadMinutes } = useSettings();
  const updateSettings = useUpdateSettings();
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();
  const lacksPermission = permission === 'denied' || permission === 'undetermined';

  // The setting stays on after a denial, so that a grant in the system settings is the only step left.
  function setRemindersEnabled(isEnabled: boolean): void {
    updateSettings.mutate({ areRemindersEnabled: isEnabled, hasAnsweredReminderOffer: true });
    if (isEnabled) requestPermission.mutate();
  }

  return (
    <Section title={t('reminders.section')}>
      <ListCard>
        <ListRow
          icon="notifications"
          title={t('reminders.title')}
          subtitle={t('reminders.subtitle')}
          trailing={
            <Switch
              label={t('reminders.title')}
              value={areRemindersEnabled}
              onChange={setRemindersEnabled}
            />
          }
        />
        {areRemindersEnabled && (
          <SegmentedRow
            label={t('reminders.leadTime')}
            options={REMINDER_LEAD_MINUTES.map((minutes) => ({
              value: minutes,
              label: minutes === 0 ? t('reminders.noLeadTime') : t('units.minutes', { minutes }),
            }))}
            value={reminderLeadMinutes}
            onChange={(minutes) => updateSettings.mutate({ reminderLeadMinutes: minutes })}
          />
        )}
        {areRemindersEnabled && openExactAlarmSettings && (
          <ListRow
            icon="alarm"
            title={t('reminders.exactAlarms.title')}
            subtitle={t('reminders.exactAlarms.subtitle')}
            onPress={() => void openExactAlarmSettings()}
          />
        )}
      </ListCard>
      {areRemindersEnabled && lacksPermission && !requestPermission.isPending && (
        <Banner
          icon="notifications-off-outline"
          iconColor="danger"
          message={t(`reminders.permission.${permission}.message`)}
          action={{
            label: t(`reminders.permission.${permission}.action`),
            onPress: () =>
              permission === 'denied' ? void Linking.openSettings() : requestPermission.mutate(),
          }}
        />
      )}
    </Section>
  );
}
