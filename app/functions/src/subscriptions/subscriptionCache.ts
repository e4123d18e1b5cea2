import { createHash } from 'node:crypto';

import type { Receipt } from '@macrocycle/core';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { ReceiptVerifier } from './receiptVerifier';

const MAX_CACHE_AGE_MS = 3_600_000;

const verdictSchema = z.object({
  subscriptionHash: z.string(),
  expiresAt: z.instanceof(Timestamp),
});

function hashIdentifier(store: Receipt['store'], identifier: string): string {
  return createHash('sha256').update(`${store}:${identifier}`).digest('hex');
}

/**
 * Returns the hash of the subscription that `receipt` entitles, or null. Only positive verdicts
 * are cached, so a recovered payment takes effect at once and an invalid receipt writes nothing.
 */
export async function findSubscriptionHash(
  firestore: Firestore,
  receiptVerifier: ReceiptVerifier,
  receipt: Receipt,
  now: Date,
): Promise<string | null> {
  const reference = firestore
    .collection('subscriptions')
    .doc(hashIdentifier(receipt.store, receipt.token));

  const snapshot = await reference.get();
  const { data: verdict } = verdictSchema.safeParse(snapshot.data());
  if (verdict && verdict.expiresAt.toDate() > now) return verdict.subscriptionHash;

  const subscription = await receiptVerifier.verifyReceipt(receipt);
  if (!subscription) return null;

  const subscriptionHash = hashIdentifier(receipt.store, subscription.id);
  const expiresAtMs = Math.min(subscription.expiresAt.getTime(), now.getTime() + MAX_CACHE_AGE_MS);
  await reference.set({ subscriptionHash, expiresAt: Timestamp.fromMillis(expiresAtMs) });
  return subscriptionHash;
}
