import type { Receipt } from '@macrocycle/core';

/** A subscription that currently grants access. */
export interface Subscription {
  /** The store's identifier, constant across renewals. It may be a credential, so store a hash. */
  id: string;
  /** The end of the paid period or of the grace period. */
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /**
   * Returns the subscription of `receipt`, or null if it grants no access. Rejects if the store
   * gives no verdict, with an error message that is safe to log.
   */
  verifyReceipt(receipt: Receipt): Promise<Subscription | null>;
}
