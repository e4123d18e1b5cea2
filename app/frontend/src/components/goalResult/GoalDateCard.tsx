import type { ReactNode } from 'react';

export function GoalDateCard(): ReactNode {
  return null;
}
