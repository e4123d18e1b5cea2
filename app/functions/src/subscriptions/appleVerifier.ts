import {
  APIError,
  APIException,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  type AppStoreServerAPIClient,
  type JWSTransactionDecodedPayload,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { APPLICATION_ID, isProProductId } from '@macrocycle/core';

import type { ReceiptVerifier, Subscription } from './receiptVerifier';

/** App Review and TestFlight buy in Sandbox. The library checks no signature in the others. */
const ACCEPTED_ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Online checks validate certificates at the current date, which rejects a yearly subscriber's
 * transaction once its signing certificate expires. Offline checks use `signedDate`.
 */
const ENABLE_ONLINE_CHECKS = false;

const NOT_FOUND_ERRORS = [
  APIError.ACCOUNT_NOT_FOUND,
  APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
  APIError.TRANSACTION_ID_NOT_FOUND,
];

interface AppleVerifierOptions {
  /** DER-encoded. */
  rootCertificate: Buffer;
  appAppleId: number;
  createApiClient: (environment: Environment) => AppStoreServerAPIClient;
}

interface AppStore {
  environment: Environment;
  dataVerifier: SignedDataVerifier;
  apiClient: AppStoreServerAPIClient;
}

/** Returns null unless Apple signed `token` for this app in the environment of `dataVerifier`. */
async function decodeTransaction(
  dataVerifier: SignedDataVerifier,
  token: string,
): Promise<JWSTransactionDecodedPayload | null> {
  try {
    return await dataVerifier.verifyAndDecodeTransaction(token);
  } catch (error) {
    if (error instanceof VerificationException) return null;
    throw error;
  }
}

async function fetchLastTransaction(
  apiClient: AppStoreServerAPIClient,
  originalTransactionId: string,
): Promise<LastTransactionsItem | undefined> {
  try {
    const { data = [] } = await apiClient.getAllSubscriptionStatuses(originalTransactionId);
    return data
      .flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === originalTransactionId);
  } catch (error) {
    if (!(error instanceof APIException)) throw error;
    const { httpStatusCode, apiError } = error;
    if (apiError !== null && NOT_FOUND_ERRORS.includes(apiError)) return undefined;
    throw new Error(`App Store Server API returned HTTP ${httpStatusCode}, errorCode ${apiError}`);
  }
}

/** Returns the end of access in epoch milliseconds, or undefined if there is no access. */
async function getAccessEndMs(
  dataVerifier: SignedDataVerifier,
  { status, signedTransactionInfo = '', signedRenewalInfo = '' }: LastTransactionsItem,
): Promise<number | undefined> {
  if (status !== Status.ACTIVE && status !== Status.BILLING_GRACE_PERIOD) return undefined;

  const transaction = await dataVerifier.verifyAndDecodeTransaction(signedTransactionInfo);
  if (!isProProductId(transaction.productId)) return undefined;
  if (status === Status.ACTIVE) return transaction.expiresDate;

  const renewalInfo = await dataVerifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
  return renewalInfo.gracePeriodExpiresDate;
}

/** Queries the current status: a signed transaction shows no later renewal or refund. */
async function fetchSubscription(
  { environment, dataVerifier, apiClient }: AppStore,
  { originalTransactionId, productId }: JWSTransactionDecodedPayload,
): Promise<Subscription | null> {
  if (!originalTransactionId || !isProProductId(productId)) return null;

  const lastTransaction = await fetchLastTransaction(apiClient, originalTransactionId);
  if (!lastTransaction) return null;

  const accessEndMs = await getAccessEndMs(dataVerifier, lastTransaction);
  if (accessEndMs === undefined) return null;
  return { id: `${environment}:${originalTransactionId}`, expiresAt: new Date(accessEndMs) };
}

/** Returns a verifier of StoreKit 2 signed transactions. */
export function createAppleVerifier({
  rootCertificate,
  appAppleId,
  createApiClient,
}: AppleVerifierOptions): ReceiptVerifier {
  const appStores: AppStore[] = ACCEPTED_ENVIRONMENTS.map((environment) => ({
    environment,
    dataVerifier: new SignedDataVerifier(
      [rootCertificate],
      ENABLE_ONLINE_CHECKS,
      environment,
      APPLICATION_ID,
      appAppleId,
    ),
    apiClient: createApiClient(environment),
  }));

  return {
    async verifyReceipt({ token }) {
      for (const appStore of appStores) {
        const transaction = await decodeTransaction(appStore.dataVerifier, token);
        if (transaction) return fetchSubscription(appStore, transaction);
      }
      return null;
    },
  };
}
