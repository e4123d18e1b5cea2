import type { ReactNode } from 'react';

export function RestoreBackupButton(): ReactNode {
  return null;
}
