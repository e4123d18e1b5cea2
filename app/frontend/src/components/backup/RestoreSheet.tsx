import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Column, Sheet, showToast } from '@/components/ui';
import { useRestoreBackup, type PickBackupMutation } from '@/queries/backup';

import { BackupContents } from './BackupContents';
import { RejectedFileSheet } from './RejectedFileSheet';

interface RestoreSheetProps {
  pickMutation: PickBackupMutation;
  hasExistingData: boolean;
}

/** Open while `pickMutation` holds a file: asks to confirm a valid backup, or names the error. */
export function RestoreSheet({ pickMutation, hasExistingData }: RestoreSheetProps): ReactNode {
  const { t } = useTranslation();
  const restoreMutation = useRestoreBackup();
  const { data: pickedBackup, mutate: pickBackup, reset: closeSheet } = pickMutation;

  function handleRestored(): void {
    closeSheet();
    showToast({ message: t('backup.restored') });
  }

  if (!pickedBackup) return null;
  if ('errorCode' in pickedBackup) {
    return (
      <RejectedFileSheet {...pickedBackup} onPickAgain={() => pickBackup()} onClose={closeSheet} />
    );
  }
  return (
    <Sheet title={t('backup.preview.title')} onClose={closeSheet}>
      <BackupContents backup={pickedBackup.backup} />
      {hasExistingData && <Banner icon="warning-outline" message={t('backup.preview.warning')} />}
      <Column gap={8}>
        <Button
          label={t(hasExistingData ? 'backup.preview.replace' : 'backup.preview.restore')}
          isLoading={restoreMutation.isPending}
          onPress={() => restoreMutation.mutate(pickedBackup.backup, handleRestored)}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={restoreMutation.isPending}
          onPress={closeSheet}
        />
      </Column>
    </Sheet>
  );
}
