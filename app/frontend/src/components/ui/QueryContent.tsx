import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Renders the data of a local `query`, or its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.isError) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="danger"
      title={t('common.loadFailed')}
      description={t('common.loadFailedHint')}
      action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}
