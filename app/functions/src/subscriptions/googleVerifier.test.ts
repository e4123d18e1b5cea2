import { inspect } from 'node:util';

import { androidpublisher } from '@googleapis/androidpublisher';
import { APPLICATION_ID, PRODUCT_IDS } from '@macrocycle/core';

import { startStubServer, type StubServer } from '../testing/stubServer';
import { createGoogleVerifier } from './googleVerifier';

const PURCHASE_TOKEN = 'purchase-token';
const CURRENT_ITEM = { productId: PRODUCT_IDS.yearly, expiryTime: '2049-01-01T00:00:00.123Z' };
const EXPIRED_ITEM = { productId: PRODUCT_IDS.monthly, expiryTime: '2021-01-01T00:00:00Z' };

let playStore: StubServer;

beforeEach(async () => {
  playStore = await startStubServer();
});
afterEach(() => playStore.close());

function setPurchase(state: string, lineItems: object[] = [CURRENT_ITEM]) {
  playStore.setResponse(200, { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems });
}

function verifyToken(token = PURCHASE_TOKEN) {
  // The client's default fetch is a dynamically imported ES module, which Jest cannot load.
  const publisher = androidpublisher({
    version: 'v3',
    rootUrl: playStore.url,
    fetchImplementation: fetch,
  });
  return createGoogleVerifier(publisher).verifyReceipt({ store: 'google', token });
}

test("queries the app's package with the token as one path segment", async () => {
  setPurchase('ACTIVE');

  await verifyToken('a/b?c');

  expect(playStore.requests[0]?.url).toBe(
    `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases/subscriptionsv2/tokens/a%2Fb%3Fc`,
  );
});

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])(
  'accepts an unexpired purchase in state %s',
  async (state) => {
    setPurchase(state);

    expect(await verifyToken()).toEqual({
      id: PURCHASE_TOKEN,
      expiresAt: new Date(CURRENT_ITEM.expiryTime),
    });
  },
);

test('uses the unexpired line item after a plan change', async () => {
  setPurchase('ACTIVE', [EXPIRED_ITEM, CURRENT_ITEM]);

  expect(await verifyToken()).toMatchObject({ expiresAt: new Date(CURRENT_ITEM.expiryTime) });
});

// Google Play reports a revoked purchase as EXPIRED.
test.each(['EXPIRED', 'ON_HOLD', 'PAUSED', 'PENDING', 'PENDING_PURCHASE_CANCELED'])(
  'rejects a purchase in state %s',
  async (state) => {
    setPurchase(state);

    expect(await verifyToken()).toBeNull();
  },
);

test('rejects a cancelled purchase after its expiryTime', async () => {
  setPurchase('CANCELED', [EXPIRED_ITEM]);

  expect(await verifyToken()).toBeNull();
});

test('rejects a purchase of another product', async () => {
  setPurchase('ACTIVE', [{ ...CURRENT_ITEM, productId: 'other' }]);

  expect(await verifyToken()).toBeNull();
});

test.each([
  ['forged', 400],
  ['unknown', 404],
  ['long expired', 410],
])('rejects a token that is %s (HTTP %d)', async (_, status) => {
  playStore.setResponse(status, { error: { code: status } });

  expect(await verifyToken()).toBeNull();
});

test.each([401, 403, 429, 503])('throws on HTTP %d without a retry', async (status) => {
  playStore.setResponse(status, { error: { code: status } });

  await expect(verifyToken()).rejects.toThrow(`status ${status}`);
  expect(playStore.requests).toHaveLength(1);
});

test('throws on a response without subscriptionState', async () => {
  playStore.setResponse(200, {});

  await expect(verifyToken()).rejects.toThrow('subscriptionState');
});

test('omits the purchase token from a connection error', async () => {
  playStore.close();

  const errorText = await verifyToken().catch(inspect);

  expect(errorText).toContain('request failed');
  expect(errorText).not.toContain(PURCHASE_TOKEN);
});
