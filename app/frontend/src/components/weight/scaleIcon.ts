import type { IconName } from '@/components/ui';

export const SCALE_ICON: IconName = { material: 'scale-bathroom' };
