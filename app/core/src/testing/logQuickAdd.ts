import type { Nutrients } from '../foods';
import { createQuickAddEntry, quickAddSchema, upsertOffPlanEntry } from '../meals';
import type { PlanDay } from '../plan';

export function logQuickAdd(day: PlanDay, nutrients: Partial<Nutrients>): PlanDay {
  const metadata = { id: `entry-${day.offPlanEntries.length}`, name: 'Snack' };
  return upsertOffPlanEntry(day, createQuickAddEntry(quickAddSchema.parse(nutrients), metadata));
}
