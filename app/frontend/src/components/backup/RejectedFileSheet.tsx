import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupErrorCode } from '@/actions/backupFile';
import { Button, Column, ListCard, ListRow, Sheet, Text } from '@/components/ui';
import { MAX_BACKUP_MEGABYTES } from '@/queries/backup';

interface RejectedFileSheetProps {
  fileName: string;
  errorCode: BackupErrorCode;
  onPickAgain: () => void;
  onClose: () => void;
}

export function RejectedFileSheet({
  fileName,
  errorCode,
  onPickAgain,
  onClose,
}: RejectedFileSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet title={t(`backup.error.${errorCode}.title`)} onClose={onClose}>
      <Text color="textMuted">
        {t(`backup.error.${errorCode}.message`, { maxMegabytes: MAX_BACKUP_MEGABYTES })}
      </Text>
      <ListCard>
        <ListRow
          icon="alert-circle"
          iconColor="danger"
          title={fileName}
          subtitle={t('backup.unchanged')}
        />
      </ListCard>
      <Column gap={8}>
        <Button label={t('backup.chooseAnother')} onPress={onPickAgain} />
        <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Sheet>
  );
}
