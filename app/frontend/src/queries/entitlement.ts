import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';

import { entitlementSchema, type Entitlement } from '@/services/billing';
import { useServices } from '@/services/services';

import { useCurrentTime } from './currentTime';
import { useSecureItemQuery, useUpdateSecureItem, type SecureItem } from './secureStorage';

const ENTITLEMENT_ITEM: SecureItem<Entitlement> = { key: 'entitlement', schema: entitlementSchema };

export function useEntitlementQuery(): UseQueryResult<Entitlement | null> {
  return useSecureItemQuery(ENTITLEMENT_ITEM);
}

/** Returns null if there is no entitlement or it has expired. */
export function useActiveEntitlement(): Entitlement | null {
  const { data: entitlement } = useEntitlementQuery();
  const now = useCurrentTime();
  if (!entitlement?.active) return null;
  const isExpired = entitlement.expiresAt !== null && now >= new Date(entitlement.expiresAt);
  return isExpired ? null : entitlement;
}

/** Returns whether the user has Macrocycle Pro now. */
export function useIsEntitled(): boolean {
  return useActiveEntitlement() !== null;
}

/** A failed write loses no purchase, because the store reports it again on the next launch. */
export function useSaveEntitlement(): (entitlement: Entitlement | null) => Promise<void> {
  const updateEntitlement = useUpdateSecureItem(ENTITLEMENT_ITEM);
  return useCallback((entitlement) => updateEntitlement(() => entitlement), [updateEntitlement]);
}

/** Stores each entitlement that the store reports. */
export function useEntitlementSync(): void {
  const { billing } = useServices();
  const saveEntitlement = useSaveEntitlement();
  useEffect(() => billing.onEntitlementChange(saveEntitlement), [billing, saveEntitlement]);
}
