import type { ReactNode } from 'react';

export function LatestInsights(): ReactNode {
  return null;
}
