import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import { APPLICATION_ID, isProProductId } from '@macrocycle/core';
import get from 'lodash/get';

import type { ReceiptVerifier } from './receiptVerifier';

/** A cancelled subscription grants access until its `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** The HTTP statuses of a malformed, an unknown and a long-expired purchase token. */
const INVALID_TOKEN_STATUSES = [400, 404, 410];

async function fetchPurchase(
  publisher: androidpublisher_v3.Androidpublisher,
  token: string,
): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2 | null> {
  try {
    const response = await publisher.purchases.subscriptionsv2.get(
      { packageName: APPLICATION_ID, token },
      {
        retry: false,
        validateStatus: (status) => status === 200 || INVALID_TOKEN_STATUSES.includes(status),
      },
    );
    return response.status === 200 ? response.data : null;
  } catch (error) {
    // The original error contains the request URL, and the URL contains the purchase token.
    const status = get(error, 'status') ?? get(error, 'code', 'unknown');
    throw new Error(`Google Play Developer API request failed with status ${status}`);
  }
}

/** Returns a verifier of Google Play purchase tokens. */
export function createGoogleVerifier(
  publisher: androidpublisher_v3.Androidpublisher,
): ReceiptVerifier {
  return {
    async verifyReceipt({ token }) {
      const purchase = await fetchPurchase(publisher, token);
      if (purchase === null) return null;
      if (!purchase.subscriptionState) {
        throw new Error('Google Play Developer API response has no subscriptionState');
      }
      if (!ENTITLED_STATES.includes(purchase.subscriptionState)) return null;

      // After a deferred plan change, a purchase has one line item for each of the two products.
      const expiresAt = (purchase.lineItems ?? [])
        .filter(({ productId }) => isProProductId(productId))
        .map(({ expiryTime }) => new Date(expiryTime ?? 0))
        .find((expiryDate) => expiryDate > new Date());
      return expiresAt ? { id: token, expiresAt } : null;
    },
  };
}
