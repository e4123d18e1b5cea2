import { X509Certificate } from 'node:crypto';

import {
  APIError,
  AppStoreServerAPIClient,
  Environment,
  Status,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, PRODUCT_IDS } from '@macrocycle/core';
import fetch from 'node-fetch';

import { startStubServer, type StubServer } from '../testing/stubServer';
import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { createAppleVerifier } from './appleVerifier';
import { createAppleSigner, generateKeyPair } from './testing/appleSigner';

const ORIGINAL_TRANSACTION_ID = '2000000001';
const PAST_DATE = new Date('2021-01-01');
const FUTURE_DATE = new Date('2049-01-01');

const signer = createAppleSigner();
const { privateKey } = generateKeyPair();
let appStore: StubServer;

beforeEach(async () => {
  appStore = await startStubServer();
  setLastTransaction({});
});
afterEach(() => appStore.close());

function signTransaction(overrides: JWSTransactionDecodedPayload = {}, { signPayload } = signer) {
  return signPayload({
    bundleId: APPLICATION_ID,
    environment: Environment.PRODUCTION,
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    productId: PRODUCT_IDS.monthly,
    expiresDate: FUTURE_DATE.getTime(),
    signedDate: Date.now(),
    ...overrides,
  });
}

function setLastTransaction(overrides: LastTransactionsItem) {
  const lastTransaction = {
    originalTransactionId: ORIGINAL_TRANSACTION_ID,
    status: Status.ACTIVE,
    signedTransactionInfo: signTransaction(),
    ...overrides,
  };
  appStore.setResponse(200, { data: [{ lastTransactions: [lastTransaction] }] });
}

/** Returns Apple's client with `<stub server>/<environment>` as its base URL. */
function createApiClient(environment: Environment) {
  class LocalApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(path: string) {
      return fetch(`${appStore.url}/${environment}${path}`);
    }
  }
  return new LocalApiClient(privateKey, 'key-id', 'issuer-id', APPLICATION_ID, environment);
}

function verifyToken(token: string) {
  const { rootCertificate } = signer;
  const verifier = createAppleVerifier({ rootCertificate, appAppleId: 1, createApiClient });
  return verifier.verifyReceipt({ store: 'apple', token });
}

describe('a genuine transaction', () => {
  test.each([Environment.PRODUCTION, Environment.SANDBOX])(
    'is accepted when the %s server reports it active',
    async (environment) => {
      setLastTransaction({ signedTransactionInfo: signTransaction({ environment }) });

      expect(await verifyToken(signTransaction({ environment }))).toEqual({
        id: `${environment}:${ORIGINAL_TRANSACTION_ID}`,
        expiresAt: FUTURE_DATE,
      });
      expect(appStore.requests).toMatchObject([
        { url: `/${environment}/inApps/v1/subscriptions/${ORIGINAL_TRANSACTION_ID}` },
      ]);
    },
  );

  test('is accepted after its own period if the subscription has renewed', async () => {
    const subscription = await verifyToken(signTransaction({ expiresDate: PAST_DATE.getTime() }));

    expect(subscription?.expiresAt).toEqual(FUTURE_DATE);
  });

  test('is accepted until the end of the grace period', async () => {
    setLastTransaction({
      status: Status.BILLING_GRACE_PERIOD,
      signedTransactionInfo: signTransaction({ expiresDate: PAST_DATE.getTime() }),
      signedRenewalInfo: signer.signPayload({
        environment: Environment.PRODUCTION,
        gracePeriodExpiresDate: FUTURE_DATE.getTime(),
      }),
    });

    const subscription = await verifyToken(signTransaction());

    expect(subscription?.expiresAt).toEqual(FUTURE_DATE);
  });

  test.each(['EXPIRED', 'REVOKED', 'BILLING_RETRY'] as const)(
    'is rejected when its status is %s',
    async (statusName) => {
      setLastTransaction({ status: Status[statusName] });

      expect(await verifyToken(signTransaction())).toBeNull();
    },
  );

  test('is rejected for another product', async () => {
    expect(await verifyToken(signTransaction({ productId: 'other' }))).toBeNull();
  });

  test('is rejected after a change to another product', async () => {
    setLastTransaction({ signedTransactionInfo: signTransaction({ productId: 'other' }) });

    expect(await verifyToken(signTransaction())).toBeNull();
  });

  test("is rejected when only the customer's other subscription is active", async () => {
    setLastTransaction({ originalTransactionId: '2000000002' });

    expect(await verifyToken(signTransaction())).toBeNull();
  });

  test('is rejected for another app', async () => {
    expect(await verifyToken(signTransaction({ bundleId: 'com.example.other' }))).toBeNull();
  });

  test('is rejected when the server does not know its id', async () => {
    appStore.setResponse(404, { errorCode: APIError.TRANSACTION_ID_NOT_FOUND });

    expect(await verifyToken(signTransaction())).toBeNull();
  });
});

describe('a forged transaction', () => {
  test('is rejected when its chain has another root', async () => {
    expect(await verifyToken(signTransaction({}, createAppleSigner()))).toBeNull();
  });

  test('is rejected when its payload was replaced after signing', async () => {
    const [header, , signature] = signTransaction({ productId: 'other' }).split('.');
    const [, payload] = signTransaction().split('.');

    expect(await verifyToken(`${header}.${payload}.${signature}`)).toBeNull();
  });

  test.each([Environment.XCODE, Environment.LOCAL_TESTING])(
    'is rejected when it claims the %s environment',
    async (environment) => {
      expect(await verifyToken(signTransaction({ environment }))).toBeNull();
    },
  );
});

describe('a server failure', () => {
  test.each([
    [401, ''],
    [404, { errorCode: APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND_RETRYABLE }],
    [429, { errorCode: APIError.RATE_LIMIT_EXCEEDED }],
    [500, { errorCode: APIError.GENERAL_INTERNAL }],
  ])('throws on HTTP %d with body %j', async (status, body) => {
    appStore.setResponse(status, body);

    await expect(verifyToken(signTransaction())).rejects.toThrow(`HTTP ${status}`);
  });

  test('throws when the connection is refused', async () => {
    appStore.close();

    await expect(verifyToken(signTransaction())).rejects.toThrow('ECONNREFUSED');
  });
});

test('APPLE_ROOT_CERTIFICATE has the fingerprint of Apple Root CA - G3', () => {
  expect(new X509Certificate(APPLE_ROOT_CERTIFICATE).fingerprint256.replaceAll(':', '')).toBe(
    '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179',
  );
});
