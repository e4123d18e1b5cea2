import { PRODUCT_IDS } from '@macrocycle/core';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { AppState, Platform } from 'react-native';

import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';
import { createStoreBilling } from './storeBilling';
import { PLAY_RESPONSE_CODES } from './storePurchases';
import { GOOGLE_PURCHASE } from './testing/storeFixtures';

const MONTHLY_PRODUCT = {
  id: PRODUCT_IDS.monthly,
  priceMicros: 9_990_000,
  currencyCode: 'USD',
  displayPrice: '$9.99',
};
const YEARLY_PRODUCT = { ...MONTHLY_PRODUCT, id: PRODUCT_IDS.yearly, priceMicros: 59_990_000 };
const ACTIVE_ENTITLEMENT = expect.objectContaining({ active: true });

function setUpBilling(platform: 'ios' | 'android', purchases: StorePurchase[] = []) {
  jest.replaceProperty(Platform, 'OS', platform);
  const store: jest.Mocked<StoreBillingModule> = {
    getProducts: jest.fn().mockResolvedValue([YEARLY_PRODUCT, MONTHLY_PRODUCT]),
    purchaseProduct: jest.fn().mockResolvedValue({ code: 0, purchases: [GOOGLE_PURCHASE] }),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    syncPurchases: jest.fn().mockResolvedValue(true),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
  return { store, billing: createStoreBilling(store), listener: jest.fn() };
}

describe('getProducts', () => {
  test('returns the monthly price, then the yearly price, in major units', async () => {
    const products = await setUpBilling('ios').billing.getProducts();

    expect(products.map(({ price }) => price)).toEqual([9.99, 59.99]);
  });

  test('rejects with the id of a product that the store does not sell', async () => {
    const { store, billing } = setUpBilling('ios');
    store.getProducts.mockResolvedValue([MONTHLY_PRODUCT]);

    await expect(billing.getProducts()).rejects.toThrow(PRODUCT_IDS.yearly);
  });
});

describe('purchase', () => {
  test('acknowledges a completed Google purchase', async () => {
    const { store, billing } = setUpBilling('android');

    await billing.purchase(PRODUCT_IDS.monthly);

    expect(store.acknowledgePurchase).toHaveBeenCalledWith(GOOGLE_PURCHASE.token);
  });

  test('succeeds when the acknowledgement fails', async () => {
    const { store, billing } = setUpBilling('android');
    store.acknowledgePurchase.mockRejectedValue(new Error('BillingResponseCode 12'));

    expect((await billing.purchase(PRODUCT_IDS.monthly)).status).toBe('success');
  });

  test('starts no second Google subscription', async () => {
    const { store, billing } = setUpBilling('android', [GOOGLE_PURCHASE]);

    await billing.purchase(PRODUCT_IDS.yearly);

    expect(store.purchaseProduct).not.toHaveBeenCalled();
  });

  test('succeeds when Google Play reports that the product is already owned', async () => {
    const { store, billing } = setUpBilling('android', [GOOGLE_PURCHASE]);
    store.getPurchases.mockResolvedValueOnce([]);
    store.purchaseProduct.mockResolvedValue({
      code: PLAY_RESPONSE_CODES.itemAlreadyOwned,
      purchases: [],
    });

    expect((await billing.purchase(PRODUCT_IDS.monthly)).status).toBe('success');
  });
});

describe('restore', () => {
  test('returns the current entitlement', async () => {
    const { billing } = setUpBilling('android', [GOOGLE_PURCHASE]);

    expect(await billing.restore()).toEqual({ status: 'success', entitlement: ACTIVE_ENTITLEMENT });
  });

  test('returns notFound without a purchase', async () => {
    expect(await setUpBilling('ios').billing.restore()).toEqual({ status: 'notFound' });
  });

  test('returns cancelled when the user dismisses the App Store sign-in', async () => {
    const { store, billing } = setUpBilling('ios');
    store.syncPurchases.mockResolvedValue(false);

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('onEntitlementChange', () => {
  async function subscribeListener(platform: 'ios' | 'android', purchases: StorePurchase[] = []) {
    const context = setUpBilling(platform, purchases);
    context.billing.onEntitlementChange(context.listener);
    await flushPromises();
    return context;
  }

  test('reports the current entitlement after subscribing', async () => {
    const { listener } = await subscribeListener('android', [GOOGLE_PURCHASE]);

    expect(listener.mock.calls).toEqual([[ACTIVE_ENTITLEMENT]]);
  });

  test('never prompts for an App Store sign-in', async () => {
    const { store } = await subscribeListener('ios');

    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('acknowledges only the paid purchases that are unacknowledged', async () => {
    const { store } = await subscribeListener('android', [
      GOOGLE_PURCHASE,
      { ...GOOGLE_PURCHASE, token: 'pending-token', isPending: true },
      { ...GOOGLE_PURCHASE, token: 'acknowledged-token', isAcknowledged: true },
    ]);

    expect(store.acknowledgePurchase.mock.calls).toEqual([[GOOGLE_PURCHASE.token]]);
  });

  test('reports null on resume after the subscription has ended', async () => {
    const { store, listener } = await subscribeListener('android', [GOOGLE_PURCHASE]);
    store.getPurchases.mockResolvedValue([]);

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await flushPromises();

    expect(listener).toHaveBeenLastCalledWith(null);
  });

  test('reports a purchase that completes while the app is open', async () => {
    const { store, listener } = await subscribeListener('android');
    store.getPurchases.mockResolvedValue([GOOGLE_PURCHASE]);

    store.addListener.mock.lastCall?.[1]();
    await flushPromises();

    expect(listener).toHaveBeenLastCalledWith(ACTIVE_ENTITLEMENT);
  });

  test('reports nothing while the store is unavailable', async () => {
    const { store, billing, listener } = setUpBilling('android');
    store.getPurchases.mockRejectedValue(new Error('BillingResponseCode 2'));

    billing.onEntitlementChange(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('discards a query that started before a successful purchase', async () => {
    const { store, billing, listener } = setUpBilling('android');
    const purchase = billing.purchase(PRODUCT_IDS.monthly);
    store.getPurchases.mockReturnValueOnce(purchase.then(() => []));

    billing.onEntitlementChange(listener);
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });

  test('reports nothing after unsubscribing', async () => {
    const { billing, listener } = setUpBilling('android');
    const unsubscribe = billing.onEntitlementChange(listener);

    unsubscribe();
    await flushPromises();

    expect(listener).not.toHaveBeenCalled();
  });
});
