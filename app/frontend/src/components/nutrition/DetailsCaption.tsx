import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

/** The non-empty `details` in one caption. Renders nothing if there is none. */
export function DetailsCaption({ details }: { details: (string | false | null)[] }): ReactNode {
  const { t } = useTranslation();
  const text = compact(details).join(t('common.separator'));
  if (text === '') return null;
  return (
    <Text variant="caption" color="textMuted">
      {text}
    </Text>
  );
}
