import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import { usePickBackup } from '@/queries/backup';

import { RestoreSheet } from './RestoreSheet';

export function RestoreBackupButton(): ReactNode {
  const { t } = useTranslation();
  const pickMutation = usePickBackup();
  return (
    <>
      <Button
        variant="text"
        isCompact
        label={t('backup.restore.title')}
        isLoading={pickMutation.isPending}
        onPress={() => pickMutation.mutate()}
      />
      <RestoreSheet pickMutation={pickMutation} hasExistingData={false} />
    </>
  );
}
