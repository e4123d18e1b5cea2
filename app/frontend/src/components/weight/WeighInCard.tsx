import type { ReactNode } from 'react';

export function WeighInCard(): ReactNode {
  return null;
}
