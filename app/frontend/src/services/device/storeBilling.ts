import { PRODUCT_IDS, isProProductId } from '@macrocycle/core';
import { AppState, Platform } from 'react-native';

import {
  requireStoreBillingModule,
  type StoreBillingModule,
  type StorePurchase,
  type StorePurchaseResponse,
} from '../../../modules/store-billing';
import type { Billing, Entitlement, Product, PurchaseResult, RestoreResult } from '../billing';
import { PLAY_RESPONSE_CODES, selectEntitlement, toPurchaseResult } from './storePurchases';

class StoreBilling implements Billing {
  /** Counts successful purchases and restores. A query that overlaps one is stale. */
  private grantCount = 0;

  constructor(private readonly store: StoreBillingModule) {}

  async getProducts(): Promise<Product[]> {
    const productIds = [PRODUCT_IDS.monthly, PRODUCT_IDS.yearly];
    const storeProducts = await this.store.getProducts(productIds);

    return productIds.map((productId) => {
      const storeProduct = storeProducts.find(({ id }) => id === productId);
      if (!storeProduct) throw new Error(`The store does not sell productId "${productId}"`);

      const { priceMicros, ...product } = storeProduct;
      return { ...product, price: priceMicros / 1_000_000 };
    });
  }

  async purchase(productId: string): Promise<PurchaseResult> {
    const response =
      Platform.OS === 'android'
        ? await this.purchaseFromGooglePlay(productId)
        : await this.store.purchaseProduct(productId);
    await this.acknowledgePurchases(response.purchases);

    const result = toPurchaseResult(response);
    if (result.status === 'success') this.grantCount += 1;
    return result;
  }

  async restore(): Promise<RestoreResult> {
    if (Platform.OS === 'ios' && !(await this.store.syncPurchases())) {
      return { status: 'cancelled' };
    }

    const entitlement = await this.queryEntitlement();
    if (!entitlement) return { status: 'notFound' };
    this.grantCount += 1;
    return { status: 'success', entitlement };
  }

  onEntitlementChange(listener: (entitlement: Entitlement | null) => void): () => void {
    let latestQuery: Promise<Entitlement | null> | null = null;

    const reportEntitlement = (): void => {
      const grantCountAtStart = this.grantCount;
      const query = this.queryEntitlement();
      latestQuery = query;
      query.then(
        (entitlement) => {
          if (query === latestQuery && grantCountAtStart === this.grantCount) listener(entitlement);
        },
        () => {
          // An unavailable store revokes nothing, and the next resume queries it again.
        },
      );
    };

    const subscriptions = [
      this.store.addListener('onPurchasesChange', reportEntitlement),
      AppState.addEventListener('change', (state) => {
        if (state === 'active') reportEntitlement();
      }),
    ];
    reportEntitlement();

    return () => {
      latestQuery = null;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  /** Google Play has no subscription groups: unchecked, it would bill both products at once. */
  private async purchaseFromGooglePlay(productId: string): Promise<StorePurchaseResponse> {
    const { itemAlreadyOwned } = PLAY_RESPONSE_CODES;
    const purchases = await this.store.getPurchases();
    if (purchases.some((purchase) => isProProductId(purchase.productId))) {
      return { code: itemAlreadyOwned, purchases };
    }

    const response = await this.store.purchaseProduct(productId);
    if (response.code !== itemAlreadyOwned) return response;
    // This code carries no purchase, but Google Play refreshes its cache when it returns it.
    return { code: itemAlreadyOwned, purchases: await this.store.getPurchases() };
  }

  private async queryEntitlement(): Promise<Entitlement | null> {
    const purchases = await this.store.getPurchases();
    await this.acknowledgePurchases(purchases);
    return selectEntitlement(purchases);
  }

  /**
   * Google refunds a purchase that stays unacknowledged for three days. A failure does not
   * withhold the paid entitlement; every later query retries the acknowledgement.
   */
  private async acknowledgePurchases(purchases: readonly StorePurchase[]): Promise<void> {
    await Promise.allSettled(
      purchases
        .filter(({ isAcknowledged, isPending }) => isAcknowledged === false && !isPending)
        .map(({ token }) => this.store.acknowledgePurchase(token)),
    );
  }
}

/** Returns the billing of the App Store or Google Play. */
export function createStoreBilling(store = requireStoreBillingModule()): Billing {
  return new StoreBilling(store);
}
