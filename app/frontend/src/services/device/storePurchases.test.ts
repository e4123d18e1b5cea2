import { PRODUCT_IDS } from '@macrocycle/core';

import { selectEntitlement, toPurchaseResult } from './storePurchases';
import { APPLE_PURCHASE, GOOGLE_PURCHASE } from './testing/storeFixtures';

describe('selectEntitlement', () => {
  test('maps an Apple transaction to an entitlement with its receipt', () => {
    expect(selectEntitlement([APPLE_PURCHASE])).toEqual({
      active: true,
      productId: PRODUCT_IDS.monthly,
      expiresAt: '2027-02-09T12:00:00.000Z',
      receipt: { store: 'apple', token: 'signed-transaction' },
    });
  });

  test('sets expiresAt to null for a Google purchase', () => {
    expect(selectEntitlement([GOOGLE_PURCHASE])?.expiresAt).toBeNull();
  });

  test('extends expiresAt to the end of a grace period', () => {
    const purchase = { ...APPLE_PURCHASE, gracePeriodEndsAtMs: Date.parse('2027-02-25T12:00:00Z') };

    expect(selectEntitlement([purchase])?.expiresAt).toBe('2027-02-25T12:00:00.000Z');
  });

  test('selects the purchase that expires last', () => {
    const yearlyPurchase = {
      ...APPLE_PURCHASE,
      productId: PRODUCT_IDS.yearly,
      expiresAtMs: Date.parse('2028-01-09T12:00:00Z'),
    };

    expect(selectEntitlement([APPLE_PURCHASE, yearlyPurchase])?.productId).toBe(PRODUCT_IDS.yearly);
  });

  test('ignores a purchase of an unknown product', () => {
    expect(selectEntitlement([{ ...APPLE_PURCHASE, productId: 'other_product' }])).toBeNull();
  });
});

describe('toPurchaseResult', () => {
  test.each([
    ['pending', 'pending'],
    ['userCancelled', 'cancelled'],
    ['purchaseNotAllowed', 'refused'],
    [1, 'cancelled'],
    [3, 'refused'],
  ])('maps code %p to %s', (code, status) => {
    expect(toPurchaseResult({ code, purchases: [] })).toEqual({ status });
  });

  test('maps an unpaid Google purchase to pending', () => {
    const purchases = [{ ...GOOGLE_PURCHASE, isPending: true }];

    expect(toPurchaseResult({ code: 0, purchases })).toEqual({ status: 'pending' });
  });

  test.each(['unverified', 'productUnavailable', -1, 2, 12])(
    'throws on failure code %p',
    (code) => {
      expect(() => toPurchaseResult({ code, purchases: [] })).toThrow(`code ${code}`);
    },
  );
});
