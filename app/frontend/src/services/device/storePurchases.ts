import { isProProductId } from '@macrocycle/core';
import maxBy from 'lodash/maxBy';

import type { StorePurchase, StorePurchaseResponse } from '../../../modules/store-billing';
import type { Entitlement, PurchaseResult } from '../billing';

/** Values of Google Play's `BillingResponseCode`. */
export const PLAY_RESPONSE_CODES = {
  userCanceled: 1,
  /** Includes a declined payment method. */
  billingUnavailable: 3,
  itemAlreadyOwned: 7,
} as const;

function getAccessEndMs({ expiresAtMs, gracePeriodEndsAtMs = 0 }: StorePurchase): number | null {
  return expiresAtMs === undefined ? null : Math.max(expiresAtMs, gracePeriodEndsAtMs);
}

/** Returns the entitlement of the paid Pro purchase that lasts longest, or null without one. */
export function selectEntitlement(purchases: readonly StorePurchase[]): Entitlement | null {
  const paidPurchases = purchases.filter(
    ({ productId, isPending }) => isProProductId(productId) && !isPending,
  );
  const purchase = maxBy(paidPurchases, (candidate) => getAccessEndMs(candidate) ?? Infinity);
  if (!purchase) return null;

  const accessEndMs = getAccessEndMs(purchase);
  return {
    active: true,
    productId: purchase.productId,
    expiresAt: accessEndMs === null ? null : new Date(accessEndMs).toISOString(),
    receipt: { store: purchase.store, token: purchase.token },
  };
}

/** Throws if `code` reports a store or network failure instead of a decision on the purchase. */
export function toPurchaseResult({ code, purchases }: StorePurchaseResponse): PurchaseResult {
  const entitlement = selectEntitlement(purchases);
  if (entitlement) return { status: 'success', entitlement };
  if (purchases.some(({ isPending }) => isPending)) return { status: 'pending' };

  switch (code) {
    case 'pending':
      return { status: 'pending' };
    case 'userCancelled':
    case PLAY_RESPONSE_CODES.userCanceled:
      return { status: 'cancelled' };
    case 'purchaseNotAllowed':
    case PLAY_RESPONSE_CODES.billingUnavailable:
      return { status: 'refused' };
    default:
      throw new Error(`The store returned code ${code} and no purchase`);
  }
}
