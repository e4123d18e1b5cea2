import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { Button, ButtonRow, Card, ListRow, showToast } from '@/components/ui';
import { useRequestNotificationPermission } from '@/queries/reminders';
import { useSettings, useUpdateSettings } from '@/queries/settings';
import type { PermissionAnswer } from '@/services/permission';

/** Offers meal reminders until the user answers, here or in Settings. */
export function ReminderOfferCard(): ReactNode {
  const { t } = useTranslation();
  const { hasAnsweredReminderOffer } = useSettings();
  const updateSettings = useUpdateSettings();

  function showPermissionToast(answer: PermissionAnswer): void {
    if (answer === 'granted') {
      showToast({ message: t('reminders.offer.accepted') });
      return;
    }
    showToast({
      message: t('reminders.offer.denied'),
      action: { label: t('reminders.offer.allow'), onPress: () => void Linking.openSettings() },
    });
  }

  const requestPermission = useRequestNotificationPermission(showPermissionToast);

  function acceptOffer(): void {
    updateSettings.mutate({ areRemindersEnabled: true, hasAnsweredReminderOffer: true }, () =>
      requestPermission.mutate(),
    );
  }

  if (hasAnsweredReminderOffer) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        icon="notifications"
        title={t('reminders.offer.title')}
        subtitle={t('reminders.offer.description')}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={t('reminders.offer.decline')}
          onPress={() => updateSettings.mutate({ hasAnsweredReminderOffer: true })}
        />
        <Button
          variant="secondary"

          isCompact
          label={t('reminders.offer.accept')}
          onPress={acceptOffer}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 4 },
});
