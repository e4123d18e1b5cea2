import { receiptSchema } from '@macrocycle/core';
import { z } from 'zod';

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: z.string().min(1),
  /** Null on Android, where the store does not tell the app when a subscription expires. */
  expiresAt: z.iso.datetime().nullable(),
  receipt: receiptSchema,
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export interface Product {
  /** One of `PRODUCT_IDS`. */
  id: string;
  /** In major units of `currencyCode`: 9.99 for $9.99. */
  price: number;
  /** ISO 4217. */
  currencyCode: string;
  /** `price` as the store formats it. */
  displayPrice: string;
}

export type PurchaseResult =
  { status: 'success'; entitlement: Entitlement } | { status: 'refused' | 'cancelled' | 'pending' };

export type RestoreResult =
  { status: 'success'; entitlement: Entitlement } | { status: 'notFound' | 'cancelled' };

/** The store's subscriptions. Every promise rejects while the store is unavailable. */
export interface Billing {
  /** Resolves to the monthly product, then the yearly one. */
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May prompt for a store sign-in, so call it only in response to a tap. */
  restore(): Promise<RestoreResult>;
  /**
   * Calls `listener` with the store's current entitlement, or null without one: after subscribing,
   * when the app resumes, and when a pending purchase, a renewal or a refund completes. It is not
   * called while the store is unavailable. Returns the unsubscribe function.
   */
  onEntitlementChange(listener: (entitlement: Entitlement | null) => void): () => void;
}
