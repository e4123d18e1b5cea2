import type { ReactNode } from 'react';

import { ProgressRing } from './ProgressRing';
import { RisingBars } from './RisingBars';

export function Logo({ size = 84 }: { size?: number }): ReactNode {
  return (
    <ProgressRing fraction={0.8} size={size} strokeWidth={size * 0.11}>
      <RisingBars filledCount={3} height={size * 0.3} color="text" />
    </ProgressRing>
  );
}
