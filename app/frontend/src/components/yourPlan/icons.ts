import type { Goal } from '@macrocycle/core';

import type { IconName } from '@/components/ui';

export const DIET_BREAK_ICON: IconName = 'pause';
export const CHECK_IN_ICON: IconName = 'clipboard-outline';

export function getTargetDateIcon(goal: Goal): IconName {
  return goal === 'competition' ? 'trophy-outline' : 'calendar-outline';
}
