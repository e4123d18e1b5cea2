import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, EmptyState, Screen } from '@/components/ui';

interface RecoveryScreenProps {
  cause: 'database' | 'render';
  error: Error;
  onRetry: () => void;
}

export function RecoveryScreen({ onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <Column fill justify="center">
        <EmptyState
          icon="alert-circle-outline"
          title={t('recovery.title')}
          description={t('recovery.description')}
          action={{ label: t('common.tryAgain'), onPress: onRetry }}
        />
      </Column>
    </Screen>
  );
}
