import { PRODUCT_IDS } from '@macrocycle/core';
import { addMonths } from 'date-fns/addMonths';

import {
  entitlementSchema,
  type Billing,
  type Entitlement,
  type Product,
  type PurchaseResult,
  type RestoreResult,
} from '@/services/billing';
import type { SecureStorage } from '@/services/secureStorage';

const LAST_PURCHASE_KEY = 'fake-billing.last-purchase';

export const SLOW_RESPONSE_MS = 30_000;

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.monthly, price: 9.99, currencyCode: 'USD', displayPrice: '$9.99' },
  { id: PRODUCT_IDS.yearly, price: 59.99, currencyCode: 'USD', displayPrice: '$59.99' },
];

type EntitlementListener = (entitlement: Entitlement | null) => void;

/** A store that charges nothing. `storage` holds its last purchase, as a store account would. */
export class FakeBilling implements Billing {
  /**
   * The result of every purchase. With `unavailable` every call fails, and with `slow` every call
   * succeeds after `SLOW_RESPONSE_MS`.
   */
  outcome: PurchaseResult['status'] | 'unavailable' | 'slow' = 'success';
  private readonly listeners = new Set<EntitlementListener>();

  constructor(private readonly storage: SecureStorage) {}

  async getProducts(): Promise<Product[]> {
    await this.simulateRequest();
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const status = await this.simulateRequest();
    if (status !== 'success') return { status };
    return { status, entitlement: await this.recordPurchase(productId) };
  }

  async restore(): Promise<RestoreResult> {
    await this.simulateRequest();
    const entitlement = await this.readUnexpiredPurchase();
    return entitlement ? { status: 'success', entitlement } : { status: 'notFound' };
  }

  onEntitlementChange(listener: EntitlementListener): () => void {
    this.listeners.add(listener);
    void this.notifyListeners();
    return () => {
      this.listeners.delete(listener);
    };
  }

  /** Simulates a purchase that completes outside the app, such as an approved pending one. */
  async simulatePurchase(productId: string): Promise<void> {
    await this.recordPurchase(productId);
    await this.notifyListeners();
  }

  async simulateRefund(): Promise<void> {
    await this.storage.deleteItem(LAST_PURCHASE_KEY);
    await this.notifyListeners();
  }

  /** Fails or waits as `outcome` specifies, then returns the status of a purchase. */
  private async simulateRequest(): Promise<PurchaseResult['status']> {
    if (this.outcome === 'unavailable') throw new Error('FakeBilling.outcome is "unavailable"');
    if (this.outcome !== 'slow') return this.outcome;
    await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return 'success';
  }

  private async recordPurchase(productId: string): Promise<Entitlement> {
    const periodMonths = productId === PRODUCT_IDS.yearly ? 12 : 1;
    const purchaseId = Math.random().toString(36).slice(2);
    const entitlement: Entitlement = {
      active: true,
      productId,
      expiresAt: addMonths(Date.now(), periodMonths).toISOString(),
      receipt: { store: 'apple', token: `fake-receipt:${productId}:${purchaseId}` },
    };
    await this.storage.setItem(LAST_PURCHASE_KEY, JSON.stringify(entitlement));
    return entitlement;
  }

  private async readUnexpiredPurchase(): Promise<Entitlement | null> {
    const json = await this.storage.getItem(LAST_PURCHASE_KEY);
    if (json === null) return null;

    const entitlement = entitlementSchema.parse(JSON.parse(json));
    const { expiresAt } = entitlement;
    return expiresAt !== null && Date.parse(expiresAt) <= Date.now() ? null : entitlement;
  }

  private async notifyListeners(): Promise<void> {
    const entitlement = await this.readUnexpiredPurchase();
    if (this.outcome !== 'unavailable') this.listeners.forEach((listener) => listener(entitlement));
  }
}
