import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RestoreBackupButton } from '@/components/backup/RestoreBackupButton';
import { GoalOptions } from '@/components/profile/GoalOptions';
import { Column, Icon, Row, Text } from '@/components/ui';

export function GoalStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <GoalOptions />
      <Column gap={4} style={{ marginTop: 'auto' }}>
        <RestoreBackupButton />
        <Row gap={5} justify="center">
          <Icon name="lock-closed" size={13} color="textMuted" />
          <Text variant="caption" color="textMuted">
            {t('onboarding.privacyNote')}
          </Text>
        </Row>
      </Column>
    </>
  );
}
