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
const UNAVAILABLE_MESSAGE = 'FakeBilling.outcome is "unavailable"';

const PRODUCTS: Product[] = [
  { id: PRODUCT_IDS.monthly, price: 9.99, currencyCode: 'USD', displayPrice: '$9.99' },
  { id: PRODUCT_IDS.yearly, price: 59.99, currencyCode: 'USD', displayPrice: '$59.99' },
];

type EntitlementListener = (entitlement: Entitlement | null) => void;

/** A store that charges nothing. `storage` holds its last purchase, as a store account would. */
export class FakeBilling implements Billing {
  /** The result of every purchase; `unavailable` makes all the other calls fail as well. */
  outcome: PurchaseResult['status'] | 'unavailable' = 'success';
  private readonly listeners = new Set<EntitlementListener>();

  constructor(private readonly storage: SecureStorage) {}

  async getProducts(): Promise<Product[]> {
    if (this.outcome === 'unavailable') throw new Error(UNAVAILABLE_MESSAGE);
    return PRODUCTS;
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    if (this.outcome === 'unavailable') throw new Error(UNAVAILABLE_MESSAGE);
    if (this.outcome !== 'success') return { status: this.outcome };
    return { status: 'success', entitlement: await this.recordPurchase(productId) };
  }

  async restore(): Promise<RestoreResult> {
    if (this.outcome === 'unavailable') throw new Error(UNAVAILABLE_MESSAGE);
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
