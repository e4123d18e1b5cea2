import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, Text, useCooldown } from '@/components/ui';
import { useDeleteAllData } from '@/queries/dataDeletion';
import { useServices } from '@/services/services';

export function DeleteAllDataButton(): ReactNode {
  const { t } = useTranslation();
  const { nativeControls } = useServices();
  const { isCoolingDown, startCooldown } = useCooldown();
  const deleteAllData = useDeleteAllData();

  async function confirmDeletion(): Promise<void> {
    startCooldown();
    const isConfirmed = await nativeControls.requestConfirmation({
      title: t('settings.deleteAll.confirmationTitle'),
      message: t('settings.deleteAll.confirmationMessage'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) deleteAllData();
  }

  return (
    <Column gap={8} style={styles.container}>
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('settings.deleteAll.title')}
        disabled={isCoolingDown}
        onPress={confirmDeletion}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('settings.deleteAll.hint')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: 12 },
});
