import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { entitlementSchema, type Entitlement } from '@/services/billing';
import { useServices } from '@/services/services';

import { useCurrentTime } from './currentTime';

const ENTITLEMENT_KEY = 'entitlement';

export function useEntitlementQuery(): UseQueryResult<Entitlement | null> {
  const { secureStorage } = useServices();
  return useQuery({
    queryKey: [ENTITLEMENT_KEY],
    queryFn: async () => {
      const json = await secureStorage.getItem(ENTITLEMENT_KEY);
      return json === null ? null : entitlementSchema.nullable().parse(JSON.parse(json));
    },
    staleTime: Infinity,
  });
}

/** Returns whether the user has Macrocycle Pro now. */
export function useIsEntitled(): boolean {
  const { data: entitlement } = useEntitlementQuery();
  const now = useCurrentTime();
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || now < new Date(entitlement.expiresAt);
}

/** Stores each entitlement that the store reports. */
export function useEntitlementSync(): void {
  const { billing, secureStorage } = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      billing.onEntitlementChange(async (entitlement) => {
        await secureStorage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
        queryClient.setQueryData([ENTITLEMENT_KEY], entitlement);
      }),
    [billing, secureStorage, queryClient],
  );
}
