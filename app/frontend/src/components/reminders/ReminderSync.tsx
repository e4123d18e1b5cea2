import type { ReactNode } from 'react';

export function ReminderSync(): ReactNode {
  return null;
}
