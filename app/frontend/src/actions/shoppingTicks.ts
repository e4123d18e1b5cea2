import type { LocalDate } from '@macrocycle/core';

import { deleteShoppingTicks, writeShoppingTicks } from '@/db/shoppingTicks';

import type { ActionContext } from './action';

export interface TickChange {
  weekStartDate: LocalDate;
  itemKeys: string[];
  isTicked: boolean;
}

export function setItemsTicked(
  { connection }: ActionContext,
  { weekStartDate, itemKeys, isTicked }: TickChange,
): Promise<void> {
  const ticks = itemKeys.map((itemKey) => ({ weekStartDate, itemKey }));
  return isTicked ? writeShoppingTicks(connection, ticks) : deleteShoppingTicks(connection, ticks);
}
