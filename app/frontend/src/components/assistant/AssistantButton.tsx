import type { ReactNode } from 'react';

export function AssistantButton(): ReactNode {
  return null;
}
