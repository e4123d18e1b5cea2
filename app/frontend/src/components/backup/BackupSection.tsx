import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListCard, ListRow, Section, Text, useTheme } from '@/components/ui';
import { useBackupExport, useCsvExport, usePickBackup } from '@/queries/backup';

import { RestoreSheet } from './RestoreSheet';

export function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const backupExport = useBackupExport();
  const csvExport = useCsvExport();
  const pickMutation = usePickBackup();
  const rows = [
    { name: 'export', icon: 'save', task: backupExport, start: backupExport.shareFile },
    { name: 'restore', icon: 'folder-open', task: pickMutation, start: pickMutation.mutate },
    { name: 'csvExport', icon: 'grid', task: csvExport, start: csvExport.shareFile },
  ] as const;
  // The system presents one share sheet or picker at a time.
  const isBusy = rows.some(({ task }) => task.isPending);
  const spinner = (
    <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.textMuted} />
  );

  return (
    <Section title={t('backup.section')}>
      <ListCard>
        {rows.map(({ name, icon, task, start }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`backup.${name}.title`)}
            subtitle={t(`backup.${name}.subtitle`)}
            trailing={task.isPending ? spinner : undefined}
            onPress={() => {
              if (!isBusy) start();
            }}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        {t('backup.hint')}
      </Text>
      <RestoreSheet pickMutation={pickMutation} hasExistingData />
    </Section>
  );
}
