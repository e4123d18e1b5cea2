import { addDays } from '@macrocycle/core';
import { Timestamp, type Firestore } from 'firebase-admin/firestore';

/** Bounds the cost of a leaked receipt. The app enforces the lower limit that users see. */
export const MAX_REQUESTS_PER_DAY = 100;

/** Counts one request on the UTC date of `now`. Returns false, uncounted, if the cap is reached. */
export function reserveRequest(
  firestore: Firestore,
  subscriptionHash: string,
  now: Date,
): Promise<boolean> {
  const utcDate = now.toISOString().slice(0, 10);
  const reference = firestore.collection('usage').doc(`${subscriptionHash}_${utcDate}`);
  const expiresAt = Timestamp.fromMillis(Date.parse(addDays(utcDate, 1)));

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const requestCount: number = snapshot.get('requestCount') ?? 0;
    if (requestCount >= MAX_REQUESTS_PER_DAY) return false;

    transaction.set(reference, { requestCount: requestCount + 1, expiresAt });
    return true;
  });
}
