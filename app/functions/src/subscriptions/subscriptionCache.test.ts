import type { Firestore } from 'firebase-admin/firestore';

import { connectTestFirestore } from '../testing/connectTestFirestore';
import type { Subscription } from './receiptVerifier';
import { findSubscriptionHash } from './subscriptionCache';

const SUBSCRIPTION: Subscription = { id: 'subscription-id', expiresAt: new Date('2027-04-01') };

const verifyReceipt = jest.fn<Promise<Subscription | null>, []>();
let firestore: Firestore;

beforeEach(() => {
  firestore = connectTestFirestore();
  verifyReceipt.mockReset().mockResolvedValue(SUBSCRIPTION);
});
afterEach(() => firestore.terminate());

function findHashAt(utcTime: string, token = 'token') {
  const now = new Date(`2027-03-08T${utcTime}Z`);
  return findSubscriptionHash(firestore, { verifyReceipt }, { store: 'apple', token }, now);
}

test('reuses a verdict within one hour', async () => {
  const subscriptionHash = await findHashAt('10:00');

  expect(await findHashAt('10:59')).toBe(subscriptionHash);
  expect(verifyReceipt).toHaveBeenCalledTimes(1);
});

test('detects a refund after one hour', async () => {
  await findHashAt('10:00');
  verifyReceipt.mockResolvedValue(null);

  expect(await findHashAt('11:00')).toBeNull();
});

test('does not reuse a verdict after the subscription expires', async () => {
  verifyReceipt.mockResolvedValue({ ...SUBSCRIPTION, expiresAt: new Date('2027-03-08T10:10Z') });
  await findHashAt('10:00');
  verifyReceipt.mockResolvedValue(null);

  expect(await findHashAt('10:10')).toBeNull();
});

test('writes no document for a rejected receipt', async () => {
  verifyReceipt.mockResolvedValue(null);

  await findHashAt('10:00');

  expect(await firestore.listCollections()).toHaveLength(0);
});

test("does not apply one receipt's verdict to another", async () => {
  await findHashAt('10:00', 'valid-token');
  verifyReceipt.mockResolvedValue(null);

  expect(await findHashAt('10:00', 'forged-token')).toBeNull();
});

test('returns one hash for all receipts of a subscription', async () => {
  const subscriptionHash = await findHashAt('10:00', 'first-period');

  expect(subscriptionHash).toMatch(/^[0-9a-f]{64}$/);
  expect(await findHashAt('10:00', 'second-period')).toBe(subscriptionHash);
});
