import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { runAction, type Action } from '@/actions/action';
import { exportBackup, restoreBackup } from '@/actions/backup';
import { readBackupFile, type Backup, type BackupReadResult } from '@/actions/backupFile';
import { exportCsv } from '@/actions/csvExport';
import { hideToast, showToast } from '@/components/ui/toast';
import type { TextFile } from '@/services/files';
import { useServices } from '@/services/services';

import { DATABASE_KEY, useActionMutation, type ActionMutation } from './database';

export { MAX_BACKUP_MEGABYTES } from '@/actions/backupFile';

export interface FileExport {
  /** Creates the file and opens the share sheet. A failure shows a toast with Retry. */
  shareFile: () => void;
  isPending: boolean;
}

function useFileExport(createFile: Action<undefined, TextFile>): FileExport {
  const { t } = useTranslation();
  const { database, files } = useServices();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: async () => files.shareFile(await runAction(database, createFile, undefined)),
  });

  function shareFile(): void {
    mutateAsync().catch(() =>
      showToast({
        message: t('backup.exportFailed'),
        action: { label: t('common.retry'), onPress: shareFile },
      }),
    );
  }

  return { shareFile, isPending };
}

export function useBackupExport(): FileExport {
  return useFileExport(exportBackup);
}

export function useCsvExport(): FileExport {
  const { t } = useTranslation();
  return useFileExport((context) => exportCsv(context, t));
}

type PickedBackup = BackupReadResult & { fileName: string };
export type PickBackupMutation = UseMutationResult<PickedBackup | null, Error, void>;

/** Opens the file picker and validates the file. The result is null if the user cancels. */
export function usePickBackup(): PickBackupMutation {
  const { t } = useTranslation();
  const { files } = useServices();
  return useMutation({
    mutationFn: async () => {
      const file = await files.pickFile();
      return file && { fileName: file.name, ...(await readBackupFile(file)) };
    },
    onError: () => showToast({ message: t('backup.pickFailed') }),
    // The result can hold years of records.
    gcTime: 0,
  });
}

export function useRestoreBackup(): ActionMutation<Backup> {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useActionMutation(restoreBackup, hideToast);
  return {
    isPending,
    mutate: (backup, onSuccess) =>
      mutate(backup, () => {
        // An invalidated query would render the replaced data once when its screen next opens.
        void queryClient.resetQueries({ queryKey: [DATABASE_KEY], type: 'inactive' });
        onSuccess?.();
      }),
  };
}
