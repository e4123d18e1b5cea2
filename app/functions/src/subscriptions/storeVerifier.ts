import { AppStoreServerAPIClient } from '@apple/app-store-server-library';
import { androidpublisher, auth } from '@googleapis/androidpublisher';
import { APPLICATION_ID, type Receipt } from '@macrocycle/core';

import { APPLE_ROOT_CERTIFICATE } from './appleRootCertificate';
import { createAppleVerifier } from './appleVerifier';
import { createGoogleVerifier } from './googleVerifier';
import type { ReceiptVerifier } from './receiptVerifier';

const ANDROID_PUBLISHER_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';

interface AppleCredentials {
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key, PEM-encoded. */
  privateKey: string;
}

/** Returns the production verifier. Google Play authenticates the function's service account. */
export function createStoreVerifier({
  appAppleId,
  issuerId,
  keyId,
  privateKey,
}: AppleCredentials): ReceiptVerifier {
  const verifiers: Record<Receipt['store'], ReceiptVerifier> = {
    apple: createAppleVerifier({
      rootCertificate: APPLE_ROOT_CERTIFICATE,
      appAppleId,
      createApiClient: (environment) =>
        new AppStoreServerAPIClient(privateKey, keyId, issuerId, APPLICATION_ID, environment),
    }),
    google: createGoogleVerifier(
      androidpublisher({
        version: 'v3',
        auth: new auth.GoogleAuth({ scopes: ANDROID_PUBLISHER_SCOPE }),
      }),
    ),
  };
  return { verifyReceipt: (receipt) => verifiers[receipt.store].verifyReceipt(receipt) };
}
