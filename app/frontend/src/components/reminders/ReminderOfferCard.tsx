import type { ReactNode } from 'react';

export function ReminderOfferCard(): ReactNode {
  return null;
}
