import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Product, PurchaseResult, RestoreResult } from '@/services/billing';
import { useServices } from '@/services/services';

import { useSaveEntitlement } from './entitlement';

const CHECKOUT_FILTER = { mutationKey: ['checkout'] };

export type BillingPeriod = 'monthly' | 'yearly';
export type ProductsByPeriod = Record<BillingPeriod, Product>;

type CheckoutResult = PurchaseResult | RestoreResult | { status: 'unavailable' };
export type CheckoutStatus = CheckoutResult['status'];

type CheckoutRequest = { kind: 'purchase'; productId: string } | { kind: 'restore' };

export function useProducts(): UseQueryResult<ProductsByPeriod> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      const [monthly, yearly] = await billing.getProducts();
      if (!monthly || !yearly) throw new Error('getProducts returned fewer than 2 products');
      return { monthly, yearly };
    },
    refetchOnReconnect: true,
  });
}

interface Checkout {
  /** Does nothing while another request is pending. `onFinish` is skipped after an unmount. */
  startCheckout: (request: CheckoutRequest, onFinish?: (status: CheckoutStatus) => void) => void;
  /** The status of this component's latest request, once it has finished. */
  status: CheckoutStatus | undefined;
  /** The kind of this component's pending request. */
  pendingKind: CheckoutRequest['kind'] | undefined;
  /** Whether a request of any component is pending. */
  isBusy: boolean;
}

/** Purchases or restores a subscription. Only a success changes the entitlement. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const saveEntitlement = useSaveEntitlement();
  const isBusy = useIsMutating(CHECKOUT_FILTER) > 0;
  const { mutate, data, variables, isPending } = useMutation({
    ...CHECKOUT_FILTER,
    mutationFn: async (request: CheckoutRequest) => {
      const response: Promise<CheckoutResult> =
        request.kind === 'purchase' ? billing.purchase(request.productId) : billing.restore();
      const result = await response.catch((): CheckoutResult => ({ status: 'unavailable' }));
      if (result.status === 'success') await saveEntitlement(result.entitlement);
      return result.status;
    },
  });

  return {
    startCheckout(request, onFinish) {
      // The second tap of a double tap can precede the render that disables the button.
      if (queryClient.isMutating(CHECKOUT_FILTER) === 0) mutate(request, { onSuccess: onFinish });
    },
    status: data,
    pendingKind: isPending ? variables.kind : undefined,
    isBusy,
  };
}
