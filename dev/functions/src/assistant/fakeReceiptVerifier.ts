import { isProProductId } from '@macrocycle/core';

import type { ReceiptVerifier } from '../../../../app/functions/src/subscriptions/receiptVerifier';

/** The token format of `FakeBilling`: `fake-receipt:<productId>:<unique id>`. */
const FAKE_TOKEN_PATTERN = /^fake-receipt:([^:]+):.+$/;

const SUBSCRIPTION_DURATION_MS = 86_400_000;

/** Accepts the receipts of `FakeBilling` and no others. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  async verifyReceipt({ store, token }) {
    const productId = FAKE_TOKEN_PATTERN.exec(token)?.[1];
    if (store !== 'apple' || !isProProductId(productId)) return null;
    return { id: token, expiresAt: new Date(Date.now() + SUBSCRIPTION_DURATION_MS) };
  },
};
