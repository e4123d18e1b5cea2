import { PRODUCT_IDS, type Receipt } from '@macrocycle/core';

import { fakeReceiptVerifier } from './fakeReceiptVerifier';

test.each(Object.values(PRODUCT_IDS))('accepts a fake receipt for %s', async (productId) => {
  const token = `fake-receipt:${productId}:1`;

  const subscription = await fakeReceiptVerifier.verifyReceipt({ store: 'apple', token });

  expect(subscription?.id).toBe(token);
});

test.each<Receipt>([
  { store: 'apple', token: 'fake-receipt:other:1' },
  { store: 'apple', token: `fake-receipt:${PRODUCT_IDS.monthly}:` },
  { store: 'apple', token: 'header.payload.signature' },
  { store: 'google', token: `fake-receipt:${PRODUCT_IDS.monthly}:1` },
])('rejects the $store token $token', async (receipt) => {
  expect(await fakeReceiptVerifier.verifyReceipt(receipt)).toBeNull();
});
