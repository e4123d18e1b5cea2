import type { TargetGap } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

/** "On target", or the gap of the macro that is furthest from its target. */
export function GapBadge({ gap }: { gap: TargetGap }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { status, gapG } = gap.macros[gap.furthestMacro];
  if (gap.isOnTarget || status === 'onTarget') {
    return <Badge color="success" icon="checkmark-circle" label={t('nutrition.gap.onTarget')} />;
  }
  return (
    <Badge
      color="accentText"
      icon={status === 'over' ? 'arrow-up' : 'arrow-down'}
      label={t(`nutrition.gap.${status}`, {
        grams: formatNumber(gapG),
        macro: t(`nutrition.macroInSentence.${gap.furthestMacro}`),
      })}
    />
  );
}
