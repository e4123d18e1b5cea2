import type { LocalDate } from '@macrocycle/core';
import type { ReactNode } from 'react';

import { QuickAddFormSheet } from './QuickAddFormSheet';
import { useLogOffPlanEntry } from './useLogOffPlanEntry';

interface QuickAddSheetProps {
  date: LocalDate;
  onClose: () => void;
  /** Called instead of `onClose` once the entry is stored. */
  onLogged: () => void;
}

/** Logs calories, with optional macros, as eaten outside the meals of `date`. */
export function QuickAddSheet({ date, onClose, onLogged }: QuickAddSheetProps): ReactNode {
  const logEntry = useLogOffPlanEntry();
  return (
    <QuickAddFormSheet onSave={(entry) => logEntry(date, entry, onLogged)} onClose={onClose} />
  );
}
