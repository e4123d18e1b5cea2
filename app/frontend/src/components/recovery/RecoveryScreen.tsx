import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Figure,
  IconTile,
  Overline,
  Row,
  Screen,
  Text,
  ToastProvider,
  useTheme,
} from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useBackupExport } from '@/queries/backup';
import { isNewerDatabaseError, useCanExportBackup } from '@/queries/recovery';

const ICONS = {
  database: 'server',
  newerDatabase: 'arrow-up-circle',
  render: 'construct',
} as const;
const STEPS = ['firstStep', 'secondStep'] as const;

interface RecoveryScreenProps {
  cause: 'database' | 'render';
  error: Error;
  onRetry: () => void;
}

/** Renders in place of the root layout, so it mounts its own status bar and toast provider. */
export function RecoveryScreen({ cause, error, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { formatNumber } = useFormatter();
  const canExportBackup = useCanExportBackup();
  const backupExport = useBackupExport();
  const variant = isNewerDatabaseError(error) ? 'newerDatabase' : cause;

  const footer = (
    <>
      <Button label={t('common.tryAgain')} onPress={onRetry} />
      {canExportBackup && (
        <Button
          variant="secondary"
          label={t('backup.export.title')}
          isLoading={backupExport.isPending}
          onPress={backupExport.shareFile}
        />
      )}
    </>
  );
  return (
    <ToastProvider>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Screen footer={footer}>
        <Column gap={12} align="center" justify="center" style={styles.summary}>
          <IconTile icon={ICONS[variant]} size={72} />
          <Text role="heading" variant="title" align="center">
            {t(`recovery.${variant}.title`)}
          </Text>
          <Text color="textMuted" align="center">
            {t(`recovery.${variant}.description`)}
          </Text>
        </Column>
        <Card>
          <Overline>{t('recovery.steps')}</Overline>
          {STEPS.map((step, index) => (
            <Row key={step} gap={12} align="baseline">
              <Column align="center" style={styles.stepNumber}>
                <Figure size={20} color="accentText" value={formatNumber(index + 1)} />
              </Column>
              <Text>{t(`recovery.${variant}.${step}`)}</Text>
            </Row>
          ))}
        </Card>
        <Card style={styles.details}>
          <Overline>{t('recovery.details')}</Overline>
          <Text selectable variant="caption" color="textMuted" numberOfLines={6}>
            {error.message}
          </Text>
        </Card>
      </Screen>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1, paddingVertical: 24 },
  stepNumber: { minWidth: 16 },
  details: { gap: 4 },
});
